import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { flex } from './flex';
import { useIsCompact } from './font-scale';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, space, TOUCH_TARGET, type Tone } from './tokens';
import { useAnnouncement } from './use-announcement';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  testID,
}: BannerProps): ReactElement {
  const { fill } = usePalette().tones[tone];
  const isCompact = useIsCompact();
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      testID={testID}
      style={[styles.banner, !isCompact && styles.row, { backgroundColor: fill }]}
    >
      {!isCompact && <Icon name={icon ?? TONE_ICONS[tone] ?? 'info'} size={18} color={tone} />}
      <View style={[styles.text, !isCompact && flex.grow]}>
        {title ? (
          <Text variant="small" weight="bold" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" weight={title ? 'regular' : 'medium'} color={tone}>
          {message}
        </Text>
      </View>
      {action && (
        <Tappable
          onPress={action.onPress}
          style={[styles.action, isCompact ? styles.actionBelow : styles.actionBeside]}
        >
          <Text
            variant="small"
            weight="bold"
            color={tone}
            align={isCompact ? 'left' : 'right'}
            style={styles.underlined}
          >
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, borderRadius: radius.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { paddingVertical: space.md },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  actionBeside: { maxWidth: '40%' },
  actionBelow: { marginTop: -space.md, marginBottom: space.xs, paddingHorizontal: space.none },
  underlined: { textDecorationLine: 'underline' },
});
