import type { ReactElement } from 'react';
import { View } from 'react-native';
import { flex } from './flex';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space, TOUCH_TARGET } from './tokens';

interface ChipProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  selected?: boolean;
  onPress?: () => void;
  testID?: string;
}

/** A party, a filter or a ready phrase. */
export function Chip({
  label,
  icon,
  trailingIcon,
  selected,
  onPress,
  testID,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'inverse' : 'primary';
  const look = [styles.chip, selected && styles.selected];
  const content = (
    <>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="small" weight="medium" color={color} numberOfLines={1} style={flex.shrink}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </>
  );
  return onPress ? (
    <Tappable
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      testID={testID}
      style={[look, styles.tappable]}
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
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.fill,
  },
  tappable: { minHeight: TOUCH_TARGET, paddingHorizontal: space.lg },
  selected: { backgroundColor: palette.text },
}));
