import type { Period } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { FailureBanner, Loaded, useApiList } from '../../api';
import { Divider, EmptyState, Sheet, space, Spinner } from '../../ui';
import { CountedShipmentRow } from './CountedShipmentRow';
import type { OpenedFigure } from './opened-figure';

interface CountedShipmentsProps {
  opened: OpenedFigure;
  period: Period;
  onClose: () => void;
}

/** The shipments behind a figure, each with its part in it. */
export function CountedShipments({
  opened: { figure, key, title, summary },
  period,
  onClose,
}: CountedShipmentsProps): ReactElement {
  const { t } = useTranslation();
  const list = useApiList(
    'listCountedShipments',
    { input: { ...period, figure, key } },
    { meta: { offline: 'never' } },
  );

  function loadMore(): void {
    if (list.hasNextPage && !list.isFetching) void list.fetchNextPage();
  }

  return (
    <Sheet
      visible
      title={title}
      subtitle={summary}
      width="regular"
      scroll={false}
      onClose={onClose}
    >
      <Loaded query={list}>
        {(shipments) => (
          <>
            <FlatList
              data={shipments}
              renderItem={({ item }) => <CountedShipmentRow shipment={item} figure={figure} />}
              ItemSeparatorComponent={Divider}
              ListEmptyComponent={<EmptyState icon="inbox" title={t('reports.noShipments')} />}
              ListFooterComponent={list.hasNextPage && !list.isError ? <Spinner /> : null}
              onEndReached={loadMore}
              style={styles.list}
            />
            <FailureBanner error={list.error} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -space.lg } });
