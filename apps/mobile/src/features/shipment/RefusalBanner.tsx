import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner, messageOf, problemIn } from '../../api';
import { Banner } from '../../ui';

interface RefusalBannerProps {
  error: Error | null;
  onReload: () => void;
}

/** A failed change. Where someone else got there first, it offers to reload. */
export function RefusalBanner({ error, onReload }: RefusalBannerProps): ReactElement {
  const { t } = useTranslation();
  if (problemIn(error)?.status !== 409) return <FailureBanner error={error} />;
  return (
    <Banner
      tone="danger"
      message={messageOf(error, t)}
      action={{ label: t('common.reload'), onPress: onReload }}
    />
  );
}
