import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

const FADE_DURATION_MS = 150;

/** Fades in over its parent, and hides its siblings from VoiceOver. */
export function Overlay({ children }: { children: ReactNode }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity]);

  return (
    <Animated.View accessibilityViewIsModal style={[StyleSheet.absoluteFill, { opacity }]}>
      {children}
    </Animated.View>
  );
}
