import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from './BrandMark';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { themedStyles } from './theme';
import { space } from './tokens';

export function Splash(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="main" style={styles.splash}>
      <BrandMark size={96} inverted />
      <Text variant="title" color="onAccent" heading={1} style={styles.wordmark}>
        {t('common.appName')}
      </Text>
      <Spinner size="small" color="onAccent" />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    backgroundColor: palette.accent,
  },
  // The splash shows while Inter loads.
  wordmark: {
    fontFamily: 'System',
    fontWeight: '700',
    letterSpacing: 4,
    textTransform: 'uppercase',
  },
}));
