import type { Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Card, Divider, Fact, Section } from '../../ui';
import { quantityOf } from '../shipment/cargo-words';
import { ContainerFacts } from '../shipment/ContainerFacts';

export function LoadDetails({ trip }: { trip: Shipment }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { container, vehiclePlate } = trip;

  return (
    <Section title={t('trip.load.title')}>
      <Card gap="sm">
        {trip.cargo.map((line, index) => (
          <Fact
            key={index}
            label={line.description}
            value={formats.kg(line.weightKg)}
            note={quantityOf(line, t, formats)}
          />
        ))}
        <Divider />
        {container && (
          <>
            <ContainerFacts container={container} />
            <Divider />
          </>
        )}
        <Fact
          label={t('shipment.term.shipper')}
          value={trip.shipper.name}
          note={trip.shipper.contact ?? undefined}
        />
        <Fact
          label={t('shipment.term.consignee')}
          value={trip.consignee.name}
          note={trip.consignee.contact ?? undefined}
        />
        {trip.customerRef && (
          <Fact label={t('shipment.term.customerRef')} value={trip.customerRef} />
        )}
        {vehiclePlate && <Fact label={t('trip.load.vehicle')} value={vehiclePlate} />}
      </Card>
    </Section>
  );
}
