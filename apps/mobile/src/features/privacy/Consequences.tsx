import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Points } from './Points';

export function Consequences(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Points
        losses
        icon="trash-2"
        title={t('privacy.deletion.erased.title')}
        points={t('privacy.deletion.erased.points')}
      />
      <Points
        icon="archive"
        title={t('privacy.deletion.kept.title')}
        points={t('privacy.deletion.kept.points')}
      />
    </>
  );
}
