import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui';
import { messageOf } from './failure';

export function FailureBanner({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  return error && <Banner tone="danger" message={messageOf(error, t)} />;
}
