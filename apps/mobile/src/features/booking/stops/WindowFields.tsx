import {
  HOUR_MS,
  instantOf,
  readPosition,
  timeZoneAt,
  wallClockOf,
  type TypedBooking,
} from '@wayload/core';
import { use, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../device/locale';
import { DateTimeField, Icon, Row, Stack, Text } from '../../../ui';
import { Warnings } from '../LiveBooking';

const USUAL_WINDOW_MS = 2 * HOUR_MS;

export function WindowFields({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<TypedBooking>();
  const from = useController({ control, name: `stops.${index}.windowFrom` });
  const until = useController({ control, name: `stops.${index}.windowTo` });
  const previousEnd = useWatch({ control, name: `stops.${Math.max(0, index - 1)}.windowTo` });
  const position = readPosition(
    useWatch({ control, name: `stops.${index}.position` }),
    useLanguage(),
  );
  const zone = 'value' in position && timeZoneAt(position.value).replaceAll('_', ' ');

  function proposeEnd(start: string): void {
    const opens = instantOf(start, 'UTC');
    if (until.field.value || 'flaw' in opens) return;
    until.field.onChange(wallClockOf(Date.parse(opens.value) + USUAL_WINDOW_MS, 'UTC'));
  }

  return (
    <Stack gap="sm">
      <Row gap="md" wrap>
        <DateTimeField
          grow
          ref={from.field.ref}
          label={t('booking.stop.from')}
          value={from.field.value}
          startAt={previousEnd}
          onChange={from.field.onChange}
          onBlur={() => proposeEnd(getValues(from.field.name))}
          error={from.fieldState.error?.message}
        />
        <DateTimeField
          grow
          ref={until.field.ref}
          label={t('booking.stop.until')}
          value={until.field.value}
          startAt={from.field.value}
          onChange={until.field.onChange}
          error={until.fieldState.error?.message}
          warning={use(Warnings)[until.field.name]}
        />
      </Row>
      <Row gap="xs">
        <Icon name="clock" size={14} color="secondary" />
        <Text variant="caption" color="secondary">
          {zone ? t('booking.stop.localTimeIn', { zone }) : t('booking.stop.localTime')}
        </Text>
      </Row>
    </Stack>
  );
}
