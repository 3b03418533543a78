import { useNavigation } from '@react-navigation/native';
import { awaitsAnswerFrom, worksIn } from '@wayload/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList, useMember } from '../../api';
import { Banner } from '../../ui';
import { LARGE_PAGES } from './large-pages';

/** Leads an admin to the newest request that awaits their answer. */
export function PartnerRequestBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useMember();
  const isAdmin = worksIn('admin', viewer);
  const { data } = useApiList('listPartnerships', LARGE_PAGES, { whole: true, enabled: isAdmin });
  const asker = data?.find((each) => awaitsAnswerFrom(viewer.workspaceId, each))?.partner;
  if (!isAdmin || !asker) return null;

  return (
    <Banner
      icon="link"
      message={t('workspace.partners.waiting', { company: asker.name })}
      action={{
        label: t('workspace.partners.answer'),
        onPress: () => navigation.navigate('Sections', { screen: 'Workspace' }),
      }}
    />
  );
}
