import { addDays, dayField, localDayOf } from '@wayload/core';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReaderTimeZone } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { Chip, DateField, Row, SelectField } from '../../ui';
import type { ListFilter, PickupDays } from './use-list-filter';
import { usePartnerChoices } from './use-partner-choices';

/** In days from today. */
const PERIODS = [
  { name: 'today', first: 0, last: 0 },
  { name: 'tomorrow', first: 1, last: 1 },
  { name: 'nextWeek', first: 0, last: 6 },
  { name: 'lastMonth', first: -29, last: 0 },
] as const;

export function FilterFields({
  filter: { criteria, narrow },
}: {
  filter: ListFilter;
}): ReactElement {
  const { t } = useTranslation();
  const today = localDayOf(useNow(), use(ReaderTimeZone));
  const partners = usePartnerChoices();
  const { from, to, partnerId } = criteria;
  const [typed, setTyped] = useState<PickupDays>({ from, to });

  function enter(days: PickupDays): void {
    setTyped(days);
    // A year passes through 0002 and 0020 while it is typed.
    narrow({ from: dayField.safeParse(days.from).data, to: dayField.safeParse(days.to).data });
  }

  return (
    <>
      <SelectField
        label={t('home.column.partner')}
        options={[{ value: '', label: t('home.filter.anyPartner') }, ...partners]}
        value={partnerId ?? ''}
        onChange={(id) => narrow({ partnerId: id || undefined })}
      />
      <Row wrap align="start">
        <DateField
          grow
          label={t('home.filter.from')}
          value={typed.from ?? ''}
          onChange={(day) => enter({ ...typed, from: day })}
        />
        <DateField
          grow
          label={t('home.filter.to')}
          value={typed.to ?? ''}
          startAt={from}
          onChange={(day) => enter({ ...typed, to: day })}
          error={from && to && to < from ? t('home.filter.backwards') : undefined}
        />
      </Row>
      <Row wrap>
        {PERIODS.map(({ name, first, last }) => {
          const days = { from: addDays(today, first), to: addDays(today, last) };
          const selected = days.from === from && days.to === to;
          return (
            <Chip
              key={name}
              label={t(`home.period.${name}`)}
              selected={selected}
              onPress={() => enter(selected ? {} : days)}
            />
          );
        })}
      </Row>
    </>
  );
}
