import { once } from 'node:events';
import { get } from 'node:http';
import { announce } from '@wayload/server/platform/announce';
import { noop } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { listen } from '../listen';
import { createDeployment } from './deployment';

// 35 MB in total, several times what the kernel buffers for one socket.
const EVENT_COUNT = 5000;
const EVENT_BYTES = 7000;

async function openStalledStream({ url, headers }, { token }) {
  const request = get(`${url}/api/events`, {
    headers: { ...headers, Authorization: `Bearer ${token}` },
  });
  onTestFinished(() => void request.destroy());
  const [response] = await once(request.on('error', noop), 'response');
  return response.on('error', noop);
}

test('a stream that nobody reads is closed and its backlog is discarded', async () => {
  const { db, startProcess } = await createDeployment();
  const server = await startProcess();
  const { admin, dispatcher } = await server.company('Warta Trans', 'carrier');
  const stalledStream = await openStalledStream(server, admin);
  const activeStream = await listen(server, dispatcher);

  await db.rows(
    `select announce(array[$1::uuid], json_build_object('topic', 'system', 'id', lpad(n::text, $2)))
     from generate_series(1, $3) n`,
    [admin.id, EVENT_BYTES, EVENT_COUNT],
  );
  // Events are dispatched in order, so this one arrives after the server has handled the others.
  await announce(db, { audiences: [dispatcher.id], event: { topic: 'system' } });
  await activeStream.hears({ topic: 'system' });

  let receivedBytes = 0;
  stalledStream.on('data', (chunk) => (receivedBytes += chunk.length));
  await expect.poll(() => stalledStream.closed).toBe(true);
  expect(receivedBytes).toBeLessThan((EVENT_COUNT * EVENT_BYTES) / 2);
});
