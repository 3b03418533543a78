import { getPersonName, type Shipment } from '@wayload/core';
import { amend, readBooking } from '@wayload/core/booking';
import { randomUUID } from 'expo-crypto';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../api';
import { useLanguage } from '../../../device/locale';
import { useNow } from '../../../device/use-now';
import { Banner } from '../../../ui';
import { AmendmentChanges } from '../../shipment/AmendmentChanges';
import { TitledCard } from '../../shipment/TitledCard';
import { TypedSoFar } from '../LiveBooking';

/** What saving would do, found by the rule that the server will apply. */
export function AmendmentPreview({ shipment }: { shipment: Shipment }): ReactNode {
  const { t } = useTranslation();
  const act = { viewer: useMember(), now: useNow(), newId: randomUUID };
  const reading = readBooking(use(TypedSoFar), { language: useLanguage() });
  if ('flaws' in reading) return null;

  const amended = amend(shipment, { ...reading.value, version: shipment.version }, act);
  const amendment = amended.amendments[shipment.amendments.length];
  if (!amendment) return <Banner tone="neutral" message={t('booking.amend.choose')} />;

  return (
    <>
      {shipment.driverId && !amended.driverId ? (
        <Banner
          tone="warning"
          title={t('booking.amend.releases', {
            driver: getPersonName(shipment, shipment.driverId, t),
          })}
          message={t('booking.amend.releasesHint', { carrier: shipment.carrierName })}
        />
      ) : null}
      <TitledCard title={t('booking.amend.mine')}>
        <AmendmentChanges amendment={amendment} shipment={amended} />
      </TitledCard>
    </>
  );
}
