import type { ReactElement } from 'react';
import { ConfirmHost } from './ConfirmHost';
import { Dialog, type SheetProps } from './Dialog';
import { ModalLayer } from './ModalLayer';
import { ToastHost } from './ToastHost';

/**
 * A bottom sheet on a phone, a centred dialog at a desk. A sheet that opens from another is
 * rendered inside it, since iOS cannot present two sibling modals at once.
 */
export function Sheet({ visible, ...dialog }: SheetProps): ReactElement | null {
  if (!visible) return null;
  return (
    <ModalLayer label={dialog.title} onClose={dialog.onClose}>
      <Dialog {...dialog} />
      <ConfirmHost />
      <ToastHost />
    </ModalLayer>
  );
}
