import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../ui';
import { AppFrame } from './AppFrame';

/** Rendered instead of the app when the API URL is missing or is not https. */
export function InsecureAddressNotice(): ReactElement {
  return (
    <AppFrame>
      <Notice />
    </AppFrame>
  );
}

function Notice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen width="narrow" testID="insecure-address">
      <EmptyState
        icon="unlock"
        tone="danger"
        title={t('crash.insecure.title')}
        message={t('crash.insecure.message')}
      />
    </Screen>
  );
}
