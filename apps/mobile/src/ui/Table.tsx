import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import type { TableColumn } from './TableCell';
import { TableHeader } from './TableHeader';
import { space } from './tokens';

interface TableProps {
  columns: readonly TableColumn[];
  /** Table rows, or a FlatList of them, which scrolls beneath the header. */
  children: ReactNode;
}

export function Table({ columns, children }: TableProps): ReactElement {
  return (
    <Card padding="none" gap="none" style={styles.table}>
      <TableHeader columns={columns} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ table: { flexShrink: 1, marginBottom: space.lg } });
