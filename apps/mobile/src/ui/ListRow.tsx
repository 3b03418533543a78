import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from './font-scale';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space } from './tokens';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** An avatar, tile or marker, in place of the icon. */
  leading?: ReactNode;
  value?: string;
  /** Something to look at, in place of the chevron. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the row's. */
  actions?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
  id?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  actions,
  onPress,
  destructive,
  disabled,
  id,
  testID,
}: ListRowProps): ReactElement {
  const isCompact = useIsCompact();
  const color = destructive ? 'danger' : 'primary';
  const content = (
    <>
      {!isCompact && (icon ? <Icon name={icon} color={color} /> : leading)}
      <Stack gap="xxs" grow>
        <Text weight="medium" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {value ? (
        <Text variant="small" color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ??
        (onPress && !actions && <Icon name="chevron-right" size={18} color="secondary" />)}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable
          onPress={onPress}
          disabled={disabled}
          id={id}
          testID={testID}
          style={styles.content}
        >
          {content}
        </Tappable>
      ) : (
        <View id={id} testID={testID} style={styles.content}>
          {content}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -3,
  },
  value: { maxWidth: '45%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.sm },
});
