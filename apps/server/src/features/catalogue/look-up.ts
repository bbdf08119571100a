import type { SearchResult } from '@pfs/core/api/catalogue';
import { chooseListing, type Candidate } from '@pfs/core/food/choose-listing';
import type { ListedProduct } from '@pfs/core/food/listing';
import type { Product } from '@pfs/core/food/product';
import type { Day } from '@pfs/core/values/schemas';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Db } from '../../db/database';
import { CALLER_COLUMNS, type CallerRow } from '../../http/access';

export type VersionsRow = { entries: (Candidate & Pick<Product, 'species'>)[] | null } & (
  { product: null } | { product: Product; recipe: string; enteredOn: Day | null }
);

/**
 * Every version of `sought.barcode`, as `callers.household_id` sees them: one for each recipe,
 * however many households confirmed it. A user who moves between households is one source, and an
 * entry whose author has deleted their account vouches for nothing.
 */
export const VERSION_COLUMNS = `
  imported.product, imported.recipe, imported.entered_on as "enteredOn", (
    select json_agg(json_build_object(
      'source', case when own_id is null then 'other-household' else 'own-household' end,
      'product', entry.product,
      'species', entry.species,
      'recipe', entry.recipe,
      'enteredOn', entry.entered_on,
      'sources', sources
    ) order by entry.id desc)
    from (
      select
        least(count(distinct user_id), count(distinct household_id)) as sources,
        max(id) filter (where household_id = callers.household_id) as own_id,
        max(id) as newest_id
      from catalogue_entries
      where barcode = sought.barcode and not withdrawn
      group by recipe, species
    ) recipes
    join catalogue_entries entry on entry.id = coalesce(own_id, newest_id)
  ) as entries`;
export const JOIN_IMPORTED = `
  left join imported_products imported
    on imported.barcode = sought.barcode and not imported.withdrawn`;

const LOOK_UP = `
  select ${CALLER_COLUMNS}, ${VERSION_COLUMNS}
  from callers cross join (select $2::text as barcode) sought ${JOIN_IMPORTED}
  where session_id = $1`;

export async function readLookUpRow(
  pool: pg.Pool,
  sessionId: string,
  barcode: string,
): Promise<(CallerRow & VersionsRow) | undefined> {
  const query = { name: 'look-up-product', text: LOOK_UP, values: [sessionId, barcode] };
  return (await pool.query<CallerRow & VersionsRow>(query)).rows[0];
}

export function listedProductOf(row: VersionsRow): ListedProduct | null {
  const candidates = (row.entries ?? []).map(({ species, ...entry }): Candidate => ({
    ...entry,
    product: { ...entry.product, species },
  }));
  if (row.product) {
    const { product, recipe, enteredOn } = row;
    candidates.push({ source: 'open-pet-food-facts', product, recipe, enteredOn, sources: 1 });
  }
  return chooseListing(candidates);
}

export function resultsOf(rows: (VersionsRow & { barcode: string })[]): SearchResult[] {
  return rows.flatMap((row) => {
    const listed = listedProductOf(row);
    return listed ? { barcode: row.barcode, ...listed } : [];
  });
}

/** In the order given, without those that the catalogue doesn't have. */
export async function lookUpAll(
  db: Db,
  barcodes: string[],
  householdId: string | null,
): Promise<SearchResult[]> {
  const { rows } = await sql<VersionsRow & { barcode: string }>`
    select sought.barcode, ${sql.raw(VERSION_COLUMNS)}
    from (select ${householdId}::uuid as household_id) callers
    cross join unnest(${barcodes}::text[]) with ordinality as sought (barcode, place)
    ${sql.raw(JOIN_IMPORTED)}
    order by place`.execute(db);
  return resultsOf(rows);
}
