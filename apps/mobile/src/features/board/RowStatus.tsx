import type { ReactNode } from 'react';
import { StatusBadge } from '../../ui';
import type { ListedRow } from './use-frozen-order';

export function RowStatus({ row }: { row: ListedRow }): ReactNode {
  return !row.isRemoved && <StatusBadge status={row.abandoned ? 'not_carried_out' : row.status} />;
}
