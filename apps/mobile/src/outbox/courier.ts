import type { Api } from '../api/client';
import type { Entry, TripEntry } from './entry';
import type { Outbox } from './outbox';

/** What sending needs from the app around it. */
export interface Courier {
  outbox: Outbox;
  api: Pick<Api, 'call'>;
  userId: string;
  /** The text of the issue that tells the dispatcher of events which their trip no longer takes. */
  describeStranded(events: TripEntry[]): string;
  onAnswer(entry: Entry, answer: unknown): void;
  onRefusal(entry: Entry): void;
}
