import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table entitlements add column replaced boolean not null default false;

    create table reviewers (
      email text primary key,
      code text not null
    );
  `.execute(db);
}
