import type { Concern } from '@wayload/core';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { useFormats } from '../../device/locale';
import { Text } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { UnreadNote } from '../messages/UnreadNote';
import { formatConcern, formatScheduleNote } from './row-labels';
import type { ListedRow } from './use-frozen-order';

interface AttentionNoteProps {
  row: ListedRow;
  now: string;
  /** If true, the second line shows the unread count. */
  hasUnread: boolean;
}

/** Shows the concerns of `row` in at most two lines, with critical ones first and in red. */
export function AttentionNote({ row, now, hasUnread }: AttentionNoteProps): ReactElement {
  const { t } = useTranslation();
  const context = { viewer: useMember(), formats: useFormats(), now, t };
  const isCritical = ({ kind }: Concern): boolean =>
    kind === 'late' || kind === 'issue' || (kind === 'needs_driver' && row.status === 'in_transit');

  const hasCriticalConcern = row.concerns.some(isCritical);
  const labels = sortBy(row.concerns, [(concern) => !isCritical(concern)]).map((concern) =>
    formatConcern(concern, row, context),
  );
  const headline = hasUnread ? joinDetails(...labels) : labels[0];
  const hasSeveralConcerns = labels.length > 1;
  const detail = hasSeveralConcerns
    ? joinDetails(...labels.slice(1))
    : formatScheduleNote(row, context);
  const canShowDetail = !headline || !hasUnread;
  const numberOfLines = hasUnread || (headline && detail) ? 1 : 2;

  return (
    <>
      {headline ? (
        <Text
          variant="small"
          weight={hasCriticalConcern ? 'semibold' : 'regular'}
          color={hasCriticalConcern ? 'danger' : 'primary'}
          numberOfLines={numberOfLines}
        >
          {headline}
        </Text>
      ) : null}
      {detail && canShowDetail ? (
        <Text
          variant="caption"
          color={hasSeveralConcerns ? 'warning' : 'secondary'}
          numberOfLines={numberOfLines}
        >
          {detail}
        </Text>
      ) : null}
      {hasUnread && <UnreadNote shipmentId={row.id} />}
    </>
  );
}
