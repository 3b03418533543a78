export interface PushMessage {
  notificationId: string;
}

/** A way to be told of notifications from outside the app. No vendor is used, so production has none. */
export interface PushGateway {
  register(): Promise<string | null>;
  /** Returns a function that stops the messages. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
