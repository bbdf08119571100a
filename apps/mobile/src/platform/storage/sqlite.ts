import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { Database, SqlValue, StorageOwner } from '../../ports/storage';

/** A hash, since SQLite in a browser allows 64 characters for the path of a database's journal. */
export async function storeNameOf({ serverUrl, userId }: StorageOwner): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${serverUrl} ${userId}`);
  return digest.slice(0, 32);
}

/** Statements stay prepared, which saves two of the three to five round trips that a query takes. */
export async function openSqlite(fileName: string, directory?: string): Promise<Database> {
  const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directory);
  const idleByText = new Map<string, SQLiteStatement[]>();

  async function query<Row>(text: string, parameters: SqlValue[]): Promise<Row[]> {
    const idle = idleByText.get(text) ?? [];
    idleByText.set(text, idle);
    const statement = idle.pop() ?? (await database.prepareAsync(text));
    try {
      const result = await statement.executeAsync<Row>(parameters);
      const rows = await result.getAllAsync();
      idle.push(statement);
      return rows;
    } catch (error) {
      // A failed statement reports its error again on its next use, or here.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    script: (statements) => database.execAsync(statements),
    query,
    async close() {
      await Promise.all([...idleByText.values()].flat().map((idle) => idle.finalizeAsync()));
      idleByText.clear();
      await database.closeAsync();
    },
  };
}
