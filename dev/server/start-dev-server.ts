import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { diskJournal } from '@pfs/server/adapters/disk-journal';
import { diskMediaStore } from '@pfs/server/adapters/disk-media-store';
import { smtpMailer } from '@pfs/server/adapters/smtp-mailer';
import { createServer } from '@pfs/server/create-server';
import { startUpkeep } from '@pfs/server/features/upkeep/upkeep';
import type { Context, Ports } from '@pfs/server/http/context';
import { listen } from '@pfs/server/http/listen';
import { serveWebApp } from '@pfs/server/http/web-app';
import { createLog } from '@pfs/server/log';
import type { Mail } from '@pfs/server/ports/mailer';
import { NO_MODELS } from '@pfs/server/ports/models';
import express from 'express';
import linkScheme from '../mobile/link-scheme.json' with { type: 'json' };
import { seedCatalogue } from '../samples/seed-catalogue';
import { proxyToBundler } from './bundler-proxy';
import { devControls } from './dev-controls';
import { localSignIn } from './local-sign-in';
import { startMailCatcher } from './mail-catcher';
import { sampleAssistant } from './sample-assistant';

interface DevServerOptions {
  databaseUrl: string;
  /** 0 picks a free port. */
  port: number;
  /** One of this machine's addresses. Without it, only this machine can connect. */
  host?: string;
  dataDir: string;
  web: { bundlerUrl: string } | { exportDir: string };
  /** With 1, each test can name its own address in X-Forwarded-For. */
  proxyHops?: number;
  /** Replace the usual stand-ins. */
  ports?: Partial<Ports>;
  onMail?: (mail: Mail) => void;
}

export interface DevServer {
  url: string;
  context: Context;
  close: () => Promise<void>;
}

/** Kept on disk so that sign-ins outlive a restart. */
async function lastingSecret(dataDir: string): Promise<string> {
  const file = join(dataDir, 'secret');
  await mkdir(dataDir, { recursive: true });
  if (!existsSync(file)) await writeFile(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(file, 'utf8');
}

/** The real server with its stand-ins, the dev controls and the web app, all on one origin. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, host, dataDir, web, proxyHops = 0, onMail } = options;
  const listener = await listen(host ?? '127.0.0.1', options.port);
  const url = `http://${host ?? 'localhost'}:${listener.port}`;
  const mailCatcher = await startMailCatcher({ onMail });
  const signIn = localSignIn(url);
  const mediaDir = join(dataDir, 'media');
  await mkdir(mediaDir, { recursive: true });

  const server = await createServer(
    {
      databaseUrl,
      poolSize: 5,
      secret: await lastingSecret(dataDir),
      publicUrl: url,
      linkScheme,
      proxyHops,
      requestsPerMinute: 6000,
      webDir: null,
    },
    {
      clock: Date,
      mailer: smtpMailer({ url: mailCatcher.smtpUrl, from: 'codes@example.com' }),
      mediaStore: diskMediaStore(mediaDir),
      journals: [diskJournal(join(dataDir, 'journal'))],
      identityProviders: signIn.providers,
      purchaseVerifiers: {},
      models: { ...NO_MODELS, assistant: sampleAssistant },
      monitor: null,
      ...options.ports,
    },
    createLog('warn'),
  );
  await seedCatalogue(server.context.db);
  const upkeep = startUpkeep(server.upkeepContext);

  const stopping = new AbortController();
  const webApp =
    'exportDir' in web
      ? serveWebApp(web.exportDir)
      : proxyToBundler(web.bundlerUrl, listener.http, stopping.signal);
  const controls = devControls(server.context, mailCatcher.messages);
  listener.http.on('request', express().use(controls, signIn.router, server.app, webApp));

  return {
    url,
    context: server.context,
    async close() {
      stopping.abort();
      await Promise.all([listener.close(0), upkeep.stop()]);
      await Promise.all([server.close(), mailCatcher.close()]);
    },
  };
}
