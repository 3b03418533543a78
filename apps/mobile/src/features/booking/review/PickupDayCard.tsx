import {
  addDays,
  dayField,
  firstDayOf,
  localDayOf,
  movedToDay,
  type TypedBooking,
} from '@wayload/core';
import { range, upperFirst } from 'es-toolkit';
import { use, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ReaderTimeZone, useFormats } from '../../../device/locale';
import { useNow } from '../../../device/use-now';
import { Card, Chip, DateField, Row } from '../../../ui';

const DAYS_OFFERED = 5;

/** Gives a repeated booking its new dates in one step. */
export function PickupDayCard(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const today = localDayOf(now, use(ReaderTimeZone));
  const { getValues, setValue } = useFormContext<TypedBooking>();
  const pickupDay = (): string => firstDayOf(getValues('stops'));
  const [shown, setShown] = useState(pickupDay);

  function moveTo(day: string): void {
    setShown(day);
    // A browser reports each digit of a year as it is typed.
    if (dayField.safeParse(day).success) setValue('stops', movedToDay(getValues('stops'), day));
  }

  return (
    <Card selected aria-label={t('booking.again.dates')}>
      <DateField
        label={t('booking.again.pickupDay')}
        hint={t('booking.again.hint')}
        value={shown}
        onChange={moveTo}
        onBlur={() => setShown(pickupDay())}
      />
      <Row wrap>
        {range(DAYS_OFFERED)
          .map((ahead) => addDays(today, ahead))
          .map((day) => (
            <Chip
              key={day}
              label={upperFirst(formats.day(day, now))}
              selected={day === shown}
              onPress={() => moveTo(day)}
            />
          ))}
      </Row>
    </Card>
  );
}
