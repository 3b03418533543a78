import { say } from '@wayload/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { SyncBadge, useOutbox, type Entry } from '../../outbox';
import { Button, ButtonRow, Card, confirm, EmptyState, Row, Sheet, Stack, Text } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { useServerTrips } from './use-trips';

interface UnsentSheetProps {
  entries: Entry[];
  onClose: () => void;
}

export function UnsentSheet({ entries, onClose }: UnsentSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      title={t('outbox.title')}
      subtitle={entries.length > 0 ? t('outbox.hint') : undefined}
      onClose={onClose}
    >
      {entries.length === 0 && (
        <EmptyState icon="check" tone="success" title={t('outbox.allSent')} />
      )}
      {entries.map((entry) => (
        <UnsentCard key={entry.id} entry={entry} />
      ))}
    </Sheet>
  );
}

function UnsentCard({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const outbox = useOutbox();
  const trip = useServerTrips().data?.items.find(({ id }) => id === entry.shipmentId);

  const label = say(t, entry.label);
  const photoCount = entry.endpoint === 'uploadPhoto' ? 0 : entry.photos.length;
  const details = compact([
    formats.moment(entry.at, now),
    entry.endpoint !== 'startTrip' && trip?.ref,
    photoCount > 0 && t('outbox.photoCount', { count: photoCount }),
  ]);

  async function discard(): Promise<void> {
    const isMeant = await confirm({
      title: t('outbox.discard.title'),
      message: t('outbox.discard.message', { label }),
      confirmLabel: t('outbox.discard.confirm'),
      destructive: true,
    });
    if (isMeant) await outbox.discard([entry.id]);
  }

  return (
    <Card aria-label={label}>
      <Stack gap="xs">
        <Text variant="subtitle">{label}</Text>
        <Row justify="between" wrap>
          <Text variant="small" color="secondary">
            {joinDetails(...details)}
          </Text>
          <SyncBadge state={entry.state} />
        </Row>
      </Stack>
      {/* An upload can fail indefinitely without a refusal, if a proxy resets its connection. */}
      {!entry.reason && entry.endpoint === 'uploadPhoto' && (
        <Button
          variant="outline"
          label={t('outbox.discard.action')}
          onPress={() => void discard()}
        />
      )}
      {entry.reason && (
        <>
          <Text variant="small" color="danger">
            {say(t, entry.reason)}
          </Text>
          <ButtonRow>
            <Button
              variant="danger"
              label={t('outbox.discard.action')}
              onPress={() => void discard()}
            />
            <Button
              variant="outline"
              label={t('common.retry')}
              onPress={() => void outbox.retry(entry)}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}
