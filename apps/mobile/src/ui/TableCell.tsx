import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './tokens';

export interface TableColumn<Key extends string = string> {
  key: Key;
  label: string;
  /** A fixed width. Columns without one share the rest by `flex`. */
  width?: number;
  flex?: number;
  align?: 'start' | 'end';
  /** Holds buttons of its own. Such a column comes last and has a `width`. */
  interactive?: boolean;
}

interface TableCellProps {
  column: TableColumn;
  children: ReactNode;
}

export function TableCell({
  column: { width, flex = 1, align },
  children,
}: TableCellProps): ReactElement {
  return (
    <View style={[styles.cell, width ? { width } : { flex }, align === 'end' && styles.end]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', paddingHorizontal: space.sm, paddingVertical: space.sm },
  end: { alignItems: 'flex-end' },
});
