import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pfs/core/values/days';
import type { Context } from '../../http/context';
import { revokeGrants } from '../auth/revocations';
import { recheckSubscriptions } from '../billing/subscriptions';
import { refreshCatalogue, type CatalogueSource } from '../catalogue/import/refresh';
import { reindexOutdated } from '../catalogue/trait-index';
import { NO_INVITE } from '../households/invites';
import { askForAllLostPhotos } from '../media/lost-photos';
import { removeUnusedMedia } from '../media/sweep';
import { replayJournals } from '../revocations/journal';

const EXPIRING_TABLES = [
  'emailedCodes',
  'socialFlows',
  'socialReturns',
  'sessions',
  'erasedSessions',
  'revocationJobs',
  'revocations',
  'answerReports',
] as const;

async function removeExpiredRows({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  await db.deleteFrom('rateLimits').where('expire', '<=', now).execute();
  await db.updateTable('households').set(NO_INVITE).where('inviteExpiresAt', '<=', now).execute();
}

interface Chore {
  name: string;
  everyMs: number;
  run: (context: Context, stopped: AbortSignal) => Promise<void>;
}

/** Each is safe to repeat, and to run on several servers at once. */
const CHORES: Chore[] = [
  { name: 'subscriptions', everyMs: MINUTE_MS, run: recheckSubscriptions },
  { name: 'sign-in grants', everyMs: MINUTE_MS, run: revokeGrants },
  { name: 'journals', everyMs: MINUTE_MS, run: replayJournals },
  { name: 'expired rows', everyMs: 10 * MINUTE_MS, run: removeExpiredRows },
  { name: 'catalogue index', everyMs: 10 * MINUTE_MS, run: reindexOutdated },
  { name: 'unused photos', everyMs: HOUR_MS, run: (context) => removeUnusedMedia(context) },
  { name: 'lost photos', everyMs: DAY_MS, run: askForAllLostPhotos },
];

function refreshFrom(source: CatalogueSource): Chore {
  return {
    name: 'catalogue refresh',
    everyMs: 10 * MINUTE_MS,
    run: (context, stopped) => refreshCatalogue(context, source, stopped),
  };
}

async function repeat({ name, everyMs, run }: Chore, context: Context, stopped: AbortSignal) {
  while (!stopped.aborted) {
    await run(context, stopped).catch((error: unknown) =>
      context.log.error({ chore: name, err: error }, 'upkeep failed'),
    );
    await sleep(everyMs, undefined, { signal: stopped }).catch(() => undefined);
  }
}

/** Runs every chore now and then on its schedule. `stop` waits for those under way. */
export function startUpkeep(
  context: Context,
  catalogueSource: CatalogueSource | null = null,
): { stop: () => Promise<void> } {
  const stopping = new AbortController();
  const chores = catalogueSource ? [...CHORES, refreshFrom(catalogueSource)] : CHORES;
  const running = chores.map((chore) => repeat(chore, context, stopping.signal));
  return {
    async stop() {
      stopping.abort();
      await Promise.all(running);
    },
  };
}
