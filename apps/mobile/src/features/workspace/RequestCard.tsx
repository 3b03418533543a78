import type { WorkspaceKind } from '@wayload/core';
import type { ReactElement, ReactNode } from 'react';
import { Card, IconTile, Row, Text } from '../../ui';
import { KIND_ICONS } from './kind-icons';

interface RequestCardProps {
  from: { name: string; kind: WorkspaceKind };
  request: string;
  children: ReactNode;
}

/** Something that another company asks, above the means to answer it. */
export function RequestCard({ from, request, children }: RequestCardProps): ReactElement {
  return (
    <Card aria-label={from.name}>
      <Row gap="md">
        <IconTile icon={KIND_ICONS[from.kind]} tone="warning" />
        <Text variant="subtitle" grow>
          {from.name}
        </Text>
      </Row>
      <Text variant="small" color="secondary">
        {request}
      </Text>
      {children}
    </Card>
  );
}
