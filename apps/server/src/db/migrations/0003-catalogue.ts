import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table catalogue_entries (
      id bigint generated always as identity primary key,
      barcode text collate "C" not null,
      product json not null,
      species text,
      recipe text collate "C" not null,
      words tsvector not null,
      entered_on date not null,
      user_id uuid references users on delete set null,
      household_id uuid references households on delete set null,
      withdrawn boolean not null default false
    );
    create index on catalogue_entries (barcode);
    create index on catalogue_entries (user_id);
    create index on catalogue_entries (household_id);
    create index on catalogue_entries using gin (words);

    create table imported_products (
      barcode text collate "C" primary key,
      product json not null,
      recipe text collate "C" not null,
      words tsvector not null,
      entered_on date
    );
    create index on imported_products using gin (words);
  `.execute(db);
}
