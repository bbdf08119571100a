import { chooseListing, type Candidate } from '@pfs/core/food/choose-listing';
import type { ListedProduct } from '@pfs/core/food/listing';
import type { Product } from '@pfs/core/food/product';
import type { Day } from '@pfs/core/values/schemas';
import type pg from 'pg';
import { CALLER_COLUMNS, type CallerRow } from '../../http/access';

type LookUpRow = CallerRow & { entries: Candidate[] | null } & (
    { product: null } | { product: Product; recipe: string; enteredOn: Day | null }
  );

/**
 * One row for each recipe, however many households confirmed it. A user who moves between
 * households is one source, and an entry whose author has deleted their account vouches for nothing.
 */
const LOOK_UP = `
  select ${CALLER_COLUMNS}, imported.product, imported.recipe, imported.entered_on as "enteredOn", (
    select json_agg(json_build_object(
      'source', case when own_id is null then 'other-household' else 'own-household' end,
      'product', entry.product,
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
      where barcode = $2 and not withdrawn
      group by recipe, species
    ) recipes
    join catalogue_entries entry on entry.id = coalesce(own_id, newest_id)
  ) as entries
  from callers
  left join imported_products imported on imported.barcode = $2
  where session_id = $1`;

export async function readLookUpRow(
  pool: pg.Pool,
  sessionId: string,
  barcode: string,
): Promise<LookUpRow | undefined> {
  const query = { name: 'look-up-product', text: LOOK_UP, values: [sessionId, barcode] };
  return (await pool.query<LookUpRow>(query)).rows[0];
}

export function listedProductOf(row: LookUpRow): ListedProduct | null {
  const candidates = [...(row.entries ?? [])];
  if (row.product) {
    const { product, recipe, enteredOn } = row;
    candidates.push({ source: 'open-pet-food-facts', product, recipe, enteredOn, sources: 1 });
  }
  return chooseListing(candidates);
}
