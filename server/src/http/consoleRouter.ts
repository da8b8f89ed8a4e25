import { join } from 'node:path';
import express from 'express';
import { CONSOLE_DIRECTORY } from '../paths';

/** Serves the built console, a single-page app, at /console/. */
export function createConsoleRouter() {
  const router = express.Router();
  router.get('/', (_request, response) => response.redirect('/console/'));
  router.use(
    '/console/assets',
    express.static(join(CONSOLE_DIRECTORY, 'assets'), {
      immutable: true,
      maxAge: '1y',
      fallthrough: false,
    })
  );
  router.use('/console', express.static(CONSOLE_DIRECTORY));
  router.get('/console/*page', (_request, response) =>
    response.sendFile('index.html', { root: CONSOLE_DIRECTORY })
  );
  return router;
}
