import { useIsFocused } from '@react-navigation/native';
import { hashKey, keepPreviousData } from '@tanstack/react-query';
import { MAX_TEXT_LENGTH } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FailureBanner,
  Loaded,
  OfflineBanner,
  useApiList,
  useApiQuery,
  useIsOffline,
  useMember,
} from '../../api';
import { Deferred, Row, Screen, SearchField, Spinner, useIsDesk, useIsWide } from '../../ui';
import { NewBookingButton } from '../booking/NewBookingButton';
import { ExportButton } from '../export/ExportButton';
import { NotificationBell } from '../notifications/NotificationBell';
import { PendingRequestBanner } from '../workspace/PendingRequestBanner';
import { FilterButton } from './FilterButton';
import { FilterChips } from './FilterChips';
import { NoShipments } from './NoShipments';
import { ShipmentList } from './ShipmentList';
import { StatusPills } from './StatusPills';
import { statusesUnder, useListFilter, type ListFilter } from './use-list-filter';

/** A change of focus is deferred, so that opening another screen does not render this one first. */
export function HomeScreen(): ReactElement {
  const isFocused = useIsFocused();
  return (
    <Deferred eager>
      <HomePage isFocused={isFocused} />
    </Deferred>
  );
}

/** Fetches only while `isFocused`. `staleTime: 0` forces a refetch when the focus returns. */
function HomePage({ isFocused }: { isFocused: boolean }): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const isWide = useIsWide();
  const isOffline = useIsOffline();
  const { workspace } = useMember();
  const filter = useListFilter();

  const options = { enabled: isFocused, staleTime: 0, meta: { offline: offlineWorthOf(filter) } };
  const input = { ...filter.criteria, status: statusesUnder(filter.tab) };
  const list = useApiList('listShipments', { input }, { ...options, endless: true });
  const counts = useApiQuery(
    'countShipments',
    { input: filter.criteria },
    { ...options, placeholderData: keepPreviousData },
  );
  const settling = list.isPlaceholderData || counts.isPlaceholderData;
  const reload = (): Promise<unknown> => Promise.all([list.refetch(), counts.refetch()]);

  const search = (
    <Row>
      <SearchField
        value={filter.typed}
        onChangeText={filter.type}
        placeholder={t('home.searchHint')}
        maxLength={MAX_TEXT_LENGTH}
        {...(isWide ? { width: 320 } : { grow: true })}
      />
      <FilterButton filter={filter} />
    </Row>
  );

  return (
    <Screen
      title={t('common.section.shipments')}
      subtitle={workspace.name}
      width="wide"
      scroll={!list.data?.length}
      actions={
        <>
          {isWide && search}
          <ExportButton filter={input} />
          <NotificationBell />
          {isDesk && <NewBookingButton />}
        </>
      }
      pinned={
        <>
          <OfflineBanner />
          {!isOffline && <PendingRequestBanner />}
          {!isOffline && list.data && <FailureBanner error={list.error} />}
          {!isWide && search}
          <StatusPills filter={filter} counts={counts.data} />
          <FilterChips filter={filter} />
        </>
      }
      footer={!isDesk && <NewBookingButton />}
    >
      <Loaded query={list}>
        {({ length }) =>
          length > 0 ? (
            <ShipmentList key={hashKey([input])} list={list} onRefresh={reload} />
          ) : (
            <Loaded query={counts}>
              {(found) => (settling ? <Spinner /> : <NoShipments filter={filter} counts={found} />)}
            </Loaded>
          )
        }
      </Loaded>
    </Screen>
  );
}

function offlineWorthOf({ tab, criteria }: ListFilter): 'first' | 'never' | undefined {
  if (Object.values(criteria).some(Boolean)) return 'never';
  return tab === 'open' ? 'first' : undefined;
}
