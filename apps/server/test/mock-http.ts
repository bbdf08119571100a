import express from 'express';
import { listen } from '../src/http/listen';

/** An express app on a free loopback port, for a test to add routes to. */
export async function startMockHttp() {
  const app = express();
  const { http, port, close } = await listen('127.0.0.1', 0);
  http.on('request', app);
  return { app, url: `http://127.0.0.1:${port}`, close: () => close(0) };
}
