import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, toast } from '../../ui';

export function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation();
  // The zero in "+49 (0)69" is dialled only from inside the country.
  const dialled = phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
  return (
    <IconButton
      icon="phone"
      label={t('shipment.call', { name })}
      onPress={() => openURL(`tel:${dialled}`).catch(() => toast(t('shipment.cannotCall')))}
    />
  );
}
