import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ALIGN, InRow, JUSTIFY, useFlexStyle, type FlexProps } from './flex';
import { space } from './tokens';

export function Stack({
  gap = 'md',
  padding = 'none',
  align = 'stretch',
  justify = 'start',
  grow,
  style,
  children,
  ...view
}: FlexProps): ReactElement {
  const layout = {
    gap: space[gap],
    padding: space[padding],
    alignItems: ALIGN[align],
    justifyContent: JUSTIFY[justify],
  };
  return (
    <View {...view} style={[useFlexStyle(grow), layout, style]}>
      <InRow value={false}>{children}</InRow>
    </View>
  );
}
