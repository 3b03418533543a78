import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { SHEET_FORMATS } from '@wayload/core';
import express from 'express';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createSheetReply } from './sheet-reply';

describe.each(SHEET_FORMATS)('a download as %s', (format) => {
  async function serve(rows) {
    const columns = [{ heading: 'Notes', value: (row) => row }];
    const reply = vi.fn(createSheetReply(format, { name: 'Łódź', language: 'en', columns, rows }));
    const server = express()
      .use((_, response) => reply(response).catch(() => undefined))
      .listen(0, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    return { url: `http://127.0.0.1:${server.address().port}`, reply };
  }

  test('takes no more rows once it is abandoned', async () => {
    const stopped = vi.fn();
    async function* endless() {
      try {
        for (;;) yield randomBytes(500).toString('hex');
      } finally {
        stopped();
      }
    }
    const { url, reply } = await serve(endless());

    let received = 0;
    for await (const bytes of (await fetch(url)).body)
      if ((received += bytes.length) > 100_000) break;

    await expect.poll(() => stopped, { timeout: 10_000 }).toHaveBeenCalled();
    await expect(reply.mock.results[0].value).resolves.toBeUndefined();
  });

  test('breaks off when its rows fail, so that half a list never passes for the whole', async () => {
    async function* failing() {
      yield 'Cheese';
      throw new Error('The database went away');
    }
    const { url, reply } = await serve(failing());

    await expect(fetch(url).then((response) => response.arrayBuffer())).rejects.toThrow();
    await expect(reply.mock.results[0].value).rejects.toThrow('The database went away');
  });
});
