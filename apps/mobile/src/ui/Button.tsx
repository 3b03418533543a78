import { use, type ReactElement, type Ref } from 'react';
import type { View } from 'react-native';
import { ButtonWidth } from './ButtonRow';
import { flex } from './flex';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space, TOUCH_TARGET } from './tokens';

const LABEL_COLORS = {
  primary: 'onAccent',
  outline: 'primary',
  soft: 'primary',
  danger: 'danger',
  link: 'accent',
  dashed: 'primary',
} as const;

const SIZES = {
  small: { text: 'small', icon: 16 },
  regular: { text: 'subtitle', icon: 18 },
  large: { text: 'title', icon: 24 },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
  grow?: boolean;
  'aria-label'?: string;
  testID?: string;
  ref?: Ref<View>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy,
  grow,
  ...tappable
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const scale = SIZES[variant === 'link' ? 'small' : size];
  return (
    <Tappable
      aria-label={label}
      {...tappable}
      aria-busy={busy}
      onPress={() => {
        if (!busy) onPress();
      }}
      style={[styles.button, styles[size], styles[variant], use(ButtonWidth), grow && flex.grow]}
    >
      {busy && <Spinner size="small" color={color} />}
      {icon && !busy && <Icon name={icon} size={scale.icon} color={color} />}
      <Text variant={scale.text} weight="semibold" color={color} align="center" style={flex.shrink}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    outlineOffset: 2,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: space.lg, gap: 6 },
  regular: { minHeight: 48, paddingHorizontal: 18 },
  large: { minHeight: 68, paddingHorizontal: space.lg },
  primary: { backgroundColor: palette.accent },
  outline: { borderWidth: 2, borderColor: palette.text },
  soft: { backgroundColor: palette.fill },
  danger: { backgroundColor: palette.tones.danger.fill },
  link: { minHeight: TOUCH_TARGET, paddingHorizontal: space.sm, gap: 6, borderRadius: radius.md },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.textSecondary },
}));
