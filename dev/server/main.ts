import { join } from 'node:path';
import { NO_MODELS } from '@pfs/server/ports/models';
import { runProgram, untilAskedToStop } from '@pfs/server/program';
import { readSettings, wholeNumber } from '@pfs/server/settings/read-settings';
import { configuredModels } from '@pfs/server/settings/services';
import getPort, { portNumbers } from 'get-port';
import { z } from 'zod';
import { startBundler } from './bundler';
import { DEMO_EMAIL, seedDemo } from './demo/seed-demo';
import { ensureDevDatabase } from './dev-database';
import { sampleAssistant } from './sample-assistant';
import { startDevServer } from './start-dev-server';
import { takeStartUpTurn } from './start-up-turn';

function announce(url: string, phoneBundlerUrl?: string): void {
  console.log(`
Pet Food Scanner is ready. Open ${url}

  Sign in with any email address. Its code appears here and at ${url}/dev/mailbox
  ${DEMO_EMAIL} has Pro, two pets and three months of records.
  Things to scan, and Pro on or off: ${url}/dev`);
  if (phoneBundlerUrl)
    console.log(`  A phone's development build loads the app from ${phoneBundlerUrl}`);
  console.log('  Ctrl-C stops it.\n');
}

runProgram(async () => {
  const { PORT, PHONE_HOST: host } = readSettings(process.env, {
    PORT: wholeNumber(1, 65_535).optional(),
    PHONE_HOST: z.ipv4('must be this machine’s address on your network').optional(),
  });
  const models = configuredModels(process.env, { ...NO_MODELS, assistant: sampleAssistant });
  const endTurn = await takeStartUpTurn();
  const databaseUrl = await ensureDevDatabase();
  // A browser keeps its records by port, so the same one is preferred every time. It is not
  // production's, whose service worker would go on serving the old build in its place.
  const port = PORT ?? (await getPort({ port: portNumbers(4000, 4020) }));

  const bundler = await startBundler(host && `http://${host}:${port}`);
  const stopRequest = untilAskedToStop();
  const server = await startDevServer({
    databaseUrl,
    host,
    port,
    dataDir: join(import.meta.dirname, '../../.data/dev'),
    web: { bundlerUrl: bundler.url },
    ports: { models },
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });
  await seedDemo(server.context);
  await Promise.race([bundler.listening, bundler.exited, stopRequest]);
  await endTurn();

  console.log('Building the app. The first time takes a minute or two.');
  bundler.warmUp().then(
    () => announce(server.url, host && bundler.url.replace('localhost', host)),
    () => console.log(`The first build did not finish. The app will be at ${server.url}`),
  );

  const asked = await Promise.race([stopRequest, bundler.exited.then(() => null)]);
  await Promise.all([server.close(), bundler.stop()]);
  if (!asked) throw new Error('The bundler stopped, so the server has too.');
});
