import type { ReactElement } from 'react';
import { View } from 'react-native';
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
  const layout = {
    gap: space[gap],
    // No default: in a browser, an inline `padding: 0` overrides `paddingBottom` in `style`.
    padding: padding && space[padding],
    alignItems: ALIGN[align],
    justifyContent: JUSTIFY[justify],
  };
  return (
    <View {...view} style={[useFlexStyle(grow), layout, style]}>
      <InRow value={false}>{children}</InRow>
    </View>
  );
}
