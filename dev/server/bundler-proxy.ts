import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import { createProxyMiddleware } from 'http-proxy-middleware';

/** Serves Metro's pages and its reload sockets from the API's origin, as in production. */
export function proxyToBundler(bundlerUrl: string, http: Server, stopped: AbortSignal) {
  const proxy = createProxyMiddleware({ target: bundlerUrl });

  const sockets = new Set<Socket>();
  http.on('upgrade', (request, socket: Socket, head: Buffer) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    proxy.upgrade(request, socket, head);
  });
  // A closing HTTP server waits for upgraded sockets, and never ends them itself.
  stopped.addEventListener('abort', () => sockets.forEach((socket) => socket.destroy()));
  return proxy;
}
