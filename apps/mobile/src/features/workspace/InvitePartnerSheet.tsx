import type { ReactNode } from 'react';

export function InvitePartnerSheet(_props: { visible: boolean; onClose: () => void }): ReactNode {
  return null;
}
