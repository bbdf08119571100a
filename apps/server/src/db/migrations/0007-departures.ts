import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users add removed_from text;
    alter table households add erased_records bigint not null default 0;
    create index on records (household_id) where cells is not null and pet_id is null;

    alter table emailed_codes add code_expires_at bigint;
    update emailed_codes set code_expires_at = expires_at;
    alter table emailed_codes alter code_expires_at set not null;

    create table earlier_deletes (
      user_id uuid not null references users on delete cascade,
      number bigint generated always as identity,
      household_id uuid not null,
      keys text[] not null,
      primary key (user_id, number)
    );
  `.execute(db);
}
