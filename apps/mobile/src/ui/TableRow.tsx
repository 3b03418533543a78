import { partition } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TableCell, type TableColumn } from './TableCell';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { space } from './tokens';

interface TableRowProps<Key extends string> {
  columns: readonly TableColumn<Key>[];
  /** Plain words and figures get the table's own type. */
  cells: Record<Key, ReactNode>;
  onPress?: () => void;
  selected?: boolean;
  testID?: string;
}

export function TableRow<Key extends string>({
  columns,
  cells,
  onPress,
  selected,
  testID,
}: TableRowProps<Key>): ReactElement {
  const styles = useStyles();
  const [interactive, plain] = partition(columns, (column) => column.interactive === true);
  const hasButtons = interactive.length > 0;
  const look = [styles.cells, !hasButtons && styles.last];

  function cellOf(column: TableColumn<Key>): ReactElement {
    const content: ReactNode = cells[column.key];
    const isWords = typeof content === 'string' || typeof content === 'number';
    return (
      <TableCell key={column.key} column={column}>
        {isWords ? (
          <Text variant="small" numberOfLines={2}>
            {content}
          </Text>
        ) : (
          content
        )}
      </TableCell>
    );
  }

  return (
    <View
      testID={testID}
      style={[styles.row, hasButtons && styles.last, selected && styles.selected]}
    >
      {onPress ? (
        <Tappable aria-current={selected} onPress={onPress} style={look}>
          {plain.map(cellOf)}
        </Tappable>
      ) : (
        <View style={look}>{plain.map(cellOf)}</View>
      )}
      {interactive.map(cellOf)}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', minHeight: 60, borderTopWidth: 1, borderColor: palette.border },
  selected: { backgroundColor: palette.fill },
  cells: { flex: 1, flexDirection: 'row', paddingLeft: space.sm, outlineOffset: -3 },
  last: { paddingRight: space.sm },
}));
