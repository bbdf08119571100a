import { DAY_MS } from '@pfs/core/values/days';
import type { Revocation } from '../../db/tables/revocations';
import type { Api } from '../../http/api';
import type { Context } from '../../http/context';
import { spend, type RateLimit } from '../../http/rate-limit';
import type { Journal } from '../../ports/journal';
import { enforce } from './enforce';
import { fromEntries, toEntry } from './entries';

const COLUMNS = ['kind', 'subject', 'expiresAt'] as const;

/** For each user and route, so that nobody can fill the journals. */
const CHANGES: RateLimit = {
  name: 'account-changes',
  uses: 500,
  perMs: DAY_MS,
  message: 'You have done that a lot today.',
};

/** One journal that is away doesn't keep the work from the others. */
async function inEach(journals: Journal[], work: (journal: Journal) => Promise<void>) {
  const failures: unknown[] = [];
  for (const journal of journals) await work(journal).catch((error) => failures.push(error));
  if (failures.length > 0) {
    throw new Error('A journal of revocations could not be read or written.', {
      cause: failures[0],
    });
  }
}

async function writeNewEntries({ db, journals }: Context): Promise<void> {
  const unwritten = await db
    .selectFrom('revocations')
    .select(COLUMNS)
    .where((where) => where.not(where.ref('journalled')))
    .execute();
  await inEach(journals, async (journal) => {
    for (const revocation of unwritten) await journal.add(toEntry(revocation));
  });
  for (const { kind, subject } of unwritten) {
    await db
      .updateTable('revocations')
      .set({ journalled: true })
      .where((where) => where.and({ kind, subject }))
      .execute();
  }
}

/** Gives the database and each journal whatever any of the others holds, and enforces it. */
export async function replayJournals(context: Context): Promise<void> {
  const { db, clock, journals } = context;
  const isOver = ({ expiresAt }: Revocation) => expiresAt !== null && expiresAt <= clock.now();

  await inEach(journals, async (journal) => {
    const unknown = new Set(await journal.list());
    const known = await db.selectFrom('revocations').select(COLUMNS).execute();
    const lost = known.map(toEntry).filter((entry) => !unknown.delete(entry));
    const recovered = fromEntries([...unknown]);
    await enforce(context, recovered);
    for (const entry of lost) await journal.add(entry);
    for (const revocation of recovered.filter(isOver)) await journal.remove(toEntry(revocation));
  });
  await writeNewEntries(context);
}

/** If a journal is away the revocation stands all the same, and upkeep writes it later. */
export function journalNewRevocations(context: Context): Promise<void> {
  return writeNewEntries(context).catch((error: unknown) =>
    context.log.error({ err: error }, 'journal write failed'),
  );
}

/** For routes that may revoke something: it is in the journals before the reply is sent. */
export function journalling(api: Api, context: Context): Api {
  return {
    ...api,
    mount(route, handler) {
      if (route.method === 'GET') return api.mount(route, handler);
      api.mount(route, async (call) => {
        if (call.caller)
          await spend(context, CHANGES, `${call.caller.userId} ${route.method} ${route.path}`);
        const reply = await handler(call);
        await journalNewRevocations(context);
        return reply;
      });
    },
  };
}
