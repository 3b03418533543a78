import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ModalLayer } from './ModalLayer';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { createUseIsTopmost } from './topmost';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  resolve: (confirmed: boolean) => void;
}

const useQuestion = create<{ open: OpenQuestion | null }>(() => ({ open: null }));
const useIsTopmost = createUseIsTopmost();

/** Asks before something that is hard to undo. Closing the dialog counts as no. */
export function confirm(question: Question): Promise<boolean> {
  cancelConfirmation();
  if (Keyboard.isVisible()) Keyboard.dismiss();
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }));
}

export function cancelConfirmation(): void {
  resolveConfirmation(false);
}

function resolveConfirmation(confirmed: boolean): void {
  useQuestion.getState().open?.resolve(confirmed);
  useQuestion.setState({ open: null });
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useQuestion((state) => state.open);
  const isTopmost = useIsTopmost();
  if (!question || !isTopmost) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive } = question;
  const dialog = (
    <Dialog
      title={title}
      onClose={cancelConfirmation}
      footer={
        <>
          <Button variant="outline" label={cancelLabel} onPress={cancelConfirmation} />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => resolveConfirmation(true)}
          />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
    </Dialog>
  );

  // A confirmation often closes its sheet too. Of two nested modals that are dismissed together,
  // iOS may leave the outer one on screen, where it blocks every touch.
  if (Platform.OS === 'ios') return <Overlay>{dialog}</Overlay>;
  return (
    <ModalLayer label={title} onClose={cancelConfirmation}>
      {dialog}
    </ModalLayer>
  );
}
