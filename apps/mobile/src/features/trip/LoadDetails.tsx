import { formatContainerNumber, type Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Card, Divider, Fact, Section } from '../../ui';

export function LoadDetails({ trip }: { trip: Shipment }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { container, vehiclePlate } = trip;

  return (
    <Section title={t('trip.load.title')}>
      <Card gap="sm">
        {trip.cargo.map(({ description, pieces, pallets, weightKg }, index) => (
          <Fact
            key={index}
            label={description}
            value={`${t('trip.load.pieces', { count: pieces })} · ${formats.kg(weightKg)}`}
            note={pallets ? t('trip.load.pallets', { count: pallets }) : undefined}
          />
        ))}
        <Divider />
        {container && (
          <>
            <Fact
              label={t('trip.load.container')}
              value={`${t(`common.containerType.${container.containerType}`)} · ${formatContainerNumber(container.containerNo)}`}
            />
            {container.sealNo && <Fact label={t('trip.load.seal')} value={container.sealNo} />}
            <Fact label={t('trip.load.gross')} value={formats.kg(container.grossKg)} />
            <Fact label={t('trip.load.terminal')} value={container.terminal} />
            <Fact label={t('trip.load.returnDepot')} value={container.returnDepot} />
            <Divider />
          </>
        )}
        <Fact
          label={t('trip.load.shipper')}
          value={trip.shipper.name}
          note={trip.shipper.contact ?? undefined}
        />
        <Fact
          label={t('trip.load.consignee')}
          value={trip.consignee.name}
          note={trip.consignee.contact ?? undefined}
        />
        {trip.customerRef && <Fact label={t('trip.load.customerRef')} value={trip.customerRef} />}
        {vehiclePlate && <Fact label={t('trip.load.vehicle')} value={vehiclePlate} />}
      </Card>
    </Section>
  );
}
