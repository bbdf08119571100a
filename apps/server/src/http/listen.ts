import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

/** Longer than a proxy's usual minute, so that it never reuses a connection as we close it. */
const KEEP_ALIVE_MS = 65_000;
/** Time for the largest photo at 8 kB a second. */
const REQUEST_MS = 20 * 60_000;
const IDLE_SWEEP_MS = 50;

export interface Listener {
  http: Server;
  port: number;
  /** Takes no new connections, and gives the requests under way `graceMs` to finish. */
  close: (graceMs: number) => Promise<void>;
}

export async function listen(host: string, port: number): Promise<Listener> {
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_MS }).listen(
    port,
    host,
  );
  await once(http, 'listening');
  const address = http.address();
  if (typeof address !== 'object' || !address) throw new Error('Not listening on a port.');

  async function close(graceMs: number) {
    const sweep = setInterval(() => http.closeIdleConnections(), IDLE_SWEEP_MS);
    const deadline = setTimeout(() => http.closeAllConnections(), graceMs);
    await once(http.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
  }

  return { http, port: address.port, close };
}
