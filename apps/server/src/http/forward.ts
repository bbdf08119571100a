import { once } from 'node:events';
import { request as send, type IncomingMessage } from 'node:http';
import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import { discardRest, paced } from './pace';

/** Passes a request to the server on this machine's `port`, and streams its reply back. */
export async function forward(port: number, request: Request, response: Response): Promise<void> {
  const { method, originalUrl: path, ip = '' } = request;
  const { connection, expect, ...headers } = request.headers;
  const outgoing = send({
    host: '127.0.0.1',
    port,
    method,
    path,
    headers: { ...headers, 'x-forwarded-for': ip },
  });
  // A reply can come, or the client can go, before the body has all been passed on.
  outgoing.on('error', () => undefined);
  response.once('close', () => outgoing.destroy());
  if (Buffer.isBuffer(request.body)) outgoing.end(request.body);
  else paced(request).pipe(outgoing);

  try {
    const [reply] = (await once(outgoing, 'response')) as [IncomingMessage];
    const { connection, 'keep-alive': keepAlive, ...replyHeaders } = reply.headers;
    await pipeline(reply, response.writeHead(reply.statusCode ?? 500, replyHeaders));
  } finally {
    discardRest(request);
  }
}
