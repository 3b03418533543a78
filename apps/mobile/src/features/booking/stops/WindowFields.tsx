import { adjustWindowEnd, readPosition, type TypedBooking } from '@wayload/core';
import { timeZoneAt } from '@wayload/core/booking';
import { use, useRef, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../device/locale';
import { DateTimeField, Icon, Row, Stack, Text } from '../../../ui';
import { Warnings } from '../LiveBooking';
import { WizardContext } from '../use-wizard';

export function WindowFields({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const { advance } = use(WizardContext);
  const { control, getValues } = useFormContext<TypedBooking>();
  const from = useController({ control, name: `stops.${index}.windowFrom` });
  const until = useController({ control, name: `stops.${index}.windowTo` });
  const previousEnd = useWatch({ control, name: `stops.${Math.max(0, index - 1)}.windowTo` });
  const position = readPosition(
    useWatch({ control, name: `stops.${index}.position` }),
    useLanguage(),
  );
  const zone = 'value' in position && formatTimeZone(timeZoneAt(position.value));

  const committedStart = useRef(from.field.value);

  /** Not called on change, since a browser reports each partly typed date. */
  function commitStart(): void {
    const stop = getValues(`stops.${index}`);
    const windowTo = adjustWindowEnd(stop, committedStart.current);
    if (stop.windowFrom) committedStart.current = stop.windowFrom;
    if (windowTo !== stop.windowTo) until.field.onChange(windowTo);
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
          onBlur={commitStart}
          onSubmitEditing={() => {
            commitStart();
            advance();
          }}
          error={from.fieldState.error?.message}
        />
        <DateTimeField
          grow
          ref={until.field.ref}
          label={t('booking.stop.until')}
          value={until.field.value}
          startAt={from.field.value}
          onChange={until.field.onChange}
          onSubmitEditing={advance}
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

/** Returns the city of an IANA `timeZone`: "Isle of Man" for "Europe/Isle_of_Man". */
function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
