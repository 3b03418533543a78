import type { ReactNode } from 'react';
import { Banner } from './Banner';

/** Shows the `message` of a failed submission, or nothing if there is none. */
export function FormErrorBanner({ message }: { message: string | undefined }): ReactNode {
  return message ? <Banner tone="danger" message={message} /> : null;
}
