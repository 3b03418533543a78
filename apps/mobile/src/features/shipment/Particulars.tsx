import type { Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { Divider, Fact, useIsDesk } from '../../ui';
import { ConsignmentNoteButton } from '../consignment-note/ConsignmentNoteButton';
import { Byline } from './Byline';
import { CrewCard } from './CrewCard';
import { PartiesCard } from './PartiesCard';
import { TitledCard } from './TitledCard';

/** Who is involved. At a desk this stays beside every tab. */
export function Particulars({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const isDesk = useIsDesk();
  return (
    <>
      {/* On a phone, `Overview` shows an assigned driver above the stops. */}
      {(isDesk || shipment.driverId === null) && <CrewCard shipment={shipment} />}
      <ConsignmentNoteButton shipment={shipment} />
      <PartiesCard shipment={shipment} />
      <TitledCard title={t('shipment.booking.title')}>
        {shipment.customerRef ? (
          <Fact label={t('shipment.term.customerRef')} value={shipment.customerRef} />
        ) : null}
        <Fact
          label={t('shipment.booking.type')}
          value={t(`common.shipmentType.${shipment.type}`)}
        />
        <Fact
          label={t('shipment.booking.created')}
          value={formats.moment(shipment.createdAt, now)}
        />
        <Fact
          label={t('shipment.booking.updated')}
          value={formats.moment(shipment.updatedAt, now)}
        />
        <Divider />
        <Fact variant="column" label={t('shipment.booking.owner')} value={shipment.ownerName} />
        <Byline shipment={shipment} />
      </TitledCard>
    </>
  );
}
