import type { Concern } from '@wayload/core';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { useFormats } from '../../device/locale';
import { Text } from '../../ui';
import { dotted } from '../home/summary-words';
import { formatConcern, formatScheduleNote } from './row-labels';
import type { ListedRow } from './use-frozen-order';

/** Shows the concerns of `row` in at most two lines, with critical ones first and in red. */
export function AttentionNote({ row, now }: { row: ListedRow; now: string }): ReactElement {
  const { t } = useTranslation();
  const context = { viewer: useMember(), formats: useFormats(), now, t };
  const isCritical = ({ kind }: Concern): boolean =>
    kind === 'late' || kind === 'issue' || (kind === 'needs_driver' && row.status === 'in_transit');

  const hasCriticalConcern = row.concerns.some(isCritical);
  const [headline, ...otherLabels] = sortBy(row.concerns, [(concern) => !isCritical(concern)]).map(
    (concern) => formatConcern(concern, row, context),
  );
  const detail = otherLabels.length > 0 ? dotted(...otherLabels) : formatScheduleNote(row, context);
  const numberOfLines = headline && detail ? 1 : 2;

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
      {detail ? (
        <Text
          variant="caption"
          color={otherLabels.length > 0 ? 'warning' : 'secondary'}
          numberOfLines={numberOfLines}
        >
          {detail}
        </Text>
      ) : null}
    </>
  );
}
