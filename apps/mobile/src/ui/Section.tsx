import type { ReactElement, ReactNode } from 'react';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  description?: string;
  action?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function Section({
  title,
  description,
  action,
  children,
  testID,
}: SectionProps): ReactElement {
  return (
    <Stack gap="sm" testID={testID}>
      <Row justify="between" wrap>
        <Stack gap="xxs">
          <Text variant="lead" weight="bold" heading={2}>
            {title}
          </Text>
          {description ? (
            <Text variant="caption" color="secondary">
              {description}
            </Text>
          ) : null}
        </Stack>
        {action}
      </Row>
      <Stack>{children}</Stack>
    </Stack>
  );
}
