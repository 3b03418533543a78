import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  MAX_LOADS_AT_ONCE,
  type BookedLoad,
  type ImportPreview,
  type PreviewLoad,
  type ReadyLoad,
} from '@wayload/core';
import { keyBy, retry } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { problemIn, refreshTopic, useApi } from '../../api';

export interface BookingRun {
  /** The preview's loads, with those that were booked since. */
  loads: PreviewLoad[];
  unbooked: number;
  booked: number;
  isRunning: boolean;
  error: Error | null;
  start: () => void;
}

const MAX_RETRIES = 2;
const RETRY_DELAY_MS = 1000;
/** Keeps a request of unusually long loads below the server's limit. */
const MAX_CHUNK_CHARACTERS = 250_000;

/** Books a preview's ready loads, a chunk at a time. The server books none of them twice. */
export function useBookingRun(preview: ImportPreview): BookingRun {
  const api = useApi();
  const client = useQueryClient();
  const [answers, setAnswers] = useState<{ to: ImportPreview; loads: BookedLoad[] }[]>([]);

  const { loads, booked } = useMemo(() => {
    const since = answers.flatMap((answer) => (answer.to === preview ? answer.loads : []));
    return { loads: withBooked(preview.loads, since), booked: since.length };
  }, [preview, answers]);
  const unbooked = loads.flatMap(({ ready, bookedAs }) => (ready && !bookedAs ? ready : []));

  // Not a mutation of its own, whose state changes would delay each request by a render.
  const sendChunk = (chunk: ReadyLoad[]): Promise<{ loads: BookedLoad[] }> =>
    retry(() => api.call('bookImportedLoads', { input: { loads: chunk } }), {
      retries: MAX_RETRIES,
      delay: RETRY_DELAY_MS,
      shouldRetry: (error) => !problemIn(error),
    });
  const run = useMutation({
    async mutationFn(to: ImportPreview) {
      for (const chunk of chunksOf(unbooked)) {
        const response = await sendChunk(chunk);
        setAnswers((earlier) => [...earlier, { to, ...response }]);
      }
    },
    onSettled: () => void refreshTopic(client, { topic: 'shipments' }),
  });

  return {
    loads,
    booked,
    unbooked: unbooked.length,
    isRunning: run.isPending,
    error: run.variables === preview ? run.error : null,
    start: () => run.mutate(preview),
  };
}

function withBooked(loads: PreviewLoad[], booked: BookedLoad[]): PreviewLoad[] {
  const byKey = keyBy(booked, ({ key }) => key);
  return loads.map((load) => {
    const bookedAs = load.ready && byKey[load.ready.key];
    return bookedAs ? { ...load, bookedAs, warnings: [] } : load;
  });
}

function* chunksOf(loads: ReadyLoad[]): Generator<ReadyLoad[]> {
  let chunk: ReadyLoad[] = [];
  let room = MAX_CHUNK_CHARACTERS;
  for (const load of loads) {
    chunk.push(load);
    room -= JSON.stringify(load).length;
    if (room > 0 && chunk.length < MAX_LOADS_AT_ONCE) continue;
    yield chunk;
    [chunk, room] = [[], MAX_CHUNK_CHARACTERS];
  }
  if (chunk.length > 0) yield chunk;
}
