import type { ReactNode } from 'react';

export function SignInLinkScreen(): ReactNode {
  return null;
}
