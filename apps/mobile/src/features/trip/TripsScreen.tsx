import { agendaOf } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, useMember } from '../../api';
import { useNow } from '../../device/use-now';
import { Deferred, EmptyState, Screen, Section, Stack } from '../../ui';
import { useUnreadThreads } from '../messages/use-thread';
import { LostTripNotices } from './LostTripNotices';
import { StorageWarning } from './StorageWarning';
import { SyncBanner } from './SyncBanner';
import { TripCard } from './TripCard';
import { useTrips, type TripsQuery } from './use-trips';

/** Stays mounted beneath a trip, whose every step changes `trips`, so updates are deferred. */
export function TripsScreen(): ReactElement {
  const trips = useTrips();
  return (
    <Deferred eager>
      <TripsPage trips={trips} />
    </Deferred>
  );
}

function TripsPage({ trips }: { trips: TripsQuery }): ReactElement {
  const { t } = useTranslation();
  const { name, workspace } = useMember();
  const now = useNow();
  const unread = useUnreadThreads(trips.data?.map(({ id }) => id) ?? []);
  const [isPulled, setPulled] = useState(false);

  function refresh(): void {
    setPulled(true);
    void trips.refetch().finally(() => setPulled(false));
  }

  return (
    <Screen
      title={t('common.section.trips')}
      subtitle={`${name} · ${workspace.name}`}
      pinned={<SyncBanner />}
      onRefresh={refresh}
      refreshing={isPulled}
      testID="trips-screen"
    >
      <LostTripNotices />
      <StorageWarning />
      <Loaded query={trips}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState
              icon="navigation"
              title={t('trip.empty.title')}
              message={t('trip.empty.message')}
            />
          ) : (
            <Stack gap="xl">
              {agendaOf(all, now).map(({ group, trips: members }) => (
                <Section key={group} title={t(`trip.group.${group}`)}>
                  {members.map((trip) => (
                    <TripCard
                      key={trip.id}
                      trip={trip}
                      group={group}
                      now={now}
                      hasUnread={unread.includes(trip.id)}
                    />
                  ))}
                </Section>
              ))}
            </Stack>
          )
        }
      </Loaded>
    </Screen>
  );
}
