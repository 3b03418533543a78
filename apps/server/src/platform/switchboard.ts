import { Refusal, type LiveEvent } from '@wayload/core';
import { randomInt } from 'es-toolkit';
import type { Announcement } from './announce';
import { openFeed, type FeedOptions } from './announcement-feed';

export interface Subscriber {
  /** `json` is the event, spelt once for all who hear it. */
  hear(event: LiveEvent, json: string): void;
  heartbeat(): void;
  end(): void;
}

/** Passes each announcement to those of this process's subscribers who are in its audiences. */
export interface Switchboard {
  /** Returns a way to leave. Refuses while announcements would be missed. */
  subscribe(audiences: string[], subscriber: Subscriber): () => void;
  /** Oldest first. */
  subscribersOf(audience: string): Subscriber[];
}

export async function openSwitchboard(
  options: FeedOptions,
): Promise<Switchboard & { close(): Promise<void> }> {
  const byAudience = new Map<string, Set<Subscriber>>();
  const maxJitterMs = options.heartbeatMs / 10;
  let listening = false;

  const subscribersOf = (audience: string): Subscriber[] => [...(byAudience.get(audience) ?? [])];
  const everyoneIn = (audiences: string[]) => new Set(audiences.flatMap(subscribersOf));
  const everyone = () => everyoneIn([...byAudience.keys()]);

  function subscribe(audiences: string[], subscriber: Subscriber): () => void {
    if (!listening) throw new Refusal('unavailable');
    for (const audience of audiences)
      byAudience.set(audience, (byAudience.get(audience) ?? new Set<Subscriber>()).add(subscriber));

    return () => {
      for (const audience of audiences) {
        const subscribers = byAudience.get(audience);
        if (subscribers?.delete(subscriber) && subscribers.size === 0) byAudience.delete(audience);
      }
    };
  }

  const close = await openFeed(options, {
    onAnnouncement({ audiences, event }: Announcement) {
      let json: string | undefined;
      for (const each of everyoneIn(audiences)) each.hear(event, (json ??= JSON.stringify(event)));
    },
    onHeartbeat() {
      listening = true;
      // Jittered, because a session check and a write for every stream would block the event loop.
      for (const subscriber of everyone())
        setTimeout(() => subscriber.heartbeat(), randomInt(maxJitterMs)).unref();
    },
    // Nobody may believe that they hear everything: they come back, and catch up by themselves.
    onLost() {
      listening = false;
      for (const each of everyone()) each.end();
    },
  });

  return { subscribe, subscribersOf, close };
}
