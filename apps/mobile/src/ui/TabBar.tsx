import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import type { NavigationItem } from './navigation-item';
import { createRovingFocus } from './roving-focus';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { space } from './tokens';
import { useUnreadLabel } from './use-unread-label';

// The average width that a tab needs at the standard text size, in any of the languages.
const MIN_TAB_WIDTH = 64;
const MAX_LABEL_SCALE = 1.3;

export function TabBar({ items }: { items: readonly NavigationItem[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const maxFontScale = clamp(width / items.length / MIN_TAB_WIDTH, 1, MAX_LABEL_SCALE);
  const rovingFocus = createRovingFocus({
    selectedIndex: items.findIndex((item) => item.selected),
  });
  return (
    <View
      role="navigation"
      aria-label={t('ui.mainNavigation')}
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      <View {...rovingFocus.groupProps} role="tablist" style={styles.tabs}>
        {items.map((item, index) => (
          <Tab
            key={item.key}
            item={item}
            maxFontScale={maxFontScale}
            tabIndex={rovingFocus.getTabIndex(index)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  item: NavigationItem;
  maxFontScale: number;
  tabIndex: ViewProps['tabIndex'];
}

function Tab({ item, maxFontScale, tabIndex }: TabProps): ReactElement {
  const styles = useStyles();
  const { label, icon, badge, selected, onPress } = item;
  const color = selected ? 'accent' : 'secondary';
  return (
    <Tappable
      role="tab"
      aria-label={useUnreadLabel(label, badge)}
      aria-selected={selected}
      tabIndex={tabIndex}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={icon} size={22} color={color} />
      <Text
        variant="micro"
        weight={selected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
      <CountBadge count={badge} style={styles.badge} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.page },
  tabs: { flexDirection: 'row' },
  // Tabs start from their label's width, so that a long word takes room from a short one.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '18%',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: space.xxs,
    paddingVertical: space.sm,
    outlineOffset: -3,
  },
  badge: { position: 'absolute', top: space.xxs, left: '50%', marginLeft: space.xxs },
}));
