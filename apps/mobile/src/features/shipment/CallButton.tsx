import { phoneLinkOf } from '@wayload/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { IconButton, toast } from '../../ui';

interface CallButtonProps {
  name: string | null;
  phone: string | null;
}

export function CallButton({ name, phone }: CallButtonProps): ReactNode {
  const { t } = useTranslation();
  const { appLauncher } = useDevice();
  const link = phoneLinkOf(phone);
  if (!phone || !link) return null;

  return (
    <IconButton
      icon="phone"
      label={t('shipment.call', { name: name ?? phone })}
      // A tablet cannot call, so it shows the number to dial elsewhere.
      onPress={() => void appLauncher.open(link).catch(() => toast(phone))}
    />
  );
}
