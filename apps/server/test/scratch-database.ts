import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** The PostgreSQL server that tests and `npm run dev` make their own databases on. */
export const POSTGRES_URL =
  process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/postgres';

export function databaseUrlFor(name: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return url.href;
}

/** Runs a statement in the maintenance database, which every PostgreSQL server has. */
export async function administer(statement: string, values?: unknown[]): Promise<unknown[]> {
  const client = new pg.Client({
    connectionString: databaseUrlFor('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((cause: Error & { code?: string }) => {
    throw new Error(
      `Couldn't connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" ` +
        `(${cause.message || cause.code}). Start it, or set DATABASE_URL to its address, ` +
        'such as postgres://USER:PASSWORD@127.0.0.1:5432/postgres.',
    );
  });
  try {
    return (await client.query<object>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createScratchDatabase(): Promise<{ url: string; drop: () => Promise<void> }> {
  const name = `pfs_scratch_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  return {
    url: databaseUrlFor(name),
    async drop() {
      await administer(`drop database if exists ${name} with (force)`);
    },
  };
}
