import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space, widths } from './tokens';
import { createUseIsTopmost } from './topmost';
import { useAnnouncement } from './use-announcement';

const DURATION_MS = 4000;
// Clears a screen's footer buttons and the tab bar below them.
const BOTTOM_OFFSET = 140;

const useToast = create<{ activeToast: { message: string } | null }>(() => ({ activeToast: null }));
const useIsTopmost = createUseIsTopmost();

/** Says briefly that something worked. A failure needs a banner, which stays. */
export function toast(message: string): void {
  useToast.setState({ activeToast: { message } });
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isTopmost = useIsTopmost();
  const activeToast = useToast((state) => state.activeToast);
  const visibleToast = isTopmost ? activeToast : null;

  useAnnouncement(visibleToast?.message);
  // Runs in covered hosts too, so that opening a sheet doesn't restart the timeout.
  useEffect(() => {
    if (!activeToast) return;
    const timer = setTimeout(() => useToast.setState({ activeToast: null }), DURATION_MS);
    return () => clearTimeout(timer);
  }, [activeToast]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <View role="status" style={[styles.host, { marginBottom: bottom + BOTTOM_OFFSET }]}>
        {visibleToast && (
          <View style={styles.toast}>
            <Text variant="small" weight="medium" color="inverse">
              {visibleToast.message}
            </Text>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { justifyContent: 'flex-end', pointerEvents: 'none' },
  host: { alignItems: 'center', marginHorizontal: space.lg },
  toast: {
    maxWidth: widths.narrow,
    paddingHorizontal: 20,
    paddingVertical: space.md,
    borderRadius: radius.xl,
    backgroundColor: palette.text,
  },
}));
