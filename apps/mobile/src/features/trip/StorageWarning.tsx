import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCacheStatus } from '../../api';
import { Banner } from '../../ui';

/** Warns that the trips on screen could not be cached, so an offline restart would lose them. */
export function StorageWarning(): ReactNode {
  const { t } = useTranslation();
  const { hasWriteFailed } = useCacheStatus();
  return hasWriteFailed && <Banner tone="warning" message={t('trip.notStored')} />;
}
