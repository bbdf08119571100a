import { returningPets, type ReturningPets } from '@pfs/core/sync/returning-pets';
import type { RecordKey } from '@pfs/core/sync/synced-record';
import type { Rows } from '../database/household-copy';
import { HAS_LISTED_KEY, keysParameter } from './record-rows';

const IS_HELD = 'deleted = 1 and cells is not null';
const TOMBSTONE = `state = 'waiting', deleted = 1, updated_at = 0, pet_id = null, kind = null,
  time = 0, barcode = null, photo_ids = null, cells = null, menu = null, food = null`;

/** Hides the records. Nothing is sent or lost until the delete is made final. */
export async function holdDeletes({ query, household }: Rows, keys: RecordKey[]): Promise<void> {
  if (keys.length === 0) return;
  await query(`update records set deleted = 1 where household = ? and ${HAS_LISTED_KEY}`, [
    household,
    keysParameter(keys),
  ]);
}

export function listHeldDeletes({ query, household }: Rows): Promise<RecordKey[]> {
  return query(`select type, id from records where household = ? and ${IS_HELD}`, [household]);
}

export async function loadReturningPets({ query, household }: Rows): Promise<ReturningPets> {
  const pets = await query<{ id: string; deleted: number }>(
    `select id, deleted from records where household = ? and type = 'pet' order by id`,
    [household],
  );
  return returningPets(pets.map(({ id, deleted }) => ({ id, isDeleted: deleted !== 0 })));
}

export async function isAnyDeleted(
  { query, household }: Rows,
  keys: RecordKey[],
): Promise<boolean> {
  const deleted = await query(
    `select 1 from records where household = ? and deleted <> 0 and ${HAS_LISTED_KEY}`,
    [household, keysParameter(keys)],
  );
  return deleted.length > 0;
}

function updateHeld({ query, household }: Rows, keys: RecordKey[], assignments: string) {
  return query<RecordKey>(
    `update records set ${assignments}
     where household = ? and ${IS_HELD} and ${HAS_LISTED_KEY} returning type, id`,
    [household, keysParameter(keys)],
  );
}

export async function undoHeldDelete(rows: Rows, key: RecordKey): Promise<boolean> {
  const restored = await updateHeld(rows, [key], 'deleted = 0');
  return restored.length > 0;
}

export async function makeDeletesFinal(rows: Rows, keys: RecordKey[]): Promise<void> {
  const deleted = await updateHeld(rows, keys, TOMBSTONE);
  for (const pet of deleted.filter(({ type }) => type === 'pet')) {
    await rows.query(`update records set ${TOMBSTONE} where household = ? and pet_id = ?`, [
      rows.household,
      pet.id,
    ]);
  }
}
