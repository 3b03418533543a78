import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { useIsCompact } from './font-scale';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';
import { useAnnouncement } from './use-announcement';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hint?: string;
  error?: string;
  icon?: IconName;
  disabled?: boolean;
  ref?: Ref<View>;
  testID?: string;
}

/** A row for a list group. The whole of it is the switch, so a thumb cannot miss. */
export function SwitchRow({
  label,
  value,
  onChange,
  hint,
  error,
  icon,
  ...tappable
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const note = error || hint;
  useAnnouncement(error);
  return (
    <Tappable
      {...tappable}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && !isCompact && <Icon name={icon} />}
      <Stack gap="xxs" grow>
        <Text weight="medium">{label}</Text>
        {note ? (
          <Text variant="caption" color={error ? 'danger' : 'secondary'}>
            {note}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -3,
  },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: palette.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: palette.onAccent },
}));
