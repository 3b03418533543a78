import type { ReactElement } from 'react';
import { CountBadge } from './CountBadge';
import { useFontScale } from './font-scale';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';
import { useUnreadLabel } from './use-unread-label';

const MIN_WIDTH = 136;

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  badge?: number;
  disabled?: boolean;
  testID?: string;
}

/** A grey tile large enough for a gloved hand. Tiles share their row evenly. */
export function ActionTile({ icon, label, badge, ...tappable }: ActionTileProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_WIDTH * useFontScale();
  return (
    <Tappable
      {...tappable}
      aria-label={useUnreadLabel(label, badge)}
      style={[styles.tile, { flexBasis }]}
    >
      <Icon name={icon} size={26} />
      <Text variant="subtitle" align="center" style={styles.label}>
        {label}
      </Text>
      <CountBadge count={badge} style={styles.badge} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    minHeight: 88,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    paddingVertical: space.lg,
    borderRadius: radius.lg,
    backgroundColor: palette.fill,
  },
  label: { alignSelf: 'stretch' },
  badge: { position: 'absolute', top: space.sm, right: space.sm },
}));
