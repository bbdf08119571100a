import type { Storage } from '../../ports/storage';

/**
 * Makes each open or erase wait until the database before it is closed. SQLite in a browser has no
 * file locks, so a second connection, as on a change of household, could corrupt the file.
 */
export function oneAtATime(storage: Storage): Storage {
  let free = Promise.resolve();

  function waitForTurn(): Promise<() => void> {
    const before = free;
    return new Promise((start) => {
      free = new Promise((release) => void before.then(() => start(release)));
    });
  }

  return {
    async open(owner, onWaitingForOtherTab) {
      const release = await waitForTurn();
      try {
        const { database, photoFolder } = await storage.open(owner, onWaitingForOtherTab);
        const close = () => database.close().finally(release);
        return { database: { ...database, close }, photoFolder };
      } catch (error) {
        release();
        throw error;
      }
    },
    async erase(owner) {
      const release = await waitForTurn();
      await storage.erase(owner).finally(release);
    },
  };
}
