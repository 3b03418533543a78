export type Notifier = object;

export const deviceNotifier: Notifier = {};
