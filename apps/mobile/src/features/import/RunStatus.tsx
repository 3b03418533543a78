import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../api';
import { Banner, ProgressLine, Stack, Text } from '../../ui';
import type { BookingRun } from './use-booking-run';

export function RunStatus({ run }: { run: BookingRun }): ReactNode {
  const { t } = useTranslation();
  const total = run.booked + run.unbooked;
  const progress = t('importing.progress', { done: run.booked, total });

  if (run.isRunning) {
    return (
      <Stack gap="xs">
        <Text variant="label">{progress}</Text>
        <ProgressLine value={run.booked / total} label={progress} />
      </Stack>
    );
  }
  if (run.error) {
    const message = `${progress}. ${t('importing.interrupted')}`;
    return <Banner tone="danger" title={messageOf(run.error, t)} message={message} />;
  }
  return (
    run.booked > 0 && (
      <Banner tone="success" message={t('importing.booked', { count: run.booked })} />
    )
  );
}
