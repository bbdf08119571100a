import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table sync_commits (
      household_id uuid not null references households on delete cascade,
      number bigint not null,
      tag uuid not null,
      last_version bigint not null,
      highest_stamp bigint not null,
      stored_bytes bigint not null,
      erased boolean not null default false,
      primary key (household_id, number)
    );

    create table records (
      household_id uuid not null references households on delete cascade,
      type text not null,
      id uuid not null,
      version bigint not null,
      author_id uuid references users on delete set null,
      private boolean not null,
      pet_id uuid,
      photo_ids uuid[],
      cells text,
      primary key (id, type, household_id)
    );
    create index on records (household_id, version);
    create index on records (household_id) where type = 'pet' and cells is null;
    create index on records (pet_id) where pet_id is not null;
    create index on records (author_id) where author_id is not null;
    create index on records using gin (photo_ids) where photo_ids is not null;

    create table media (
      household_id uuid not null,
      id uuid not null,
      uploader_id uuid references users on delete set null,
      primary key (household_id, id)
    );
    create index on media (uploader_id);
  `.execute(db);
}
