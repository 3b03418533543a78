import type { ReactNode } from 'react';
import { Icon, Row, Text, type IconName } from '../../ui';

export function IconLine({ icon, text }: { icon: IconName; text: string | null }): ReactNode {
  return text ? (
    <Row>
      <Icon name={icon} size={14} color="secondary" />
      <Text variant="small" selectable>
        {text}
      </Text>
    </Row>
  ) : null;
}
