import { useNavigation } from '@react-navigation/native';
import { getPersonName, summaryOf, type BoardRow, type Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { useFormats } from '../../device/locale';
import { Button, IconButton, Row, Stack, Text } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { WhenLine } from '../home/WhenLine';
import { formatCaption, formatConcern, formatEntryRoute } from './row-labels';

interface SelectedSummaryProps {
  row: BoardRow;
  /** Undefined while the shipment is loading. */
  shipment: Shipment | undefined;
  now: string;
  onClose: () => void;
}

export function SelectedSummary({
  row,
  shipment,
  now,
  onClose,
}: SelectedSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formats = useFormats();
  const context = { viewer: useMember(), formats, now, t };
  // `WhenLine` already shows the delay.
  const concernLabels = row.concerns
    .filter(({ kind }) => kind !== 'late')
    .map((concern) => formatConcern(concern, row, context));
  const driver = joinDetails(
    shipment && row.driverId && getPersonName(shipment, row.driverId, t),
    row.driverPhone,
  );

  return (
    <Stack role="group" aria-label={t('board.selected')} gap="sm" padding="lg">
      <Row align="start">
        <Stack grow gap="xxs">
          <Text variant="subtitle" heading={2} numberOfLines={2}>
            {formatEntryRoute(row)}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {joinDetails(formatCaption(row, t, formats), row.partnerName ?? t('common.ownFleet'))}
          </Text>
        </Stack>
        <IconButton icon="x" label={t('common.close')} onPress={onClose} />
      </Row>
      <Row>
        <Stack grow gap="xxs">
          {shipment && <WhenLine shipment={summaryOf(shipment)} now={now} />}
          {concernLabels.length > 0 && (
            <Text variant="caption" color="warning">
              {joinDetails(...concernLabels)}
            </Text>
          )}
          {driver ? (
            <Text variant="caption" color="secondary" selectable>
              {driver}
            </Text>
          ) : null}
        </Stack>
        <Button
          size="small"
          variant="outline"
          label={t('common.open')}
          onPress={() => navigate('Shipment', { id: row.id })}
        />
      </Row>
    </Stack>
  );
}
