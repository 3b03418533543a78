import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space, widths } from './tokens';
import { createUseIsTopmost } from './topmost';
import { useAnnouncement } from './use-announcement';

const SHOWN_MS = 4000;

const useToast = create<{ shown: { message: string } | null }>(() => ({ shown: null }));
const useIsTopmost = createUseIsTopmost();

/** Says briefly that something worked. A failure needs a banner, which stays. */
export function toast(message: string): void {
  useToast.setState({ shown: { message } });
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isTopmost = useIsTopmost();
  const shown = useToast((state) => (isTopmost ? state.shown : null));

  useAnnouncement(shown?.message);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState({ shown: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View role="status" style={[styles.host, { top: top + space.md }]}>
      {shown && (
        <View style={styles.toast}>
          <Text variant="small" weight="medium" color="inverse">
            {shown.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // At the top, where neither the keyboard nor a screen's main button is.
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: widths.narrow,
    paddingHorizontal: 20,
    paddingVertical: space.md,
    borderRadius: radius.xl,
    backgroundColor: palette.text,
  },
}));
