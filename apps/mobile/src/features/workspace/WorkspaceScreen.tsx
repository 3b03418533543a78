import type { ReactNode } from 'react';

export function WorkspaceScreen(): ReactNode {
  return null;
}
