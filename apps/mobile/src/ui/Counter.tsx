import type { ReactElement } from 'react';
import { View } from 'react-native';
import { flex } from './flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space, type Tone } from './tokens';

interface CounterProps {
  label: string;
  value: number | string;
  icon: IconName;
  tone?: Tone;
  selected?: boolean;
  onPress?: () => void;
  testID?: string;
}

/** A figure on a tile. Counters share a row, which may wrap or scroll. */
export function Counter({
  label,
  value,
  icon,
  tone,
  selected,
  onPress,
  testID,
}: CounterProps): ReactElement {
  const styles = useStyles();
  const look = [styles.tile, selected && styles.selected];
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={flex.shrink}>
        <Text variant="title">{value}</Text>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </View>
    </>
  );
  return onPress ? (
    <Tappable
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      testID={testID}
      style={look}
    >
      {content}
    </Tappable>
  ) : (
    <View testID={testID} style={look}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 72,
    padding: space.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
  selected: { padding: space.md - 1, borderWidth: 2, borderColor: palette.text },
}));
