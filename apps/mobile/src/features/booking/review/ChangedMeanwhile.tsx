import { getPersonName, type Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui';
import { AmendmentChanges } from '../../shipment/AmendmentChanges';
import { TitledCard } from '../../shipment/TitledCard';

/** What others did to a shipment while its form was open. */
export function ChangedMeanwhile({
  earlier,
  shipment,
}: {
  earlier: Shipment;
  shipment: Shipment;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {shipment.version !== earlier.version && (
        <Banner
          title={
            shipment.status === earlier.status
              ? undefined
              : t('booking.amend.newStatus', { status: t(`common.status.${shipment.status}`) })
          }
          message={t('booking.amend.merged')}
        />
      )}
      {shipment.amendments.slice(earlier.amendments.length).map((amendment) => (
        <TitledCard
          key={amendment.id}
          title={t('booking.amend.theirs', { name: getPersonName(shipment, amendment.userId, t) })}
        >
          <AmendmentChanges amendment={amendment} shipment={shipment} />
        </TitledCard>
      ))}
    </>
  );
}
