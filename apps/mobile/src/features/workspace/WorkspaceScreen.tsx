import { useMutation, useQueryClient } from '@tanstack/react-query';
import { awaitsAnswerFrom, worksIn } from '@wayload/core';
import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, OfflineBanner, refreshTopic, useApiList, useMember } from '../../api';
import { Button, PillTabs, Screen, useIsDesk } from '../../ui';
import { useSectionBack } from '../sections/use-section-back';
import { CompanyCard } from './CompanyCard';
import { InvitationsToMove } from './InvitationsToMove';
import { InviteColleagueSheet } from './InviteColleagueSheet';
import { InvitePartnerSheet } from './InvitePartnerSheet';
import { LARGE_PAGES } from './large-pages';
import { MemberList } from './MemberList';
import { OpenInvites } from './OpenInvites';
import { PartnerList } from './PartnerList';
import { PartnerRequestCard } from './PartnerRequestCard';

export function WorkspaceScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useSectionBack();
  const viewer = useMember();
  const isDesk = useIsDesk();
  const client = useQueryClient();
  const [tab, setTab] = useState<'members' | 'partners'>('members');
  const [inviting, setInviting] = useState(false);
  const members = useApiList('listMembers', LARGE_PAGES, { whole: true });
  const partnerships = useApiList('listPartnerships', LARGE_PAGES, { whole: true });
  const reload = useMutation({ mutationFn: () => refreshTopic(client, { topic: 'workspace' }) });

  const isAdmin = worksIn('admin', viewer);
  const [requests, ours] = partition(partnerships.data ?? [], (partnership) =>
    awaitsAnswerFrom(viewer.workspaceId, partnership),
  );
  const partnerCount = partnerships.data?.filter(({ status }) => status === 'active').length;
  const invite = isAdmin && (
    <Button icon="plus" label={t(`workspace.${tab}.invite`)} onPress={() => setInviting(true)} />
  );
  const closeSheet = (): void => setInviting(false);

  return (
    <Screen
      title={t('common.section.workspace')}
      onBack={goBack}
      actions={isDesk && invite}
      footer={!isDesk && invite}
      pinned={<OfflineBanner />}
      onRefresh={() => reload.mutate()}
      refreshing={reload.isPending}
    >
      <CompanyCard />
      <InvitationsToMove />
      {requests.map((request) => (
        <PartnerRequestCard
          key={request.id}
          partnership={request}
          onAccepted={() => setTab('partners')}
        />
      ))}
      <PillTabs
        tabs={[
          { key: 'members', label: t('workspace.members.title'), count: members.data?.length },
          { key: 'partners', label: t('workspace.partners.title'), count: partnerCount },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'members' ? (
        <>
          {isAdmin && <OpenInvites />}
          <Loaded query={members}>{(colleagues) => <MemberList members={colleagues} />}</Loaded>
        </>
      ) : (
        <Loaded query={partnerships}>{() => <PartnerList partnerships={ours} />}</Loaded>
      )}
      <InviteColleagueSheet visible={inviting && tab === 'members'} onClose={closeSheet} />
      <InvitePartnerSheet visible={inviting && tab === 'partners'} onClose={closeSheet} />
    </Screen>
  );
}
