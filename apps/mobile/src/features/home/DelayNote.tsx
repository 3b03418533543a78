import { delayOf } from '@wayload/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Text } from '../../ui';

interface DelayNoteProps {
  eta: string;
  windowTo: string;
  now: string;
}

export function DelayNote({ eta, windowTo, now }: DelayNoteProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const delay = delayOf(eta, windowTo, now);
  return (
    delay !== 0 && (
      <Text variant="small" weight="semibold" color="danger">
        {delay === 'overdue'
          ? t('home.when.overdue')
          : t('home.when.late', { duration: formats.duration(delay) })}
      </Text>
    )
  );
}
