import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';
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
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }));
}

function answer(confirmed: boolean): void {
  useQuestion.getState().open?.resolve(confirmed);
  useQuestion.setState({ open: null });
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useQuestion((state) => state.open);
  const isTopmost = useIsTopmost();
  if (!question || !isTopmost) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive } = question;
  return (
    <Dialog
      visible
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button variant="outline" label={cancelLabel} onPress={() => answer(false)} />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
    </Dialog>
  );
}
