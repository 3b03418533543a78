import { worksIn } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, useApiList, useMember } from '../../api';
import { Screen } from '../../ui';
import { LARGE_PAGES } from '../workspace/large-pages';
import { DeletionForm } from './DeletionForm';
import { OnlyAdmin } from './OnlyAdmin';

export function DeleteAccountScreen({ navigation }: ScreenOf<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const viewer = useMember();
  const isAdmin = worksIn('admin', viewer);
  const members = useApiList('listMembers', LARGE_PAGES, { whole: true, enabled: isAdmin });
  const hasSuccessor = members.data?.some(
    (member) => member.id !== viewer.id && worksIn('admin', member),
  );
  if (!isAdmin || hasSuccessor) return <DeletionForm onBack={navigation.goBack} />;

  return (
    <Screen width="narrow" title={t('privacy.deletion.title')} onBack={navigation.goBack}>
      <Loaded query={members}>
        {() => (
          <OnlyAdmin onHandOver={() => navigation.popTo('Sections', { screen: 'Workspace' })} />
        )}
      </Loaded>
    </Screen>
  );
}
