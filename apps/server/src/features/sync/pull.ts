import type { SyncedRecord } from '@pfs/core/sync/synced-record';
import type { Member } from '../../http/access';
import { fromRow, RECORD_COLUMNS, type RecordRow } from './record-rows';
import type { Run } from './statements';

const PAGE_VERSIONS = 2000;
const PAGE_BYTES = 2_000_000;

export interface Pulled {
  records: SyncedRecord[];
  /** Nothing that the caller may see is missing up to this version. */
  version: number;
}

const IS_NEW_TO_CALLER = 'household_id = $1 and version > $2 and (not private or author_id = $4)';

/** A range of versions, since with LIMIT a misjudged plan sorts the whole history for each page. */
const READ_PAGE = {
  name: 'read-page',
  text: `
    select * from (
      select ${RECORD_COLUMNS}, version,
        sum(coalesce(octet_length(cells), 0)) over (order by version) as "bytesSoFar"
      from records
      where ${IS_NEW_TO_CALLER} and version <= least(
        $3, (select min(version) + ${PAGE_VERSIONS - 1} from records where ${IS_NEW_TO_CALLER}))
    ) as page where "bytesSoFar" <= ${PAGE_BYTES} order by version`,
};

/** A row that has changed since `upTo` was read is left out, and comes with the next pull. */
export async function pullPage(
  run: Run,
  { householdId, userId }: Member,
  { after, upTo }: { after: number; upTo: number },
): Promise<Pulled> {
  if (after >= upTo) return { records: [], version: upTo };
  const values = [householdId, after, upTo, userId];
  const rows = await run<RecordRow & { version: number }>(READ_PAGE, values);
  return { records: rows.map(fromRow), version: rows.at(-1)?.version ?? upTo };
}
