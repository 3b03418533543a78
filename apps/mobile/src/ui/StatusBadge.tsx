import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';
import { statusTones } from './tokens';

interface StatusBadgeProps {
  status: keyof typeof statusTones;
  testID?: string;
}

export function StatusBadge({ status, testID }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} tone={statusTones[status]} testID={testID} />;
}
