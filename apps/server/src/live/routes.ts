import { finished } from 'node:stream';
import { audienceOf, type liveEndpoints } from '@wayload/core';
import { authenticate } from '../accounts/sessions';
import { bearerTokenOf, type Reply, type Routes } from '../platform/call';
import type { MemberContext } from '../platform/context';
import { createEventStream } from './event-stream';

export const MAX_STREAMS_PER_USER = 20;

const STREAM_HEADERS = {
  'Content-Type': 'text/event-stream',
  // Proxies must neither compress nor collect the events.
  'Cache-Control': 'no-store, no-transform',
  'X-Accel-Buffering': 'no',
  Connection: 'close',
};

export const liveRoutes: Routes<typeof liveEndpoints> = {
  streamEvents: async (call) => streamEvents(call, bearerTokenOf(call.request)),
};

function streamEvents(context: MemberContext, token: string): Reply {
  const { switchboard, viewer } = context;
  const isStillEntitled = (): Promise<boolean> =>
    authenticate(context, token).then(
      ({ role, workspaceId }) => role === viewer.role && workspaceId === viewer.workspaceId,
      () => false,
    );

  return (response) => {
    const stream = createEventStream(response, isStillEntitled);
    finished(response, switchboard.subscribe([viewer.id, audienceOf(viewer)], stream));
    // The body ends with the connection, so chunked encoding would only add work to each write.
    response.removeHeader('Transfer-Encoding');
    response.writeHead(200, STREAM_HEADERS);
    // Its check also covers a session that ended between being admitted and subscribing.
    stream.heartbeat();

    // The oldest give way, since a phone that changes networks leaves dead streams behind.
    for (const oldest of switchboard.subscribersOf(viewer.id).slice(0, -MAX_STREAMS_PER_USER))
      oldest.end();
  };
}
