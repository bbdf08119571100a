import compression from 'compression';
import type { Response } from 'express';

const COMPRESS_FROM_BYTES = 4096;
const compress = compression();

/** Leaner than `response.json`: no ETag to hash, and no compression set up for a small reply. */
export function sendJson(response: Response, status: number, value: unknown): void {
  const body = JSON.stringify(value);
  const bytes = Buffer.byteLength(body);
  const send = () => {
    response.writeHead(status, {
      'Content-Type': 'application/json; charset=utf-8',
      'Content-Length': bytes,
      'Cache-Control': 'no-store',
      'X-Content-Type-Options': 'nosniff',
    });
    response.end(body);
  };

  if (bytes < COMPRESS_FROM_BYTES) send();
  else compress(response.req, response, send);
}
