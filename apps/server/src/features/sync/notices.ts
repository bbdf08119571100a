import type { SyncPage } from '@pfs/core/api/sync';
import type { Revocation } from '../../db/tables/revocations';
import type { Keys } from '../../http/keys';
import { toReceipt } from '../revocations/entries';
import type { Run } from './statements';

type Notices = Pick<SyncPage, 'receipts' | 'wantedPhotoIds'>;

const READ_NOTICES = {
  name: 'read-notices',
  text: `
    select
      array(select json_build_object('kind', kind, 'subject', subject, 'expiresAt', expires_at)
            from revocations where household_id = $1 and commit_number > $2) as revocations,
      array(select id from media where household_id = $1 and missing_since is not null) as "photoIds"`,
};

/** What a device hears besides records. Each comes with a commit, so an idle sync reads nothing. */
export async function readNotices(
  run: Run,
  keys: Keys,
  { householdId, after, upTo }: { householdId: string; after: number; upTo: number },
): Promise<Notices> {
  const rows =
    after < upTo
      ? await run<{ revocations: Revocation[]; photoIds: string[] }>(READ_NOTICES, [
          householdId,
          after,
        ])
      : [];
  return {
    receipts: rows.flatMap(({ revocations }) => revocations.map((each) => toReceipt(keys, each))),
    wantedPhotoIds: rows.flatMap(({ photoIds }) => photoIds),
  };
}
