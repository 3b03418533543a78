import type { Shipment } from '@wayload/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../device/use-now';
import { Card, Deferred, Divider, Text, useIsDesk } from '../../ui';
import { FuelStopList } from '../fuel/FuelStopList';
import { TrackingCard } from '../tracking/TrackingCard';
import { CargoCard } from './CargoCard';
import { ContainerFacts } from './ContainerFacts';
import { CrewCard } from './CrewCard';
import { Notices } from './Notices';
import { OpenIssueBanner } from './OpenIssueBanner';
import { StopDetails } from './StopDetails';
import { TitledCard } from './TitledCard';

export function Overview({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isDesk = useIsDesk();
  const { stops, cargo, container, notes } = shipment;
  const isRunning = shipment.status === 'in_transit';

  return (
    <>
      <Notices shipment={shipment} />
      <OpenIssueBanner shipment={shipment} now={now} />
      {isRunning && <TrackingCard shipment={shipment} />}
      {!isDesk && shipment.driverId !== null && <CrewCard shipment={shipment} />}
      <Card gap="lg" aria-label={t('shipment.stops')}>
        {stops.map((stop, index) => (
          <Fragment key={stop.id}>
            {index > 0 && <Divider />}
            <StopDetails shipment={shipment} stop={stop} now={now} />
          </Fragment>
        ))}
      </Card>
      <Deferred>
        {container && (
          <TitledCard title={t('common.shipmentType.container')}>
            <ContainerFacts container={container} />
          </TitledCard>
        )}
        <CargoCard cargo={cargo} />
        {notes ? (
          <TitledCard title={t('shipment.term.notes')}>
            <Text selectable>{notes}</Text>
          </TitledCard>
        ) : null}
        {!isRunning && <TrackingCard shipment={shipment} />}
        <FuelStopList shipment={shipment} />
      </Deferred>
    </>
  );
}
