import { getPersonName, type Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '../../ui';
import { FollowButton } from '../notifications/FollowButton';

export function Byline({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justify="between" wrap>
      <Text variant="small" color="secondary">
        {t('shipment.bookedBy', { name: getPersonName(shipment, shipment.createdBy, t) })}
      </Text>
      <FollowButton shipment={shipment} />
    </Row>
  );
}
