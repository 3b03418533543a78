import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

const ZOOM = 3;

interface MagnifierProps {
  zoomed: boolean;
  children: ReactNode;
}

/** Fills the free room. Zoomed, its content grows about the middle and scrolls both ways. */
export function Magnifier({ zoomed, children }: MagnifierProps): ReactElement {
  const vertical = useRef<ScrollView>(null);
  const horizontal = useRef<ScrollView>(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = zoomed ? ZOOM : 1;
  const width = frame.width * scale;
  const height = frame.height * scale;

  function centre(): void {
    vertical.current?.scrollTo({ y: (height - frame.height) / 2, animated: false });
    horizontal.current?.scrollTo({ x: (width - frame.width) / 2, animated: false });
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView ref={vertical}>
        <ScrollView ref={horizontal} horizontal tabIndex={zoomed ? 0 : -1}>
          <View style={{ width, height }} onLayout={centre}>
            {children}
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
