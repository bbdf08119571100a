import type { Database } from '../../ports/storage';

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

function settled(...work: Promise<unknown>[]): Promise<void> {
  return Promise.allSettled(work).then(() => undefined);
}

/** Reads overlap one another. A write runs alone, so nothing lands inside another's transaction. */
export function connect(database: Database): Connection {
  let writesDone = Promise.resolve();
  let allDone = Promise.resolve();

  function reading<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = writesDone.then(work);
    allDone = settled(allDone, result);
    return result;
  }

  function writing<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = allDone.then(work);
    writesDone = allDone = settled(result);
    return result;
  }

  return {
    query(statement, parameters) {
      const inTurn = statement.startsWith('select') ? reading : writing;
      return inTurn(() => database.query(statement, parameters));
    },
    transaction: (work) => writing(() => inTransaction(database, work)),
    close: () => writing(database.close),
  };
}
