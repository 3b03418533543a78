import type { ReactElement } from 'react';
import { ConfirmHost } from './ConfirmHost';
import { Dialog, type SheetProps } from './Dialog';
import { ToastHost } from './ToastHost';

/**
 * A bottom sheet on a phone, a centred dialog at a desk. A sheet that opens from another is
 * rendered inside it, since iOS cannot present two sibling modals at once.
 */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Dialog
      {...props}
      overlay={
        <>
          <ConfirmHost />
          <ToastHost />
        </>
      }
    />
  );
}
