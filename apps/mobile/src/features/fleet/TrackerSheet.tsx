import type { FleetVehicle } from '@wayload/core';
import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf, useApi, useApiMutation } from '../../api';
import { Badge, Banner, Button, Card, confirm, Sheet, Text, toast } from '../../ui';
import { assignmentOf } from '../shipment/offered-actions';
import { useVehicleWords } from './use-vehicle-words';

interface TrackerSheetProps {
  vehicle: FleetVehicle;
  onClose: () => void;
}

export function TrackerSheet({ vehicle, onClose }: TrackerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { origin } = useApi();
  const { trackerOf } = useVehicleWords();
  const issuing = useApiMutation('issueTrackerAddress');
  const revoking = useApiMutation('revokeTrackerAddress');

  const request = { params: { id: vehicle.id } };
  const address = issuing.data && origin + issuing.data.path;
  const { error } = issuing.submittedAt > revoking.submittedAt ? issuing : revoking;

  async function askThen(
    question: 'replacing' | 'revoking',
    write: (sent: typeof request) => void,
  ): Promise<void> {
    const words = t(`fleet.tracker.${question}`, { returnObjects: true });
    if (await confirm({ ...words, destructive: true })) write(request);
  }

  async function copy(text: string): Promise<void> {
    if (await Clipboard.setStringAsync(text)) toast(t('fleet.tracker.copied'));
  }

  function buttons(): ReactElement {
    if (address) {
      return (
        <>
          <Button variant="outline" label={t('common.done')} onPress={onClose} />
          <Button icon="copy" label={t('fleet.tracker.copy')} onPress={() => void copy(address)} />
        </>
      );
    }
    if (!vehicle.tracker) {
      return (
        <Button
          label={t('fleet.tracker.create')}
          busy={issuing.isPending}
          onPress={() => issuing.mutate(request)}
        />
      );
    }
    return (
      <>
        <Button
          variant="danger"
          label={t('fleet.tracker.revoke')}
          busy={revoking.isPending}
          onPress={() => void askThen('revoking', revoking.mutate)}
        />
        <Button
          variant="outline"
          label={t('fleet.tracker.replace')}
          busy={issuing.isPending}
          onPress={() => void askThen('replacing', issuing.mutate)}
        />
      </>
    );
  }

  return (
    <Sheet
      visible
      title={t('fleet.tracker.title')}
      subtitle={vehicle.plate}
      onClose={onClose}
      footer={buttons()}
    >
      {error && <Banner tone="danger" message={messageOf(error, t)} />}
      {vehicle.tracker && (
        <Badge
          icon="radio"
          tone={vehicle.tracker.heardAt ? 'info' : 'neutral'}
          label={trackerOf(vehicle)}
        />
      )}
      {address ? (
        <>
          <Card variant="filled" gap="xs">
            <Text variant="overline" color="secondary">
              {t('fleet.tracker.address')}
            </Text>
            <Text weight="medium" selectable>
              {address}
            </Text>
          </Card>
          <Banner tone="warning" icon="eye-off" message={t('fleet.tracker.shownOnce')} />
        </>
      ) : null}
      <Text color="secondary">{t('fleet.tracker.how')}</Text>
      {vehicle.duty && vehicle.duty.vehicleId !== vehicle.id && (
        <Banner
          message={t('fleet.tracker.typedPlate', {
            ref: vehicle.duty.ref,
            action: t(`shipment.action.${assignmentOf(vehicle.duty)}`),
          })}
        />
      )}
    </Sheet>
  );
}
