import { APP_LINK_SCHEME } from '@pfs/core/api/auth';
import express, { type Express } from 'express';
import type { Logger } from 'pino';
import { openDatabase, SERVING_DEADLINES, type Deadlines } from './db/database';
import { migrate } from './db/migrate';
import { mountAccountRoutes } from './features/account/routes';
import { mountAssistantRoutes } from './features/assistant/routes';
import { mountAuthRoutes, mountSocialRoutes } from './features/auth/routes';
import { mountBillingRoutes } from './features/billing/routes';
import { mountCatalogueRoutes } from './features/catalogue/routes';
import { mountHouseholdRoutes } from './features/households/routes';
import { mountLabelRoutes } from './features/labels/routes';
import { mountMediaRoutes } from './features/media/routes';
import { mountMonitoringRoutes } from './features/monitoring/routes';
import { journalling, replayJournals } from './features/revocations/journal';
import { mountRevocationRoutes } from './features/revocations/routes';
import { mountSyncRoutes } from './features/sync/routes';
import { createApi, type Api, type Endpoint } from './http/api';
import type { Context, Ports } from './http/context';
import { errorHandler } from './http/error-handler';
import type { HandOver } from './http/heavy-lane';
import { deriveKeys } from './http/keys';
import { Refused } from './http/refusal';
import { serveWebApp } from './http/web-app';

type Feature = (api: Api, context: Context) => void;

function revoking(mountFeature: Feature): Feature {
  return (api, context) => mountFeature(journalling(api, context), context);
}

/** Express tries routes in order, so the busiest come first. */
const FEATURES: Feature[] = [
  revoking(mountSyncRoutes),
  mountCatalogueRoutes,
  mountMediaRoutes,
  revoking(mountAccountRoutes),
  revoking(mountAuthRoutes),
  mountSocialRoutes,
  revoking(mountHouseholdRoutes),
  mountRevocationRoutes,
  mountBillingRoutes,
  mountLabelRoutes,
  mountAssistantRoutes,
  mountMonitoringRoutes,
];

const UPKEEP_POOL_SIZE = 3;

export interface ServerSettings {
  databaseUrl: string;
  poolSize: number;
  secret: string;
  publicUrl: string;
  /** Of links into the phone app, unless that is the store's. */
  linkScheme?: string;
  /** How many proxies in front of the server may be believed about a client's address. */
  proxyHops: number;
  requestsPerMinute: number;
  /** The app's web export, or null to serve only the API. */
  webDir: string | null;
  deadlines?: Deadlines;
  handOver?: HandOver;
}

export interface Server {
  app: Express;
  context: Context;
  /** Has connections of its own, with no deadlines. */
  upkeepContext: Context;
  endpoints: readonly Endpoint[];
  close: () => Promise<void>;
}

export async function createServer(
  settings: ServerSettings,
  ports: Ports,
  log: Logger,
): Promise<Server> {
  const { databaseUrl, poolSize, publicUrl, deadlines = SERVING_DEADLINES } = settings;
  const { linkScheme = APP_LINK_SCHEME } = settings;
  const shared = { ...ports, keys: deriveKeys(settings.secret), log, publicUrl, linkScheme };
  const context = { ...shared, ...openDatabase(databaseUrl, poolSize, deadlines) };
  const upkeepContext = { ...shared, ...openDatabase(databaseUrl, UPKEEP_POOL_SIZE) };
  await migrate(upkeepContext.db);
  await replayJournals(upkeepContext);

  const app = express().disable('x-powered-by').set('trust proxy', settings.proxyHops);
  const api = createApi(app, context, settings.requestsPerMinute, settings.handOver);
  for (const mountFeature of FEATURES) mountFeature(api, context);
  app.use('/api', () => {
    throw new Refused('not-found', 'There is no such route. The app may need an update.');
  });
  if (settings.webDir) app.use(serveWebApp(settings.webDir));
  app.use(errorHandler(log));

  async function close() {
    await Promise.all([context.pool.end(), upkeepContext.pool.end()]);
  }
  return { app, context, upkeepContext, endpoints: api.endpoints, close };
}
