import type { AppLauncher } from './app-launcher';

export const deviceAppLauncher: AppLauncher = {
  // A new tab keeps the trip open. A call needs none, and would leave it behind empty.
  open: async (link) =>
    window.open(link, link.startsWith('tel:') ? '_self' : '_blank', 'noreferrer'),
};
