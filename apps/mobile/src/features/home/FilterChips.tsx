import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { Chip, Row } from '../../ui';
import type { ListFilter } from './use-list-filter';
import { usePartnerChoices } from './use-partner-choices';

interface FilterChipsProps {
  filter: ListFilter;
}

/** The filters in force. Pressing one lifts it. */
export function FilterChips({ filter }: FilterChipsProps): ReactNode {
  const { from, to, partnerId } = filter.criteria;
  if (!from && !to && !partnerId) return null;
  return (
    <Row wrap>
      {from || to ? <DaysChip filter={filter} /> : null}
      {partnerId ? <PartnerChip filter={filter} /> : null}
    </Row>
  );
}

function DaysChip({ filter: { criteria, narrow } }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const [from, to] = [criteria.from, criteria.to].map((day) => (day ? formats.day(day, now) : '…'));
  return (
    <Chip
      icon="calendar"
      trailingIcon="x"
      label={t('home.when.pickup', { time: from === to ? from : `${from} – ${to}` })}
      selected
      onPress={() => narrow({ from: undefined, to: undefined })}
    />
  );
}

function PartnerChip({ filter: { criteria, narrow } }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const partner = usePartnerChoices().find(({ value }) => value === criteria.partnerId);
  return (
    <Chip
      icon="briefcase"
      trailingIcon="x"
      label={partner?.label ?? t('home.column.partner')}
      selected
      onPress={() => narrow({ partnerId: undefined })}
    />
  );
}
