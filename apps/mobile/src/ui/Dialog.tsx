import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonRow, ButtonWidth } from './ButtonRow';
import { flex, InRow } from './flex';
import { IconButton } from './IconButton';
import { Scroller } from './Scroller';
import { SystemPalette } from './SystemPalette';
import { Text } from './Text';
import { themedStyles } from './theme';
import { maxFontScales, radius, space, widths } from './tokens';
import { useIsDesk } from './use-is-desk';

export interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  /** The main buttons. */
  footer?: ReactNode;
  /** False where the content brings its own scroller, or is a map. */
  scroll?: boolean;
  width?: 'narrow' | 'regular';
}

type DialogProps = Omit<SheetProps, 'visible'>;

/** The scrim and panel of a sheet or a confirmation. It inherits no style from where it opens. */
export function Dialog(props: DialogProps): ReactElement {
  return (
    <SystemPalette>
      <ButtonWidth value={null}>
        <InRow value={false}>
          <Panel {...props} />
        </InRow>
      </ButtonWidth>
    </SystemPalette>
  );
}

function Panel({
  title,
  subtitle,
  onClose,
  children,
  footer,
  scroll = true,
  width = 'narrow',
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const placement = isDesk
    ? [styles.floating, { maxWidth: widths[width] }]
    : { marginTop: insets.top + space.xl, paddingBottom: insets.bottom };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.scrim,
        isDesk && styles.centred,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {/* Not a Pressable, which would take the dialog's first focus. */}
      <View
        testID="scrim"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          event.preventDefault();
          // iOS's number pads have no key that closes them, so a tap outside must not lose the form.
          if (Keyboard.isVisible()) Keyboard.dismiss();
          else onClose();
        }}
      />
      <View onAccessibilityEscape={onClose} style={[styles.panel, placement]}>
        <View style={styles.header}>
          <View style={flex.grow}>
            <Text variant="title" heading={2} maxFontSizeMultiplier={maxFontScales.header}>
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="caption"
                color="secondary"
                maxFontSizeMultiplier={maxFontScales.header}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </View>
        {scroll ? (
          <Scroller contentStyle={styles.part}>{children}</Scroller>
        ) : (
          <View style={[styles.part, flex.shrink]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.part, styles.footer]}>
            <ButtonRow>{footer}</ButtonRow>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const GUTTER = 20;

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  centred: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: widths.regular,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.surface,
  },
  floating: { marginVertical: space.xxl, borderRadius: radius.xl },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  part: { gap: space.md, paddingHorizontal: GUTTER, paddingTop: space.xs, paddingBottom: GUTTER },
  footer: { paddingTop: space.sm },
}));
