import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './Stack';
import { widths } from './tokens';
import { useIsDesk } from './use-is-desk';

interface ColumnsProps {
  children: ReactNode;
  aside: ReactNode;
  asideWidth?: number;
}

/** The aside stands to the right at a desk, and follows below on a phone. */
export function Columns({
  children,
  aside,
  asideWidth = widths.aside,
}: ColumnsProps): ReactElement {
  const isDesk = useIsDesk();
  return (
    <Stack gap={isDesk ? 'xl' : 'md'} style={isDesk && styles.sideBySide}>
      <Stack grow={isDesk}>{children}</Stack>
      {aside ? (
        <Stack style={isDesk && [styles.aside, { width: asideWidth }]}>{aside}</Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  aside: { maxWidth: '45%' },
});
