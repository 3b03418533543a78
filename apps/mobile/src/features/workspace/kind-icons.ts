import type { WorkspaceKind } from '@wayload/core';
import type { IconName } from '../../ui';

export const KIND_ICONS: Record<WorkspaceKind, IconName> = {
  shipper: 'package',
  carrier: 'truck',
  forwarder: 'repeat',
};
