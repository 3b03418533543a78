import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlay } from './Overlay';
import { createUseIsTopmost } from './topmost';
import { useFocusReturn } from './use-focus-return';

interface ModalLayerProps {
  label: string;
  /** Called for Android's Back and a browser's Escape. */
  onClose: () => void;
  children: ReactNode;
}

const useIsTopmost = createUseIsTopmost();

/** A transparent, full-screen native modal that is open while it is mounted. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactElement {
  const isTopmost = useIsTopmost();
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // During a modal's animation, iOS may drop the next presentation or dismissal, and a browser
      // neither traps the focus nor handles Escape.
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-hidden={Platform.OS === 'web' && !isTopmost}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* The inherited insets are the screen's, and have no bottom above a tab bar. */}
      <SafeAreaProvider>
        {Platform.OS === 'ios' ? <Overlay>{children}</Overlay> : children}
      </SafeAreaProvider>
    </Modal>
  );
}
