import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ShipmentSummary } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useNow } from '../../device/use-now';
import { space, Spinner, Table, useIsDesk } from '../../ui';
import { useUnreadThreads } from '../messages/use-thread';
import { ShipmentCard } from './ShipmentCard';
import { ShipmentRow, useShipmentColumns } from './ShipmentRow';

interface ShipmentListProps {
  list: UseInfiniteQueryResult<ShipmentSummary[]>;
  onRefresh: () => Promise<unknown>;
}

/** An endless list: a table at a desk, cards on a phone. */
export function ShipmentList({ list, onRefresh }: ShipmentListProps): ReactElement {
  const isDesk = useIsDesk();
  const now = useNow();
  const columns = useShipmentColumns();
  const unreadIds = useUnreadThreads(list.data?.map(({ id }) => id) ?? []);
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  }

  async function loadMore(): Promise<void> {
    // Asking for a page would cancel a running refetch, and lose the change that caused it.
    if (list.isRefetching) await list.refetch({ cancelRefetch: false });
    if (list.hasNextPage) await list.fetchNextPage({ cancelRefetch: false });
  }

  const rows = (
    <FlatList
      data={list.data}
      renderItem={({ item }) =>
        isDesk ? (
          <ShipmentRow
            shipment={item}
            now={now}
            hasUnread={unreadIds.includes(item.id)}
            columns={columns}
          />
        ) : (
          <ShipmentCard shipment={item} now={now} hasUnread={unreadIds.includes(item.id)} />
        )
      }
      initialNumToRender={isDesk ? 14 : 5}
      maxToRenderPerBatch={isDesk ? 6 : 3}
      windowSize={7}
      onEndReached={loadMore}
      ListFooterComponent={list.isFetchingNextPage ? <Spinner /> : null}
      refreshing={refreshing}
      onRefresh={refresh}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={!isDesk && styles.cards}
      testID="home-list"
    />
  );
  return isDesk ? <Table columns={columns}>{rows}</Table> : rows;
}

const styles = StyleSheet.create({ cards: { gap: space.md, paddingBottom: space.md } });
