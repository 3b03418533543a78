import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColor, type ColorRole } from './theme';
import { space } from './tokens';

interface SpinnerProps {
  /** A large one stands in the middle of the free room; a small one sits in a line. */
  size?: 'small' | 'large';
  color?: ColorRole;
}

export function Spinner({ size = 'large', color = 'accent' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size={size}
      color={useColor(color)}
      style={size === 'large' && styles.centred}
    />
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, padding: space.xxl } });
