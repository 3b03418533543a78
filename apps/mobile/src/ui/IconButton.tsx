import type { ReactElement } from 'react';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { themedStyles } from './theme';
import { radius, TOUCH_TARGET } from './tokens';
import { useUnreadLabel } from './use-unread-label';

const ICON_COLORS = {
  soft: 'primary',
  plain: 'secondary',
  raised: 'primary',
  primary: 'onAccent',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  badge?: number;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'soft',
  badge,
  ...tappable
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      {...tappable}
      aria-label={useUnreadLabel(label, badge)}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
      <CountBadge count={badge} style={styles.badge} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  soft: { backgroundColor: palette.fill },
  plain: { backgroundColor: 'transparent' },
  raised: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  primary: { backgroundColor: palette.accent },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
