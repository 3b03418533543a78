import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { flex } from './flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, space, type Tone } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Stands in place of the dot. */
  icon?: IconName;
  testID?: string;
}

export function Badge({ label, tone = 'neutral', icon, testID }: BadgeProps): ReactElement {
  const { fill, text } = usePalette().tones[tone];
  return (
    <View style={styles.line}>
      <View testID={testID} style={[styles.pill, { backgroundColor: fill }]}>
        {icon ? (
          <Icon name={icon} size={12} color={tone} />
        ) : (
          <View style={[styles.dot, { backgroundColor: text }]} />
        )}
        <Text variant="badge" color={tone} style={flex.shrink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its words in a column too.
  line: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});
