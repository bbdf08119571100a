import { Migrator, type Migration } from 'kysely';
import { openDatabase, type Db } from './database';
import * as accounts from './migrations/0001-accounts';
import * as sync from './migrations/0002-sync';
import * as catalogue from './migrations/0003-catalogue';
import * as restores from './migrations/0004-restores';
import * as answerReports from './migrations/0005-answer-reports';
import * as catalogueIndex from './migrations/0006-catalogue-index';
import * as departures from './migrations/0007-departures';
import * as recordFormat2 from './migrations/0008-record-format-2';
import * as stores from './migrations/0009-stores';
import { certificateAdvice } from './tls';

export const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-sync': sync,
  '0003-catalogue': catalogue,
  '0004-restores': restores,
  '0005-answer-reports': answerReports,
  '0006-catalogue-index': catalogueIndex,
  '0007-departures': departures,
  '0008-record-format-2': recordFormat2,
  '0009-stores': stores,
};

/** One transaction under an advisory lock, so servers that start together migrate once. */
export async function migrate(db: Db, migrations = MIGRATIONS): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error)
    throw new Error(
      `The database at DATABASE_URL could not be reached or migrated.${certificateAdvice(error)}`,
      {
        cause: error,
      },
    );
}

export async function withMigratedDatabase<Result>(
  url: string,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const { db } = openDatabase(url, 2);
  try {
    await migrate(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}
