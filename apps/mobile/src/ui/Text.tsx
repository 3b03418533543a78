import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useFlexStyle } from './flex';
import { useColor, type ColorRole } from './theme';
import { fonts, maxFontScales, typeScale } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorRole;
  weight?: keyof typeof fonts;
  align?: 'left' | 'center' | 'right';
  /** Its level in the page's outline. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primary',
  weight,
  align,
  heading,
  grow,
  style,
  ...text
}: TextProps): ReactElement {
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      maxFontSizeMultiplier={maxScalesByVariant[variant] ?? maxFontScales.body}
      {...text}
      style={[
        variants[variant],
        useFlexStyle(grow),
        { color: useColor(color) },
        align && { textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}

const maxScalesByVariant: Partial<Record<keyof typeof typeScale, number>> = maxFontScales;
const variants = StyleSheet.create(typeScale);
