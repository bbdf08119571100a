import { randomBytes } from 'node:crypto';
import pg from 'pg';

const LOCAL_POSTGRES = 'postgres://postgres@127.0.0.1:5432/postgres';
const EXAMPLE = 'such as postgres://USER:PASSWORD@127.0.0.1:5432/postgres';

/** The PostgreSQL server that tests and `npm run dev` make their own databases on. */
export function postgresUrl(): URL {
  const address = process.env.DATABASE_URL || LOCAL_POSTGRES;
  if (!address.startsWith('postgres') || !URL.canParse(address)) {
    throw new Error(`DATABASE_URL must be an address ${EXAMPLE}.`);
  }
  return new URL(address);
}

export function databaseUrlFor(name: string): string {
  const url = postgresUrl();
  url.pathname = name;
  return url.href;
}

/** Connects to the maintenance database, which every PostgreSQL server has. */
export async function connectAsAdministrator(): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrlFor('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((cause: Error & { code?: string }) => {
    throw new Error(
      `Couldn't connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" ` +
        `(${cause.message || cause.code}). Start it, or set DATABASE_URL to its address, ${EXAMPLE}.`,
    );
  });
  return client;
}

export async function administer(statement: string, values?: unknown[]): Promise<unknown[]> {
  const client = await connectAsAdministrator();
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
