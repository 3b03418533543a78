import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact, Text } from '../../../ui';
import { FieldRow } from '../../../ui/FieldRow';
import { TitledCard } from '../../shipment/TitledCard';
import { BookingField } from '../BookingField';
import { CarrierField } from './CarrierField';
import { PartyNameField } from './PartyNameField';

export function PartiesStep({ fixedCarrier }: { fixedCarrier?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        {fixedCarrier ? (
          <>
            <Fact
              variant="stacked"
              label={t('common.workspaceKind.carrier')}
              value={fixedCarrier}
            />
            <Text variant="caption" color="secondary">
              {t('booking.carrier.fixed')}
            </Text>
          </>
        ) : (
          <CarrierField />
        )}
        <BookingField name="customerRef" label={t('shipment.term.customerRef')} optional />
      </Card>
      {(['shipper', 'consignee'] as const).map((party) => (
        <TitledCard key={party} title={t(`shipment.term.${party}`)}>
          <PartyNameField party={party} />
          <FieldRow>
            <BookingField name={`${party}.address`} label={t('shipment.term.address')} optional />
            <BookingField name={`${party}.contact`} label={t('shipment.term.contact')} optional />
          </FieldRow>
        </TitledCard>
      ))}
    </>
  );
}
