import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useFontScale } from './font-scale';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space, TOUCH_TARGET } from './tokens';

interface ChartColumn {
  key: string;
  value: number;
  /** The value in words, above the column. */
  figure: string;
  label: string;
  /** All that the column says, for screen readers. */
  description: string;
  onPress: () => void;
}

const TALLEST = 150;

/** Columns along time. When they don't fit, the chart scrolls and starts at the latest. */
export function ColumnChart({ columns }: { columns: ChartColumn[] }): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const minWidth = TOUCH_TARGET * useFontScale();
  const largest = Math.max(...columns.map(({ value }) => value)) || 1;

  return (
    <ScrollView
      ref={scroller}
      horizontal
      contentContainerStyle={styles.chart}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
    >
      {columns.map(({ key, value, figure, label, description, onPress }) => (
        <Tappable
          key={key}
          aria-label={description}
          onPress={onPress}
          style={[styles.slot, { minWidth }]}
        >
          <Text variant="badge" color={value > 0 ? 'primary' : 'secondary'} align="center">
            {figure}
          </Text>
          <View style={styles.baseline}>
            <View style={[styles.column, { height: Math.ceil((TALLEST * value) / largest) }]} />
          </View>
          <Text variant="badge" weight="regular" color="secondary" align="center">
            {label}
          </Text>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { flexGrow: 1 },
  slot: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    outlineOffset: -2,
  },
  baseline: { alignItems: 'center', borderBottomWidth: 1, borderColor: palette.border },
  column: {
    width: '60%',
    maxWidth: 72,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
    backgroundColor: palette.text,
  },
}));
