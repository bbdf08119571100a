import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Database, StorageOwner } from '../../ports/storage';

/** A hash, since SQLite in a browser allows 64 characters for the path of a database's journal. */
export async function storeNameOf({ serverUrl, userId }: StorageOwner): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${serverUrl} ${userId}`);
  return digest.slice(0, 32);
}

export async function openSqlite(fileName: string, directory?: string): Promise<Database> {
  const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directory);
  return {
    script: (statements) => database.execAsync(statements),
    query: (statement, parameters) => database.getAllAsync(statement, parameters),
    close: () => database.closeAsync(),
  };
}
