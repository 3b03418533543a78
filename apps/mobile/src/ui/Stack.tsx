import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ALIGN, InRow, JUSTIFY, useFlexStyle, type FlexProps } from './flex';
import { space } from './tokens';

export function Stack({
  gap = 'md',
  padding,
  align = 'stretch',
  justify = 'start',
  grow,
  style,
  children,
  ...view
}: FlexProps): ReactElement {
  return (
    <View
      {...view}
      style={[
        useFlexStyle(grow),
        gaps[gap],
        padding && paddings[padding],
        alignments[align],
        justifications[justify],
        style,
      ]}
    >
      <InRow value={false}>{children}</InRow>
    </View>
  );
}

const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })));
const paddings = StyleSheet.create(mapValues(space, (padding) => ({ padding })));
const alignments = StyleSheet.create(mapValues(ALIGN, (alignItems) => ({ alignItems })));
const justifications = StyleSheet.create(
  mapValues(JUSTIFY, (justifyContent) => ({ justifyContent })),
);
