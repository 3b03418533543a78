import { useNavigation } from '@react-navigation/native';
import type { Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile, Row } from '../../ui';
import { useUnreadMessages } from '../messages/use-thread';

/** What a driver can add to a trip at any time, also after it has ended. */
export function TripTiles({ trip: { id } }: { trip: Shipment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = useUnreadMessages(id);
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
      <ActionTile
        icon="message-circle"
        label={t('messages.title')}
        badge={unread.length}
        onPress={() => navigation.navigate('Messages', { id })}
      />
    </Row>
  );
}
