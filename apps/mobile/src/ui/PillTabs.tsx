import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useFlexStyle } from './flex';
import { IconButton } from './IconButton';
import { createRovingFocus } from './roving-focus';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space, TOUCH_TARGET } from './tokens';

export interface PillTab<Key extends string> {
  key: Key;
  label: string;
  count?: number | string;
}

interface PillTabsProps<Key extends string> {
  tabs: readonly PillTab<Key>[];
  value: Key;
  onChange: (key: Key) => void;
  /** Names the set for screen readers. */
  label?: string;
}

export function PillTabs<Key extends string>({
  tabs,
  value,
  onChange,
  label,
}: PillTabsProps<Key>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [trackWidth, setTrackWidth] = useState(Infinity);
  const [tabsWidth, setTabsWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const [lefts, setLefts] = useState<Partial<Record<Key, number>>>({});
  const visibleWidth = trackWidth - TOUCH_TARGET;
  const atEnd = offset + visibleWidth >= tabsWidth - space.xs;
  const selectedLeft = lefts[value] ?? 0;
  const rovingFocus = createRovingFocus({
    selectedIndex: tabs.findIndex(({ key }) => key === value),
  });

  useEffect(() => {
    if (visibleWidth === Infinity) return;
    scroller.current?.scrollTo({ x: Math.max(0, selectedLeft - visibleWidth / 3) });
  }, [selectedLeft, visibleWidth]);

  return (
    <View
      style={[styles.track, useFlexStyle()]}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        onContentSizeChange={(width) => setTabsWidth(width)}
        contentContainerStyle={styles.tabs}
      >
        <View {...rovingFocus.groupProps} role="tablist" aria-label={label} style={styles.tabs}>
          {tabs.map((tab, index) => (
            <Pill
              key={tab.key}
              tab={tab}
              selected={tab.key === value}
              tabIndex={rovingFocus.getTabIndex(index)}
              onPress={() => onChange(tab.key)}
              onPlaced={(left) => setLefts((others) => ({ ...others, [tab.key]: left }))}
            />
          ))}
        </View>
      </ScrollView>
      {tabsWidth > trackWidth + space.xs && (
        <IconButton
          variant="plain"
          icon={atEnd ? 'chevron-left' : 'chevron-right'}
          label={t('ui.moreTabs')}
          onPress={() => scroller.current?.scrollTo({ x: atEnd ? 0 : offset + visibleWidth * 0.7 })}
        />
      )}
    </View>
  );
}

interface PillProps {
  tab: PillTab<string>;
  selected: boolean;
  tabIndex: ViewProps['tabIndex'];
  onPress: () => void;
  onPlaced: (left: number) => void;
}

function Pill({
  tab: { label, count },
  selected,
  tabIndex,
  onPress,
  onPlaced,
}: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      tabIndex={tabIndex}
      onPress={onPress}
      onLayout={({ nativeEvent }) => onPlaced(nativeEvent.layout.x)}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Text
          variant="small"
          weight="medium"
          color={selected ? 'inverse' : 'neutral'}
          numberOfLines={1}
        >
          {count === undefined ? label : `${label} ${count}`}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.fill,
  },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  target: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    padding: space.xs,
    borderRadius: radius.pill,
    outlineOffset: -2,
  },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: palette.text },
}));
