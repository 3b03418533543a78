import { distanceKm, writePosition, type Coordinates, type Place } from '@wayload/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner, useApiMutation } from '../../api';
import { useFormats } from '../../device/locale';
import { Button, Card, Row, Text } from '../../ui';

interface SuggestedPositionProps {
  place: Place;
  onTake: (position: Coordinates) => void;
}

export function SuggestedPosition({ place, onTake }: SuggestedPositionProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const dismissal = useApiMutation('dismissSuggestedPosition');
  const found = place.suggestedPosition;
  if (!found || dismissal.isSuccess) return null;

  return (
    <Card variant="filled" gap="sm">
      <Text weight="semibold">{t('places.suggestion.title')}</Text>
      <Text variant="small" color="secondary">
        {t('places.suggestion.message', {
          position: writePosition(found),
          distance: formats.km(distanceKm(place, found)),
        })}
      </Text>
      <FailureBanner error={dismissal.error} />
      <Row wrap>
        <Button
          size="small"
          variant="outline"
          label={t('places.suggestion.take')}
          onPress={() => onTake(found)}
        />
        <Button
          variant="link"
          label={t('places.suggestion.dismiss')}
          busy={dismissal.isPending}
          onPress={() => dismissal.mutate({ params: { id: place.id } })}
        />
      </Row>
    </Card>
  );
}
