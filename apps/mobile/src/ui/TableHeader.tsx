import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TableCell, type TableColumn } from './TableCell';
import { Text } from './Text';
import { themedStyles } from './theme';
import { space, TOUCH_TARGET } from './tokens';

export function TableHeader({ columns }: { columns: readonly TableColumn[] }): ReactElement {
  return (
    <View style={useStyles().header}>
      {columns.map((column) => (
        <TableCell key={column.key} column={column}>
          <Text variant="overline" color="secondary" numberOfLines={1}>
            {column.label}
          </Text>
        </TableCell>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  header: {
    flexDirection: 'row',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    // Its line lies on the first row's, and stays when the rows scroll.
    marginBottom: -1,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
