import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useFlexStyle } from './flex';
import { getColorsByRole, themedStyles, type ColorRole } from './theme';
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
        useColorStyles()[color],
        align && alignments[align],
        weight && weights[weight],
        style,
      ]}
    />
  );
}

const maxScalesByVariant: Partial<Record<keyof typeof typeScale, number>> = maxFontScales;
const variants = StyleSheet.create(typeScale);
const weights = StyleSheet.create(mapValues(fonts, (fontFamily) => ({ fontFamily })));
const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useColorStyles = themedStyles((palette) =>
  mapValues(getColorsByRole(palette), (color) => ({ color })),
);
