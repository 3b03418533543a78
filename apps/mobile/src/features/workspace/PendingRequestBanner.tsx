import { useNavigation } from '@react-navigation/native';
import { awaitsAnswerFrom, worksIn } from '@wayload/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList, useMember } from '../../api';
import { Banner } from '../../ui';
import { LARGE_PAGES } from './large-pages';

/** Links to the Workspace screen while a partner request or an invitation is pending. */
export function PendingRequestBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = usePendingRequestMessage();
  if (!message) return null;

  return (
    <Banner
      icon="link"
      message={message}
      action={{
        label: t('workspace.answer'),
        onPress: () => navigation.navigate('Sections', { screen: 'Workspace' }),
      }}
    />
  );
}

function usePendingRequestMessage(): string | undefined {
  const { t } = useTranslation();
  const viewer = useMember();
  const isAdmin = worksIn('admin', viewer);
  const partnerships = useApiList('listPartnerships', LARGE_PAGES, {
    whole: true,
    enabled: isAdmin,
  });
  const invite = useApiList('listMyInvites', {}).data?.[0];

  const requester = partnerships.data?.find((partnership) =>
    awaitsAnswerFrom(viewer.workspaceId, partnership),
  )?.partner;
  if (isAdmin && requester) return t('workspace.partners.waiting', { company: requester.name });
  return invite && t('workspace.invitation.waiting', { company: invite.workspace.name });
}
