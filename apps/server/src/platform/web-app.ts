import { join } from 'node:path';
import express, { Router } from 'express';

/** Serves the browser build. Its own navigator reads every path that isn't a file. */
export function webApp(root: string): Router {
  return Router()
    .use(express.static(root, { index: false }))
    .get('/{*path}', (_request, response) => response.sendFile(join(root, 'index.html')));
}
