import { useNavigation } from '@react-navigation/native';
import type { Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile, Row } from '../../ui';

/** What a driver can add to a trip at any time, also after it has ended. */
export function TripTiles({ trip: { id } }: { trip: Shipment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md" wrap>
      <ActionTile
        icon="droplet"
        label={t('trip.fuelStop')}
        onPress={() => navigation.navigate('FuelStop', { id })}
      />
      <ActionTile
        icon="alert-triangle"
        label={t('trip.reportIssue')}
        onPress={() => navigation.navigate('ReportIssue', { id })}
      />
    </Row>
  );
}
