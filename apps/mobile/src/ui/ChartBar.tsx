import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFontScale } from './font-scale';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles, useColor, type ColorRole } from './theme';
import { radius, space, TOUCH_TARGET } from './tokens';

const MIN_WIDTH = 144;

interface ChartBarProps {
  label: string;
  figure: string;
  /** How much of the track is filled, from 0 to 1. */
  share: number;
  note?: string;
  color?: ColorRole;
  grow?: boolean;
  onPress: () => void;
  'aria-label'?: string;
}

/** One bar of a ranking. Its words say all that its length and colour do. */
export function ChartBar({
  label,
  figure,
  share,
  note,
  color = 'primary',
  grow,
  ...button
}: ChartBarProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_WIDTH * useFontScale();
  const backgroundColor = useColor(color);
  return (
    <Tappable {...button} style={[styles.target, grow && { flexGrow: 1, flexBasis }]}>
      <View style={styles.words}>
        <Text variant="small" grow>
          {label}
        </Text>
        <Text variant="small" weight="semibold" color={color}>
          {figure}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor }]} />
      </View>
      {note ? (
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      ) : null}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.sm,
  },
  words: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  track: { borderRadius: radius.pill, backgroundColor: palette.tones.neutral.fill },
  bar: { height: 6, borderRadius: radius.pill },
}));
