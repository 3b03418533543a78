import type { Party, Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Stack, Text, type IconName } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { TitledCard } from './TitledCard';

export function PartiesCard({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  const ownFleet = shipment.carrierWorkspaceId === shipment.ownerWorkspaceId;
  return (
    <TitledCard title={t('shipment.parties')}>
      <PartyChip label={t('shipment.term.shipper')} icon="upload" {...shipment.shipper} />
      <PartyChip label={t('shipment.term.consignee')} icon="download" {...shipment.consignee} />
      <PartyChip
        label={t('common.workspaceKind.carrier')}
        icon="truck"
        name={ownFleet ? t('common.ownFleet') : shipment.carrierName}
      />
    </TitledCard>
  );
}

interface PartyChipProps extends Partial<Party> {
  label: string;
  icon: IconName;
  name: string;
}

function PartyChip({ label, icon, name, address, contact }: PartyChipProps): ReactElement {
  const details = joinDetails(address, contact);
  return (
    <Stack gap="xs" align="start">
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Chip icon={icon} label={name} />
      {details ? (
        <Text variant="caption" color="secondary" selectable>
          {details}
        </Text>
      ) : null}
    </Stack>
  );
}
