import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text } from 'react-native';
import { themedStyles } from '../theme';
import { space, typeScale } from '../tokens';

export function MapUnavailable({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable role="button" onPress={onRetry} style={styles.panel}>
      <Text style={styles.message}>{t('map.unavailable')}</Text>
      <Text style={styles.retry}>{t('common.retry')}</Text>
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  message: { ...typeScale.small, color: palette.textSecondary, textAlign: 'center' },
  retry: { ...typeScale.label, color: palette.accentText },
}));
