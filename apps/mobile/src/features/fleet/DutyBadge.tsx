import type { Duty } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, StatusBadge } from '../../ui';

export function DutyBadge({ duty }: { duty: Duty | null }): ReactElement {
  const { t } = useTranslation();
  return duty ? (
    <StatusBadge status={duty.status} />
  ) : (
    <Badge tone="success" label={t('fleet.free')} />
  );
}
