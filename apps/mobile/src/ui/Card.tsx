import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { flex, InRow } from './flex';
import { Tappable } from './Tappable';
import { FixedPalette, themedStyles, usePalette } from './theme';
import { palettes, radius, space, type Space } from './tokens';

interface CardProps {
  children: ReactNode;
  /** Whatever lies on a dark card turns light by itself. */
  variant?: 'plain' | 'filled' | 'unread' | 'dark';
  selected?: boolean;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  gap?: Space;
  padding?: Space;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
  testID?: string;
}

export function Card({
  children,
  variant = 'plain',
  selected,
  onPress,
  gap = 'md',
  padding = 'lg',
  grow,
  style,
  ...view
}: CardProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const look = [
    styles.card,
    styles[variant],
    { gap: space[gap], padding: space[padding] },
    padding === 'none' && styles.clipped,
    selected && styles.selected,
    grow && flex.grow,
    style,
  ];
  const content = (
    <FixedPalette value={variant === 'dark' ? palettes.night : palette}>
      <InRow value={false}>{children}</InRow>
    </FixedPalette>
  );
  return onPress ? (
    <Tappable {...view} aria-current={selected} onPress={onPress} style={look}>
      {content}
    </Tappable>
  ) : (
    <View {...view} role={view['aria-label'] ? 'group' : undefined} style={look}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderWidth: 1, borderColor: palette.border, borderRadius: radius.md },
  plain: { backgroundColor: palette.surface },
  filled: { backgroundColor: palette.fill, borderColor: palette.fill },
  unread: { backgroundColor: palette.unread, borderColor: palette.tones.danger.fill },
  dark: {
    backgroundColor: palettes.night.surface,
    borderColor: palettes.night.border,
    borderRadius: radius.xl,
  },
  selected: { borderColor: palette.text },
  clipped: { overflow: 'hidden' },
}));
