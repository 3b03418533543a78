import type { BoardRow } from '@wayload/core';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  Button,
  EmptyState,
  radius,
  space,
  Table,
  themedStyles,
  useFontScale,
  useIsDesk,
} from '../../ui';
import { BoardCard, useCardHeight } from './BoardCard';
import { BoardTableRow, TABLE_ROW_HEIGHT, useBoardColumns } from './BoardTableRow';
import type { RowActionProps } from './RowAction';
import type { BoardFilter } from './use-board-filter';
import { useFrozenOrder, type ListedRow } from './use-frozen-order';
import { useUnreadRows } from './use-unread-rows';

export interface Selection {
  id: string;
  source: 'list' | 'map';
}

export interface BoardListProps extends Pick<RowActionProps, 'onAcceptFailed'> {
  rows: BoardRow[];
  filter: BoardFilter;
  now: string;
  selection: Selection | null;
  onSelect: (id: string) => void;
}

/** A virtualised list. The fixed row height prevents layout shifts and enables `scrollToIndex`. */
export function BoardList(props: BoardListProps): ReactElement {
  const { rows, filter, now, selection, onSelect, onAcceptFailed } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesk = useIsDesk();
  const columns = useBoardColumns();
  const cardHeight = useCardHeight();
  const fontScale = useFontScale();
  const height = isDesk ? TABLE_ROW_HEIGHT * fontScale : cardHeight;
  const { listedRows, isOutOfOrder, sortRows, handlers } = useFrozenOrder(
    filter.filteredRows,
    rows,
  );
  const { unreadIds, onViewableItemsChanged } = useUnreadRows(listedRows);

  const listRef = useRef<FlatList<ListedRow>>(null);
  const scrollToRow = useEffectEvent((id: string) => {
    const index = listedRows.findIndex((row) => row.id === id);
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
  });
  useEffect(() => {
    if (selection?.source === 'map') scrollToRow(selection.id);
  }, [selection]);

  function renderRow({ item: row, index }: { item: ListedRow; index: number }): ReactElement {
    const rowProps = { row, index, now, hasUnread: unreadIds.includes(row.id), onAcceptFailed };
    return (
      <View style={{ height }}>
        {isDesk ? (
          <BoardTableRow {...rowProps} selected={row.id === selection?.id} onSelect={onSelect} />
        ) : (
          <BoardCard {...rowProps} />
        )}
      </View>
    );
  }

  const body = (
    <FlatList
      ref={listRef}
      data={listedRows}
      renderItem={renderRow}
      getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
      initialNumToRender={isDesk ? 12 : 5}
      maxToRenderPerBatch={isDesk ? 6 : 3}
      windowSize={5}
      onViewableItemsChanged={onViewableItemsChanged}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <EmptyState
          icon={filter.searchText ? 'search' : 'check-circle'}
          title={t(filter.searchText ? 'board.noMatches.title' : 'board.allClear')}
          message={filter.searchText && t('board.noMatches.hint')}
          action={
            <Button variant="outline" label={t('board.showAll')} onPress={filter.clearFilter} />
          }
        />
      }
      testID="board-list"
    />
  );

  return (
    <View {...handlers} style={styles.frame} testID="board-list-container">
      {isDesk ? <Table columns={columns}>{body}</Table> : body}
      {isOutOfOrder && (
        <View style={styles.floating}>
          <Button
            size="small"
            variant="outline"
            icon="refresh-cw"
            label={t('board.sortAgain')}
            onPress={sortRows}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1 },
  floating: {
    position: 'absolute',
    bottom: space.xl,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
}));
