import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { administer } from './scratch-database';

async function runTool(tool: 'pg_dump' | 'pg_restore', args: string[]): Promise<void> {
  await promisify(execFile)(tool, args).catch((error) => {
    if (error.code !== 'ENOENT') throw error;
    throw new Error(`${tool} comes with PostgreSQL, and must be on your PATH for this test.`);
  });
}

/** The commands of docs/deploying.md. Gives a function that restores into an emptied database. */
export async function dumpDatabase(databaseUrl: string, file: string) {
  await runTool('pg_dump', ['--format=custom', `--file=${file}`, databaseUrl]);
  const name = new URL(databaseUrl).pathname.slice(1);

  return async function restore() {
    await administer(`drop database ${name} with (force)`);
    await administer(`create database ${name}`);
    await runTool('pg_restore', [
      '--no-owner',
      '--single-transaction',
      `--dbname=${databaseUrl}`,
      file,
    ]);
  };
}
