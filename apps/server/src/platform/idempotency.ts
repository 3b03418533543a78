import { createHash } from 'node:crypto';
import {
  IDEMPOTENCY_HEADER,
  invalidField,
  MAX_IDEMPOTENCY_KEY_LENGTH,
  Refusal,
} from '@wayload/core';
import type { Request } from 'express';
import type { UserContext } from './context';
import type { Job } from './jobs';

export interface WriteCall extends UserContext {
  input: unknown;
  file: { buffer: Buffer } | undefined;
  request: Request;
}

type Write<C, Written> = (call: C) => Promise<Written>;
type Reread<C, Written> = (call: C, id: string) => Promise<Written>;

/**
 * Makes a route of a write: one transaction, carried out once for each Idempotency-Key. A repeat
 * changes nothing and answers with the record as the user may see it now.
 */
export function atomically<C extends WriteCall, Written extends { id: string }>(
  write: Write<C, Written>,
  reread: NoInfer<Reread<C, Written>>,
): Write<C, Written>;
export function atomically<C extends WriteCall>(write: Write<C, unknown>): Write<C, undefined>;
export function atomically<C extends WriteCall>(
  write: Write<C, unknown>,
  reread?: Reread<C, unknown>,
): Write<C, unknown> {
  return async (call) => {
    const key = call.request.get(IDEMPOTENCY_HEADER);
    if (!key) return call.db.transaction((db) => write({ ...call, db }));
    if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
      throw invalidField(IDEMPOTENCY_HEADER, {
        key: 'fields.tooLong',
        values: { limit: MAX_IDEMPOTENCY_KEY_LENGTH },
      });
    }

    // Repeats are rare, so the key isn't looked up first. A repeat fails, on the key if on nothing
    // before it, and its transaction is rolled back.
    try {
      return await call.db.transaction(async (db) => {
        const written = await write({ ...call, db });
        const recordId = reread && (written as { id: string }).id;
        db.runAtCommit(
          `insert into idempotency_keys (user_id, key, request_hash, record_id, created_at)
           values ($1, $2, $3, $4, $5)`,
          [call.viewer.id, key, hashOf(call), recordId, call.now],
        );
        return written;
      });
    } catch (error) {
      if (error instanceof Refusal && error.code === 'unavailable') throw error;
      const earlier = await call.db.row<{ requestHash: string; recordId: string }>(
        `select request_hash as "requestHash", record_id as "recordId"
         from idempotency_keys where user_id = $1 and key = $2`,
        [call.viewer.id, key],
      );
      if (!earlier) throw error;
      if (earlier.requestHash !== hashOf(call)) throw new Refusal('key_reused');
      return reread?.(call, earlier.recordId);
    }
  };
}

function hashOf({ request, input, file }: WriteCall): string {
  return createHash('sha256')
    .update(JSON.stringify([request.method, request.path, input]))
    .update(file?.buffer ?? '')
    .digest('base64url');
}

/** Keys outlast sessions, because a phone's queue does too. */
export const forgetOldKeys: Job = {
  name: 'forget_old_keys',
  cron: '10 3 * * *',
  async run({ db, now }) {
    await db.rows(
      `delete from idempotency_keys where created_at < $1::timestamptz - interval '180 days'`,
      [now],
    );
  },
};
