import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, confirm, IconButton, useIsDesk, useIsWide } from '../../ui';

export function DiscardButton({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const label = t('booking.draft.discard');

  async function confirmDiscard(): Promise<void> {
    const question = { title: t('booking.draft.question'), message: t('booking.draft.loss') };
    if (await confirm({ ...question, confirmLabel: label, destructive: true })) onDiscard();
  }

  return useIsDesk() ? (
    <>
      {isWide && <Badge icon="check" label={t('booking.draft.kept')} />}
      <Button variant="link" icon="trash-2" label={label} onPress={() => void confirmDiscard()} />
    </>
  ) : (
    <IconButton icon="trash-2" label={label} onPress={() => void confirmDiscard()} />
  );
}
