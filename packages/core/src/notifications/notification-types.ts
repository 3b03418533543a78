export const NOTIFICATION_TYPES = [
  'status_change',
  'amendment',
  'assignment',
  'issue',
  'eta_slip',
  'message',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];
