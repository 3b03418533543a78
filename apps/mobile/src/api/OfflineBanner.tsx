import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui';
import { useIsOffline } from './connection';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    useIsOffline() && (
      <Banner
        tone="warning"
        icon="cloud-off"
        title={t('common.offline')}
        message={t('common.offlineHint')}
        testID="offline-banner"
      />
    )
  );
}
