import { API_HEADER } from '@wayload/core';
import cors from 'cors';
import type { Request, RequestHandler } from 'express';

/** Expo serves the app from another port of this host. No other site may read the mailbox. */
export function appCors(appPort: number): RequestHandler {
  return cors<Request>((request, answer) =>
    answer(null, {
      origin: [`http://${request.hostname}:${appPort}`],
      exposedHeaders: [API_HEADER, 'Content-Disposition', 'Retry-After'],
      maxAge: 3600,
    }),
  );
}
