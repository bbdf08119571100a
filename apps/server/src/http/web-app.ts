import { extname } from 'node:path';
import compression from 'compression';
import express, { type Response, type Router } from 'express';
import helmet from 'helmet';

const CONTENT_HASH = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const securityHeaders = helmet({
  xFrameOptions: { action: 'deny' },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      workerSrc: ["'self'", 'blob:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      imgSrc: ["'self'", 'blob:', 'data:'],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
});

function setCaching(response: Response, file: string): void {
  const neverChanges = CONTENT_HASH.test(file);
  response.set('Cache-Control', neverChanges ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the app's web export. Any path that is not a file's is one of the app's screens. */
export function serveWebApp(exportDir: string): Router {
  return express
    .Router()
    .use(securityHeaders, compression())
    .use(express.static(exportDir, { setHeaders: setCaching, redirect: false }))
    .get('/{*screen}', (request, response, next) => {
      if (extname(request.path) || !request.accepts('html')) return next();
      setCaching(response, 'index.html');
      response.sendFile('index.html', { root: exportDir });
    });
}
