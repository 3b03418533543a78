import type { ReactElement, ReactNode } from 'react';
import { Card, Text } from '../../ui';

export function TitledCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card aria-label={title}>
      <Text variant="overline" color="secondary" heading={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}
