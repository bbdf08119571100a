import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const USUAL_PORT = 8081;
const POLL_MS = 250;

const OFFLINE_AND_UNATTENDED = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_WEB_SETUP: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Expo's start-up chatter, which includes its own address, where the app has no API to talk to. */
const CHATTER = /^$|Waiting on|Skipping|Starting project|Logs for your|\[expo-iap\]/;

export interface Bundler {
  url: string;
  listening: Promise<unknown>;
  exited: Promise<unknown>;
  /** Resolves once the web app has been built, so that the first visit is not a blank wait. */
  warmUp: () => Promise<void>;
  stop: () => Promise<void>;
}

async function pageWhenUp(url: string): Promise<string> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response) return response.text();
    await sleep(POLL_MS, undefined, { ref: false });
  }
}

/** Starts Metro on the dev entry point. With `phoneServerUrl`, phones on the network can load it. */
export async function startBundler(phoneServerUrl?: string): Promise<Bundler> {
  const port = await getPort({ port: USUAL_PORT });
  const url = `http://localhost:${port}`;
  const reach = phoneServerUrl ? '--lan' : '--localhost';
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', '--web', reach, '--port', `${port}`], {
    cwd: join(import.meta.dirname, '../mobile'),
    env: { ...process.env, ...OFFLINE_AND_UNATTENDED, EXPO_PUBLIC_SERVER_URL: phoneServerUrl },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  process.once('exit', () => expo.kill());
  for (const stream of [expo.stdout, expo.stderr]) {
    createInterface(stream).on('line', (line) => {
      if (!CHATTER.test(line)) console.log(line);
    });
  }
  const exited = once(expo, 'exit');
  const page = pageWhenUp(url);

  return {
    url,
    listening: page,
    exited,
    async warmUp() {
      const script = /<script src="([^"]+)"/.exec(await page)?.[1];
      if (script) await (await fetch(url + script)).arrayBuffer();
    },
    async stop() {
      expo.kill();
      await exited;
    },
  };
}
