import type { Key, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonRow } from './ButtonRow';
import { flex } from './flex';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Scroller } from './Scroller';
import { themedStyles } from './theme';
import { space, widths } from './tokens';
import { useIsDesk } from './use-is-desk';

export interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** Stays under the header: search, tabs, progress, banners. */
  pinned?: ReactNode;
  /** The main buttons. They stay at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Stays at the foot too, at full width above the buttons: a failed save, a message box. */
  dock?: ReactNode;
  width?: 'narrow' | 'regular' | 'wide' | 'full';
  /** False where the screen brings its own scroller, such as a FlatList. */
  scroll?: boolean;
  /** The content starts afresh from the top when this changes, as with a wizard's step. */
  scrollKey?: Key;
  onRefresh?: () => void;
  refreshing?: boolean;
  testID?: string;
}

export function Screen({
  children,
  pinned,
  footer,
  dock,
  width = 'regular',
  scroll = true,
  scrollKey,
  onRefresh,
  refreshing,
  testID,
  title,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  // On a tall window, a short form keeps its buttons right beneath it.
  const compact = isDesk && width === 'narrow' && !!footer;
  const gutter = isDesk ? space.xl : space.lg;
  const column = [
    styles.column,
    { paddingHorizontal: gutter },
    width !== 'full' && { maxWidth: widths[width] },
  ];
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    // Android draws edge to edge, so like iOS it leaves making room for the keyboard to the app.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.page}
    >
      <View role="main" testID={testID} style={[flex.grow, safeArea]}>
        <View style={[column, styles.head, { paddingTop: gutter }]}>
          {title !== undefined && <ScreenHeader title={title} {...header} />}
          {pinned}
        </View>
        {scroll ? (
          <Scroller
            key={scrollKey}
            style={compact && styles.hugging}
            onRefresh={onRefresh}
            refreshing={refreshing}
            contentStyle={[column, styles.body, styles.scrolled]}
          >
            {children}
          </Scroller>
        ) : (
          <View style={[column, styles.body, flex.grow]}>{children}</View>
        )}
        {footer || dock ? (
          <View style={[styles.foot, !compact && styles.ruled]}>
            <View style={column}>
              {dock}
              {footer ? <ButtonRow fill={width === 'narrow'}>{footer}</ButtonRow> : null}
            </View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { width: '100%', alignSelf: 'center', gap: space.md },
  head: { paddingBottom: space.sm },
  body: { paddingTop: space.xs },
  scrolled: { paddingBottom: space.xl },
  hugging: { flexGrow: 0 },
  foot: { paddingVertical: space.md },
  ruled: { borderTopWidth: 1, borderColor: palette.border },
}));
