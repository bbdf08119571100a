import { sql, type Kysely } from 'kysely';

interface Row {
  key: string;
  product: { serving: object | null };
}

const NEW_FIGURES = {
  calciumPct: null,
  phosphorusPct: null,
  sodiumPct: null,
  potassiumPct: null,
  magnesiumPct: null,
  omega3Pct: null,
  omega6Pct: null,
  bounds: {},
};

function upgraded({ product: { serving, ...product } }: Row): string {
  const servings = serving ? [{ ...serving, grams: null }] : [];
  return JSON.stringify({ ...product, ...NEW_FIGURES, servings });
}

/** Not in SQL, whose JSON functions refuse a product that holds an escaped NUL. */
async function upgradeProducts(db: Kysely<unknown>, name: string, key: string, keyType: string) {
  const [table, keyColumn] = [sql.table(name), sql.ref(key)];
  await sql`
    declare old_products cursor for select ${keyColumn}::text as key, product from ${table}
  `.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch 1000 from old_products`.execute(db);
    if (rows.length === 0) break;
    await sql`
      update ${table} set product = new.product::json
      from unnest(${rows.map((row) => row.key)}::${sql.raw(keyType)}[], ${rows.map(upgraded)}::text[])
        as new (key, product)
      where ${keyColumn} = new.key
    `.execute(db);
  }
  await sql`close old_products`.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table imported_products
      add countries text[] not null default '{}',
      add withdrawn boolean not null default false;

    update catalogue_entries earlier set species = latest.species
    from (
      select distinct on (barcode, household_id) id, barcode, household_id, species
      from catalogue_entries
      where species is not null and not withdrawn
      order by barcode, household_id, id desc
    ) latest
    where (earlier.barcode, earlier.household_id) = (latest.barcode, latest.household_id)
      and earlier.species is distinct from latest.species;

    create table catalogue_index (
      barcode text collate "C" primary key,
      version text collate "C" not null default '',
      traits tsvector not null default ''
    );
    create index on catalogue_index (version);
    insert into catalogue_index (barcode)
      select barcode from catalogue_entries union select barcode from imported_products;

    create table catalogue_shelves (
      shelf text collate "C" not null,
      rank smallint not null,
      barcode text collate "C" not null,
      primary key (shelf, rank, barcode)
    );
    create index on catalogue_shelves (barcode);

    create table catalogue_reports (
      user_id uuid not null references users on delete cascade,
      barcode text collate "C" not null,
      wrong text not null,
      note text not null,
      reported_on date not null,
      primary key (user_id, barcode)
    );

    create table catalogue_refresh (due_at bigint not null);
    insert into catalogue_refresh values (0);
  `.execute(db);
  await upgradeProducts(db, 'catalogue_entries', 'id', 'bigint');
  await upgradeProducts(db, 'imported_products', 'barcode', 'text');
}
