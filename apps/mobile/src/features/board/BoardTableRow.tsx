import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { TableRow, Text, useEffectiveWidth, useIsWide, type TableColumn } from '../../ui';
import { AttentionNote } from './AttentionNote';
import { RouteLine } from './RouteLine';
import { formatCaption } from './row-labels';
import { RowAction, type RowActionProps } from './RowAction';
import { RowStatus } from './RowStatus';

export const TABLE_ROW_HEIGHT = 61;

/** In narrower windows, the route and the concerns need the status column's width. */
const MIN_WIDTH_WITH_STATUS = 1020;

const COLUMNS = [
  { key: 'shipment', flex: 4 },
  { key: 'status', width: 132 },
  { key: 'attention', flex: 4 },
  { key: 'action', width: 148, align: 'end', interactive: true },
] as const;

export function useBoardColumns(): TableColumn<(typeof COLUMNS)[number]['key']>[] {
  const { t } = useTranslation();
  const hasStatus = useEffectiveWidth() >= MIN_WIDTH_WITH_STATUS;
  return COLUMNS.filter(({ key }) => hasStatus || key !== 'status').map((column) => ({
    ...column,
    label: column.key === 'action' ? '' : t(`board.column.${column.key}`),
  }));
}

interface BoardTableRowProps extends RowActionProps {
  now: string;
  selected: boolean;
  onSelect: (id: string) => void;
}

/** While the map is visible, the first press selects the shipment and the second opens it. */
export const BoardTableRow = memo(function BoardTableRow({
  now,
  selected,
  onSelect,
  ...actionProps
}: BoardTableRowProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formats = useFormats();
  const isBesideMap = useIsWide();
  const { row, hasUnread } = actionProps;

  return (
    <TableRow
      columns={useBoardColumns()}
      selected={selected}
      onPress={() =>
        isBesideMap && !selected ? onSelect(row.id) : navigate('Shipment', { id: row.id })
      }
      testID={`board-row-${row.id}`}
      cells={{
        shipment: (
          <>
            <RouteLine entry={row} variant="small" />
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {formatCaption(row, t, formats)}
            </Text>
          </>
        ),
        status: <RowStatus row={row} />,
        attention: <AttentionNote row={row} now={now} hasUnread={hasUnread} />,
        action: <RowAction {...actionProps} />,
      }}
    />
  );
}, isEqual);
