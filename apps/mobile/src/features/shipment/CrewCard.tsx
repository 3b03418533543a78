import { getPersonName, type Shipment } from '@wayload/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, IconTile, Row, Stack, Text } from '../../ui';
import { CallButton } from './CallButton';
import { TitledCard } from './TitledCard';

export function CrewCard({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  const { driverId, vehiclePlate, carrierName, people } = shipment;
  const name = driverId && getPersonName(shipment, driverId, t);
  const phone = people.find(({ id }) => id === driverId)?.phone;

  return (
    <TitledCard title={t('shipment.crew')}>
      <Row gap="md">
        {name ? <Avatar name={name} tone="violet" /> : <IconTile icon="truck" round />}
        <Stack gap="xxs" grow>
          <Text weight="semibold" color={name ? 'primary' : 'secondary'}>
            {name ?? t('shipment.noDriver')}
          </Text>
          {compact([vehiclePlate, phone ?? carrierName]).map((line, index) => (
            <Text key={index} variant="small" color="secondary" selectable>
              {line}
            </Text>
          ))}
        </Stack>
        {name && phone ? <CallButton name={name} phone={phone} /> : null}
      </Row>
    </TitledCard>
  );
}
