import type { ReactElement, ReactNode } from 'react';
import { Row, Stack, useIsCompact } from '../../ui';

interface CardHeadingProps {
  badge: ReactNode;
  children: ReactNode;
}

/** Renders `badge` beside the title, or below it with large text. */
export function CardHeading({ badge, children }: CardHeadingProps): ReactElement {
  return useIsCompact() ? (
    <Stack gap="xs">
      {children}
      {badge}
    </Stack>
  ) : (
    <Row justify="between" align="start">
      {children}
      {badge}
    </Row>
  );
}
