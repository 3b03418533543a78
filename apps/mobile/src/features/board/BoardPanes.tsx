import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../ui';
import { BoardList, type BoardListProps, type Selection } from './BoardList';
import { BoardMap } from './BoardMap';

interface BoardPanesProps extends Omit<BoardListProps, 'selection' | 'onSelect'> {
  visiblePanes: 'list' | 'map' | 'both';
}

/** The list and the map, which share one selected shipment. */
export function BoardPanes({ visiblePanes, ...listProps }: BoardPanesProps): ReactElement {
  const { rows, filter, now } = listProps;
  const [selection, setSelection] = useState<Selection | null>(null);
  const selectRow = useCallback((id: string) => setSelection({ id, source: 'list' }), []);

  function selectTruck(id: string): void {
    if (!filter.filteredRows.some((row) => row.id === id)) filter.clearFilter();
    setSelection({ id, source: 'map' });
  }

  return (
    <View style={styles.panes}>
      {visiblePanes !== 'map' && (
        <View style={styles.list}>
          <BoardList key={filter.key} {...listProps} selection={selection} onSelect={selectRow} />
        </View>
      )}
      {visiblePanes !== 'list' && (
        <View style={styles.map}>
          <BoardMap
            rows={rows}
            now={now}
            selectedId={selection?.id}
            onTruckPress={selectTruck}
            onDeselect={() => setSelection(null)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.lg },
  list: { flexGrow: 1, flexShrink: 1, flexBasis: 680 },
  map: { flexGrow: 1, flexShrink: 1, flexBasis: 296 },
});
