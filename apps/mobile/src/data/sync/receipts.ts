import { handInReceipts, MAX_RECEIPTS_PER_CALL } from '@pfs/core/api/sync';
import type { ApiFailure } from '../../ports/api';
import type { Rows } from '../database/household-copy';
import type { ServerLink } from './server-link';

const COLLECTION = 'revocation-receipts';

export async function keepReceipts({ query }: Rows, receipts: string[]): Promise<void> {
  if (receipts.length === 0) return;
  await query(`insert or ignore into local_values select ?, value, 'null' from json_each(?)`, [
    COLLECTION,
    JSON.stringify(receipts),
  ]);
}

/** Tells a server that may have been restored of everyone whom this device saw lose access. */
export async function handInAllReceipts(
  { copy, api }: ServerLink,
  signal: AbortSignal,
): Promise<ApiFailure | null> {
  const kept = await copy.query<{ key: string }>(
    'select key from local_values where collection = ?',
    [COLLECTION],
  );
  while (kept.length > 0) {
    const receipts = kept.splice(0, MAX_RECEIPTS_PER_CALL).map(({ key }) => key);
    const result = await api.call(handInReceipts, { receipts }, { signal });
    if (!result.ok) return result;
  }
  return null;
}
