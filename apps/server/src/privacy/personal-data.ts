import { pipeline } from 'node:stream/promises';
import { PERSONAL_DATA_FILE_NAME } from '@wayload/core';
import { readUser } from '../accounts/users';
import { pageByPage } from '../exports/page-by-page';
import type { Reply } from '../platform/call';
import type { UserContext } from '../platform/context';
import { HOLDINGS, type Holding } from './holdings';

/** Each chunk costs a socket write, so rows are batched. */
const MIN_CHUNK_LENGTH = 32_000;

/** One JSON document, written a page of rows at a time and as fast as the caller takes it. */
export function personalDataReply(context: UserContext): Reply {
  return async (response) => {
    response.attachment(PERSONAL_DATA_FILE_NAME);
    await pipeline(serializePersonalData(context), response).catch(
      (error: NodeJS.ErrnoException) => {
        if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
      },
    );
  };
}

async function* serializePersonalData(context: UserContext): AsyncIterable<string> {
  const { db, viewer, now } = context;
  const [user, since] = await Promise.all([
    readUser(db, viewer.id),
    db.one('select created_at as "createdAt" from users where id = $1', [viewer.id]),
  ]);

  yield `{\n  "exportedAt": "${now}",\n  "account": ${JSON.stringify({ ...user, ...since })}`;
  for (const [name, holding] of Object.entries(HOLDINGS)) {
    yield* serializeList(name, rowsOf(context, holding));
  }
  yield* serializeList('positions', positionsOf(context));
  yield '\n}\n';
}

async function* serializeList(name: string, rows: AsyncIterable<object>): AsyncIterable<string> {
  let chunk = `,\n  "${name}": [`;
  let separator = '';
  for await (const row of rows) {
    chunk += `${separator}\n    ${JSON.stringify(row)}`;
    separator = ',';
    if (chunk.length >= MIN_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk + (separator ? '\n  ]' : ']');
}

async function* rowsOf(
  { db, viewer }: UserContext,
  { columns, from, order: [column, start] = ['serial', '0'] }: Holding,
): AsyncIterable<object> {
  const sql = `select ${column} as place, ${columns} from ${from} and ${column} > $2
               order by ${column} limit $3`;
  const rows = pageByPage<{ place: string | number }>((last, limit) =>
    db.rows(sql, [viewer.id, last?.place ?? start, limit]),
  );
  for await (const { place, ...row } of rows) yield row;
}

async function* positionsOf({ db, viewer }: UserContext): AsyncIterable<object> {
  const trips = await db.rows<{ id: string; ref: string }>(
    `select id, ref from tracks join shipments on id = shipment_id
     where trip -> 'shifts' @> $1 and position_at is not null order by serial`,
    [JSON.stringify([{ driverId: viewer.id }])],
  );
  for (const { id, ref } of trips) {
    yield* pageByPage<{ at: string }>((last, limit) =>
      db.rows(
        `select $2::text as shipment, lat, lng, speed_kmh as "speedKmh", at from pings
         where shipment_id = $1 and driver_id = $3 and at > $4 order by at limit $5`,
        [id, ref, viewer.id, last?.at ?? '-infinity', limit],
      ),
    );
  }
}
