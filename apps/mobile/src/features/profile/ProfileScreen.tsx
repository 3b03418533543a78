import { useNavigation } from '@react-navigation/native';
import { worksIn } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner, useMember } from '../../api';
import { Deferred, ListGroup, ListRow, Screen, Stack, useIsDesk } from '../../ui';
import { useSections } from '../sections/use-sections';
import { InvitationsToMove } from '../workspace/InvitationsToMove';
import { DataRows } from './DataRows';
import { IdentityCard } from './IdentityCard';
import { LanguageRow } from './LanguageRow';
import { NotificationSettings } from './NotificationSettings';
import { SignOutRows } from './SignOutRows';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDesk = useIsDesk();
  const hasWorkspaceScreen = worksIn('office', useMember());
  const { more } = useSections();

  return (
    <Screen
      title={t(isDesk ? 'common.section.settings' : 'common.section.profile')}
      pinned={<OfflineBanner />}
    >
      <Stack gap="xl">
        <Stack>
          <IdentityCard />
          {!hasWorkspaceScreen && <InvitationsToMove />}
          {more.length > 0 && (
            <ListGroup>
              {more.map(({ name, label, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  title={t(label)}
                  onPress={() => navigation.navigate('Sections', { screen: name })}
                />
              ))}
            </ListGroup>
          )}
          <ListGroup>
            <LanguageRow />
          </ListGroup>
        </Stack>
        <Deferred>
          <NotificationSettings />
          <SignOutRows />
          <DataRows />
          <ListGroup>
            <ListRow
              icon="info"
              title={t('privacy.about.title')}
              onPress={() => navigation.navigate('About')}
            />
          </ListGroup>
        </Deferred>
      </Stack>
    </Screen>
  );
}
