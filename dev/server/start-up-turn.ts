import { connectAsAdministrator } from '@pfs/server/test/scratch-database';

/**
 * Waits until no other dev server is starting, and gives a function that ends this one's turn.
 * The bundler binds its port seconds after we find it free, so two at once would pick the same.
 * PostgreSQL holds the lock, since it lets go however the process ends.
 */
export async function takeStartUpTurn(
  lock = 'pet food scanner dev start',
): Promise<() => Promise<void>> {
  const client = await connectAsAdministrator();
  await client.query('select pg_advisory_lock(hashtext($1))', [lock]);
  return () => client.end();
}
