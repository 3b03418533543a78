import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from './theme';
import { space } from './tokens';

/** Keeps a card's heading visible above its first field. */
const REVEAL_MARGIN = 3 * space.xxl;

type Reveal = (target: View | null, options?: { animated: boolean }) => void;

const RevealContext = createContext<Reveal>(() => undefined);

/** Gives a function that scrolls a view into sight. For components inside a screen or sheet. */
export function useReveal(): Reveal {
  return use(RevealContext);
}

const FocusedFieldContext = createContext<(field: View | null) => void>(() => undefined);

/** While `isFocused`, the enclosing scroller keeps `field` visible when the keyboard shrinks it. */
export function useKeepVisible(field: RefObject<View | null>, isFocused: boolean): void {
  const setFocusedField = use(FocusedFieldContext);
  useEffect(() => {
    if (!isFocused) return;
    setFocusedField(field.current);
    return () => setFocusedField(null);
  }, [field, isFocused, setFocusedField]);
}

interface ScrollerProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  onRefresh?: () => void;
  refreshing?: boolean;
}

export function Scroller({
  children,
  style,
  contentStyle,
  onRefresh,
  refreshing = false,
}: ScrollerProps): ReactElement {
  const { accent } = usePalette();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const scrollOffset = useRef(0);

  const reveal = useCallback<Reveal>((target, options) => {
    if (!content.current) return;
    target?.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - REVEAL_MARGIN), ...options }),
    );
  }, []);

  const setFocusedField = useCallback((field: View | null) => {
    focusedField.current = field;
  }, []);

  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    focusedField.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + space.md - layout.height);
      if (y > scrollOffset.current) scroller.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      // A page of plain text must scroll by keyboard too.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      style={[styles.scroller, style]}
      contentContainerStyle={styles.filling}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={onRefresh}
            tintColor={accent}
            colors={[accent]}
          />
        )
      }
    >
      <View ref={content} collapsable={false} style={[styles.filling, contentStyle]}>
        <RevealContext value={reveal}>
          <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
        </RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // In a browser the refresh control wraps the scroller and has only this style, so it must flex.
  scroller: { flexGrow: 1, flexShrink: 1, outlineOffset: -2 },
  filling: { flexGrow: 1 },
});
