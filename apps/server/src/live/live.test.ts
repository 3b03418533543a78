import { get } from 'node:http';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { listen } from '../../../../test/server/listen';
import { testServer } from '../../../../test/server/test-server';
import { ok } from '../../../../test/world';
import { startSession } from '../accounts/sessions';
import { announce } from '../platform/announce';
import { MAX_STREAMS_PER_USER } from './routes';

const server = await testServer();
const tell = (audience, event) => announce(server.db, { audiences: [audience], event });

test('a change reaches those who may see the shipment, and nobody else', async () => {
  const { shipper, carrier, outsider, shipment } = await server.partners();
  const insiders = [shipper.dispatcher, carrier.booker, carrier.driver];
  const strangers = [outsider.admin, shipper.driver, await carrier.hire('driver')];
  const streams = new Map();
  for (const person of [...insiders, ...strangers])
    streams.set(person, await listen(server, person));

  const { id } = await shipment('assigned');

  for (const person of insiders) await streams.get(person).hears({ topic: 'shipments', id });
  for (const person of strangers) {
    await tell(person.id, { topic: 'system' });
    await streams.get(person).hears({ topic: 'system' });
    expect(streams.get(person).events).toEqual([{ topic: 'system' }]);
  }
});
