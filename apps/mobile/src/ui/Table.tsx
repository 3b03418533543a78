import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { flex } from './flex';
import type { TableColumn } from './TableCell';
import { TableHeader } from './TableHeader';

interface TableProps {
  columns: readonly TableColumn[];
  /** Table rows, or a FlatList of them, which scrolls beneath the header. */
  children: ReactNode;
}

export function Table({ columns, children }: TableProps): ReactElement {
  return (
    <Card padding="none" gap="none" style={flex.shrink}>
      <TableHeader columns={columns} />
      {children}
    </Card>
  );
}
