import { extname, relative } from 'node:path';
import { Router, type ErrorRequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Expo names every file in these folders after its content. */
const HASHED = /^(_expo|assets)[\\/]/;
const FOR_EVER = 'public, max-age=31536000, immutable';
const ASK_FIRST = 'no-cache';

/** A range past a file's end, say, gets its status and no stack trace. */
const answerBadRequest: ErrorRequestHandler = (
  error: { status?: number },
  _request,
  response,
  next,
) => {
  if (!error.status || error.status >= 500) return next(error);
  response.removeHeader('Content-Encoding');
  response.set('Cache-Control', 'no-store').sendStatus(error.status);
};

/** Serves the browser build. Its own navigator reads every path that doesn't name a file. */
export function webApp(root: string): Router {
  const files = expressStaticGzip(root, {
    index: false,
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders: (response, file) =>
        response.setHeader(
          'Cache-Control',
          HASHED.test(relative(root, file)) ? FOR_EVER : ASK_FIRST,
        ),
    },
  });

  return Router()
    .use(files)
    .get('/{*path}', (request, response) => {
      if (extname(request.path)) response.sendStatus(404);
      else response.set('Cache-Control', ASK_FIRST).sendFile('index.html', { root });
    })
    .use(answerBadRequest);
}
