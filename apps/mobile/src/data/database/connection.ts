import type { Database } from '../../ports/storage';
import { takeTurns } from './take-turns';

export type Query = Database['query'];

export interface Connection {
  query: Query;
  /** `work` must use the query that it is given: the connection's own waits for the commit. */
  transaction: <Result>(work: (query: Query) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

export async function inTransaction<Result>(
  database: Database,
  work: (query: Query) => Promise<Result>,
): Promise<Result> {
  await database.script('begin immediate');
  try {
    const result = await work(database.query);
    await database.script('commit');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and refuses to do so again.
    await database.script('rollback').catch(() => undefined);
    throw error;
  }
}

/** Runs one thing at a time, so that no statement lands inside another caller's transaction. */
export function connect(database: Database): Connection {
  const inTurn = takeTurns();
  return {
    query: (statement, parameters) => inTurn(() => database.query(statement, parameters)),
    transaction: (work) => inTurn(() => inTransaction(database, work)),
    close: () => inTurn(database.close),
  };
}
