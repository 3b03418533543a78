import { useNavigation } from '@react-navigation/native';
import { worksIn } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { Button, EmptyState } from '../../ui';

export function NoDrivers(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const mayInvite = worksIn('admin', useMember());
  return (
    <EmptyState
      icon="user-plus"
      title={t('shipment.noDrivers.title')}
      message={t(mayInvite ? 'shipment.noDrivers.hint' : 'shipment.noDrivers.askAdmin')}
      action={
        mayInvite && (
          <Button
            variant="outline"
            label={t('shipment.noDrivers.invite')}
            onPress={() => navigate('Sections', { screen: 'Workspace' }, { pop: true })}
          />
        )
      }
    />
  );
}
