import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';

export function MapUnavailable({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack grow align="center" justify="center" gap="sm" padding="lg">
      <Icon name="map" size={24} color="secondary" />
      <Text variant="small" color="secondary" align="center">
        {t('map.unavailable')}
      </Text>
      <Button label={t('common.retry')} variant="outline" size="small" onPress={onRetry} />
    </Stack>
  );
}
