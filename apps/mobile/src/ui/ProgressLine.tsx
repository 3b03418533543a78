import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from './theme';
import { radius } from './tokens';

interface ProgressLineProps {
  /** From 0 to 1. */
  value: number;
  label: string;
}

export function ProgressLine({ value, label }: ProgressLineProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(clamp(value, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { borderRadius: radius.pill, backgroundColor: palette.fill },
  done: { height: 4, borderRadius: radius.pill, backgroundColor: palette.accent },
}));
