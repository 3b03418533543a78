import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from './BrandMark';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import type { NavigationItem } from './navigation-item';
import { createRovingFocus } from './roving-focus';
import { Row } from './Row';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { FixedPalette } from './theme';
import { palettes, radius, space, TOUCH_TARGET, widths } from './tokens';
import { useUnreadLabel } from './use-unread-label';

interface SidebarProps {
  workspaceName: string;
  /** The last one, the person's own settings, stands at the foot. */
  items: readonly NavigationItem[];
}

export function Sidebar({ workspaceName, items }: SidebarProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom, left } = useSafeAreaInsets();
  const rovingFocus = createRovingFocus({
    selectedIndex: items.findIndex((item) => item.selected),
  });
  const entries = items.map((item, index) => (
    <Entry key={item.key} item={item} tabIndex={rovingFocus.getTabIndex(index)} />
  ));
  const safeArea = {
    width: widths.sidebar + left,
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <FixedPalette value={palettes.night}>
      <View
        role="navigation"
        aria-label={t('ui.mainNavigation')}
        style={[styles.sidebar, safeArea]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Row gap="md" padding="sm">
            <BrandMark size={36} />
            <Stack gap="none" grow>
              <Text variant="small" weight="bold" style={styles.wordmark}>
                {t('common.appName')}
              </Text>
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {workspaceName}
              </Text>
            </Stack>
          </Row>
          <View
            {...rovingFocus.groupProps}
            role="tablist"
            aria-orientation="vertical"
            style={styles.entries}
          >
            {entries.slice(0, -1)}
            <View style={styles.foot}>{entries.at(-1)}</View>
          </View>
        </ScrollView>
      </View>
    </FixedPalette>
  );
}

interface EntryProps {
  item: NavigationItem;
  tabIndex: ViewProps['tabIndex'];
}

function Entry({ item, tabIndex }: EntryProps): ReactElement {
  const { label, icon, badge, selected, onPress } = item;
  return (
    <Tappable
      role="tab"
      aria-label={useUnreadLabel(label, badge)}
      aria-selected={selected}
      tabIndex={tabIndex}
      onPress={onPress}
      style={[styles.entry, selected && styles.selected]}
    >
      <Icon name={icon} color={selected ? 'accent' : 'secondary'} />
      <Text
        variant="small"
        weight={selected ? 'semibold' : 'medium'}
        color={selected ? 'primary' : 'secondary'}
        grow
      >
        {label}
      </Text>
      <CountBadge count={badge} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  sidebar: { backgroundColor: palettes.night.page },
  content: { flexGrow: 1, gap: space.md, padding: space.md },
  wordmark: { letterSpacing: 1.2, textTransform: 'uppercase' },
  entries: { flexGrow: 1, gap: space.xxs },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: palettes.night.unread },
  foot: {
    marginTop: 'auto',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: palettes.night.border,
  },
});
