import type { Rows } from '../database/household-copy';
import type { NewerRecords } from '../household-data';
import { recordsInBatches, saveRecords } from './record-rows';

const IS_NEWER = `readable <> 'whole' and cells is not null`;

/** The app may have been updated since these rows came, and may now know where they belong. */
export async function indexNewerRecords({ query }: Rows): Promise<void> {
  const copies = await query<{ household: number }>(
    `select distinct household from records where ${IS_NEWER}`,
    [],
  );
  for (const { household } of copies) {
    const rows = { query, household };
    await recordsInBatches(rows, { where: IS_NEWER }, (batch) => saveRecords(rows, batch));
  }
}

export async function countNewerRecords({ query, household }: Rows): Promise<NewerRecords> {
  const [counts] = await query<NewerRecords>(
    `select count(*) as count, count(*) filter (where type = 'pet' and readable = 'none') as hiddenPets
     from records where household = ? and ${IS_NEWER} and +deleted = 0`,
    [household],
  );
  if (!counts) throw new Error('The records could not be counted.');
  return counts;
}
