import { createContext, use, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from './theme';
import { space } from './tokens';

/** Keeps a card's heading visible above its first field. */
const REVEAL_MARGIN = 3 * space.xxl;

type Reveal = (target: View | null) => void;

const RevealContext = createContext<Reveal>(() => undefined);

/** Gives a function that scrolls a view into sight. For components inside a screen or sheet. */
export function useReveal(): Reveal {
  return use(RevealContext);
}

interface ScrollerProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  onRefresh?: () => void;
  refreshing?: boolean;
}

export function Scroller({
  children,
  style,
  contentStyle,
  onRefresh,
  refreshing = false,
}: ScrollerProps): ReactElement {
  const { accent } = usePalette();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const reveal = useCallback<Reveal>((target) => {
    if (!content.current) return;
    target?.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - REVEAL_MARGIN) }),
    );
  }, []);

  return (
    <ScrollView
      ref={scroller}
      // A page of plain text must scroll by keyboard too.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.filling}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={onRefresh}
            tintColor={accent}
            colors={[accent]}
          />
        )
      }
    >
      <View ref={content} collapsable={false} style={[styles.filling, contentStyle]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // In a browser the refresh control wraps the scroller and has only this style, so it must flex.
  scroller: { flexGrow: 1, flexShrink: 1, outlineOffset: -2 },
  filling: { flexGrow: 1 },
});
