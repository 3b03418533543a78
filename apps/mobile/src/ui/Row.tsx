import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { InRow, type FlexProps } from './flex';
import { Stack } from './Stack';

interface RowProps extends FlexProps {
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  children,
  ...stack
}: RowProps): ReactElement {
  return (
    <Stack {...stack} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]}>
      <InRow value>{children}</InRow>
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
