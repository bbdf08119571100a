import type { RevocationKind } from '../../db/tables/revocations';

/** The half of a user's id that the ids of their photos end with. */
export const markOf = (id: string) => `substr(uuid_send(${id}), 9)`;

const ACCOUNTS = `
  select id, household_id, null::bigint as expires_at, fingerprint(${markOf('id')}) as subject
  from users left join memberships on user_id = id`;

/**
 * For each kind, a query for all that could be revoked now. A subject is the same in every backup
 * that holds the thing, and differs for its successor, such as the membership of one who came back.
 */
export const SUBJECTS: Record<RevocationKind, string> = {
  account: ACCOUNTS,
  'account-leaving-records': ACCOUNTS,
  membership: `
    select user_id as id, household_id, null::bigint as expires_at, fingerprint(
      uuid_send(user_id) || uuid_send(household_id) || int8send(joined_at) || int8send(seniority)
    ) as subject from memberships`,
  session: `
    select id, household_id, expires_at, fingerprint(uuid_send(id)) as subject
    from sessions left join memberships using (user_id)`,
  invite: `
    select id, id as household_id, invite_expires_at as expires_at,
      fingerprint(uuid_send(id) || textsend(invite_code) || int8send(invite_expires_at)) as subject
    from households where invite_code is not null`,
  'cloud-copy': `
    select id, id as household_id, null::bigint as expires_at, fingerprint(uuid_send(id) || int4send(
      coalesce((select copy from sync_commits where household_id = id order by number desc limit 1), 0)
    )) as subject from households`,
};

export type Erasure = Extract<RevocationKind, `account${string}`>;

/** A subquery for how a user, or a photo's taker, deleted their account. Null if they didn't. */
export function selectErasure(id: string): string {
  return `(select min(kind) from revocations where subject = fingerprint(${markOf(id)}))`;
}
