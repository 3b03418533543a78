import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, confirm, IconButton, useIsDesk } from '../../ui';

export function DiscardButton({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const label = t('booking.draft.discard');

  async function ask(): Promise<void> {
    const question = { title: t('booking.draft.question'), message: t('booking.draft.loss') };
    if (await confirm({ ...question, confirmLabel: label, destructive: true })) onDiscard();
  }

  return useIsDesk() ? (
    <>
      <Badge icon="check" label={t('booking.draft.kept')} />
      <Button variant="link" icon="trash-2" label={label} onPress={() => void ask()} />
    </>
  ) : (
    <IconButton icon="trash-2" label={label} onPress={() => void ask()} />
  );
}
