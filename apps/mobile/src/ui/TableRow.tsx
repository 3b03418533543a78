import { partition } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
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
  const [isHovered, setIsHovered] = useState(false);
  const [interactive, plain] = partition(columns, (column) => column.interactive === true);
  const hasButtons = interactive.length > 0;
  const cellsStyle = [styles.cells, !hasButtons && styles.last];

  function renderCell(column: TableColumn<Key>): ReactElement {
    const content: ReactNode = cells[column.key];
    const isText = typeof content === 'string' || typeof content === 'number';
    return (
      <TableCell key={column.key} column={column}>
        {isText ? (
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
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={[
        styles.row,
        hasButtons && styles.last,
        selected && styles.selected,
        onPress && isHovered && styles.hovered,
      ]}
    >
      {onPress ? (
        <Tappable aria-current={selected} tintOnHover={false} onPress={onPress} style={cellsStyle}>
          {plain.map(renderCell)}
        </Tappable>
      ) : (
        <View style={cellsStyle}>{plain.map(renderCell)}</View>
      )}
      {interactive.map(renderCell)}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', minHeight: 60, borderTopWidth: 1, borderColor: palette.border },
  selected: { backgroundColor: palette.fill },
  hovered: { boxShadow: `inset 0 0 0 999px ${palette.hover}` },
  cells: { flex: 1, flexDirection: 'row', paddingLeft: space.sm, outlineOffset: -3 },
  last: { paddingRight: space.sm },
}));
