import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create function fingerprint(bytes bytea) returns text language sql immutable strict
      as $$ select left(encode(sha256(bytes), 'hex'), 32) $$;

    create table revocations (
      kind text not null,
      subject text not null,
      expires_at bigint,
      household_id uuid references households on delete set null,
      commit_number bigint,
      enforced boolean not null,
      journalled boolean not null default false,
      primary key (subject, kind)
    );
    create index on revocations (household_id, commit_number) where household_id is not null;
    create index on revocations (kind) where not enforced;
    create index on revocations (kind) where not journalled;

    alter table sync_commits add copy integer not null default 0;
    update sync_commits set copy = -1 where erased;
    alter table sync_commits drop erased;

    alter table media add bytes integer not null default 0, add missing_since bigint;
    create index on media (missing_since) where missing_since is not null;
    create index on media (id);
    create index on users (substr(uuid_send(id), 9));
  `.execute(db);
}
