import type { AlertPermission, AlertTarget, Notifier } from './notifier-types';

export type { Notifier };

const shown = new Map<string, Notification>();
const tapHandlers = new Set<(target: AlertTarget) => void>();

function permission(): AlertPermission {
  // No phone lets a tab show one: iPhones lack the class, and on Android its constructor throws.
  if (!('Notification' in window) || navigator.userAgent.includes('Android')) return 'denied';
  return Notification.permission === 'default' ? 'askable' : Notification.permission;
}

/** Browsers let a page ask only in answer to a click, so showing never asks. */
export const deviceNotifier: Notifier = {
  permission: async () => permission(),
  requestPermission: () => Notification.requestPermission().then(permission),

  async show({ tag, title, body, target }) {
    if (permission() !== 'granted') return;
    const notification = new Notification(title, { tag, body });
    shown.set(tag, notification);
    notification.onclose = () => shown.get(tag) === notification && shown.delete(tag);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const handler of tapHandlers) handler(target);
    };
  },

  dismissAll: async () => shown.forEach((notification) => notification.close()),

  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
