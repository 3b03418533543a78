import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';
import type { Entry } from './entry';

/** The mark on anything that the server doesn't have yet. */
export function SyncBadge({ state }: Pick<Entry, 'state'>): ReactElement {
  const { t } = useTranslation();
  return state === 'refused' ? (
    <Badge tone="danger" label={t('outbox.refused')} />
  ) : (
    <Badge tone="warning" label={t('outbox.pending')} />
  );
}
