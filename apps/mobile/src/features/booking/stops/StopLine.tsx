import type { TypedStop } from '@wayload/core';
import { scheduleOf } from '@wayload/core/booking';
import { compact, isEqual } from 'es-toolkit';
import { memo, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats, useLanguage } from '../../../device/locale';
import { useNow } from '../../../device/use-now';
import { Row, Stack, StopMarker, Text } from '../../../ui';
import { joinDetails } from '../../../ui/join-details';
import { Warnings } from '../LiveBooking';

interface StopLineProps {
  stop: TypedStop;
  index: number;
}

/** Memoised by value, since the live summary gets a new copy of every stop with each keystroke. */
export const StopLine = memo(function StopLine({ stop, index }: StopLineProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const warnings = use(Warnings);
  const stopWarnings = compact(
    ['address', 'position', 'windowTo'].map((field) => warnings[`stops.${index}.${field}`]),
  );
  const schedule = scheduleOf(stop, useLanguage());
  const [title, ...details] = compact([
    stop.siteName,
    stop.address,
    schedule && formats.window(schedule, now),
    joinDetails(stop.contactName, stop.contactPhone, stop.gateRef),
  ]);

  return (
    <Row gap="md" align="start" grow>
      <StopMarker kind={stop.kind} number={index + 1} />
      <Stack gap="xxs" grow>
        <Text variant="overline" color="secondary">
          {t(`common.stopKind.${stop.kind}`)}
        </Text>
        <Text weight={title ? 'semibold' : 'regular'} color={title ? 'primary' : 'secondary'}>
          {title ?? t('booking.notYet')}
        </Text>
        {details.map((detail, line) => (
          <Text key={line} variant="caption" color="secondary">
            {detail}
          </Text>
        ))}
        {stopWarnings.map((warning) => (
          <Text key={warning} variant="caption" weight="medium" color="warning">
            {warning}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}, isEqual);
