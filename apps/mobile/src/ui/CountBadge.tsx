import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

const MOST_SHOWN = 99;

interface CountBadgeProps {
  count?: number;
  style?: StyleProp<ViewStyle>;
}

/** The red count of what is unread. Nothing at zero. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="micro" color="onAccent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
}));
