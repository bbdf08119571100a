import type { Rows } from '../database/household-copy';
import type { NewerRecords } from '../household-data';
import { countingTo, type OnProgress } from '../progress';
import { recordsInBatches, saveRecords } from './record-rows';

const IS_NEWER = `readable <> 'whole' and cells is not null`;

/** The app may have been updated since these rows came, and may now know where they belong. */
export async function indexNewerRecords({ query }: Rows, onProgress?: OnProgress): Promise<void> {
  const copies = await query<{ household: number; count: number }>(
    `select household, count(*) as count from records where ${IS_NEWER} group by household`,
    [],
  );
  const onBatch = countingTo(
    copies.reduce((total, { count }) => total + count, 0),
    onProgress,
  );
  for (const { household } of copies) {
    const rows = { query, household };
    await recordsInBatches(rows, { where: IS_NEWER }, (batch) =>
      saveRecords(rows, batch).then(() => onBatch(batch.length)),
    );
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
