import { totalWeightKg, type PreviewLoad } from '@wayload/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Card, Text } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { CardHeading } from '../home/CardHeading';
import { routeInWords, rowsInWords, windowInWords } from './load-words';
import { LoadBadge } from './LoadBadge';
import { Remarks } from './Remarks';

export interface LoadItemProps {
  load: PreviewLoad;
  now: string;
  onOpen: (load: PreviewLoad) => void;
}

export const LoadCard = memo(function LoadCard({ load, now, onOpen }: LoadItemProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const booking = load.ready?.booking;

  return (
    <Card gap="xs" onPress={booking && (() => onOpen(load))}>
      <CardHeading badge={<LoadBadge load={load} />}>
        <Text variant="subtitle" numberOfLines={3}>
          {routeInWords(load, t)}
        </Text>
      </CardHeading>
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {joinDetails(rowsInWords(load, t), load.bookedAs?.ref, load.customerRef)}
      </Text>
      {booking && (
        <Text variant="small">
          {joinDetails(
            windowInWords(booking.stops[0], formats, now),
            formats.kg(totalWeightKg(booking.cargo)),
          )}
        </Text>
      )}
      <Remarks load={load} />
    </Card>
  );
});
