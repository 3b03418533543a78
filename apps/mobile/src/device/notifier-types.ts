export interface LocalAlert {
  /** An alert replaces an earlier one with the same tag. */
  tag: string;
  title: string;
  body: string;
  /** What the system's settings call alerts of this kind. */
  channelName: string;
  target: AlertTarget;
}

export type AlertTarget = { link: string; notificationId?: string };

export type AlertPermission = 'granted' | 'askable' | 'denied';

/** The system's own way of getting someone's attention. */
export interface Notifier {
  permission(): Promise<AlertPermission>;
  requestPermission(channelName: string): Promise<AlertPermission>;
  /** Does nothing without permission. */
  show(alert: LocalAlert): Promise<void>;
  dismissAll(): Promise<void>;
  /** Returns a function that stops listening. */
  onTap(handler: (target: AlertTarget) => void): () => void;
}
