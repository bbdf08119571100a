import { setImmediate as letRequestsIn } from 'node:timers/promises';
import type { SearchResult } from '@pfs/core/api/catalogue';
import type { Eater } from '@pfs/core/food/findings';
import { foodKind, type FoodKind } from '@pfs/core/food/food-kind';
import { traitsAgainst, traitsOf, traitsOfTag, type Trait } from '@pfs/core/food/traits';
import { RULES_EDITION } from '@pfs/core/reading/edition';
import { speciesSchema, type Species } from '@pfs/core/values/species';
import { COMMON_TAGS } from '@pfs/core/vocabulary/sensitivity-tags';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { homeCountries } from './countries';
import { lookUpAll } from './look-up';

const BATCH_SIZE = 200;
/** More than any count of common allergens. */
const RANK_WITHOUT_ANALYSIS = 100;

/** An empty `country` is the shelf of all countries. */
export function shelfName(species: Species, kind: FoodKind, country: string): string {
  return `${species} ${kind} ${country}`;
}

/** A `tsquery` that the traits of a food match if it fits this pet. */
export function fitQuery(pet: Eater): string {
  return `!(${traitsAgainst(pet).join('|')})`;
}

/**
 * A shelf starts with the foods that hold the fewest common allergens, so a search for any pet
 * ends early. A food with no name can't be bought, and is on none.
 */
export function indexEntryOf(result: SearchResult, soldIn: string[]) {
  const { barcode, product } = result;
  const traits = traitsOf(result);
  const hasAny = (sought: Trait[]) => sought.some((trait) => traits.includes(trait));
  const kind = product.name === null ? null : foodKind(product);
  const countries = soldIn.length > 0 ? soldIn : homeCountries(barcode);

  const shelves = speciesSchema.options.flatMap((species) => {
    if (!kind || !product.species || hasAny(traitsAgainst({ species, sensitivities: [] })))
      return [];
    const allergens = COMMON_TAGS[species].filter((tag) => hasAny(traitsOfTag(tag)));
    const rank = allergens.length + (product.proteinPct === null ? RANK_WITHOUT_ANALYSIS : 0);
    return ['', ...countries].map((country) => ({
      shelf: shelfName(species, kind, country),
      rank,
      barcode,
    }));
  });
  return { barcode, traits: traits.join(' '), shelves };
}

/** To be called in the transaction that changes what these barcodes give. */
export async function reindex(db: Db, barcodes: string[]): Promise<void> {
  // This locks the rows before they are read, so that of two writers the later sees both changes.
  await sql`
    insert into catalogue_index (barcode, version)
    select unnest(${barcodes}::text[]), ${RULES_EDITION}
    on conflict (barcode) do update set version = excluded.version`.execute(db);
  const imported = await db
    .selectFrom('importedProducts')
    .select(['barcode', 'countries'])
    .where('barcode', '=', sql<string>`any(${barcodes})`)
    .execute();
  const soldIn = new Map(imported.map(({ barcode, countries }) => [barcode, countries]));

  const entries = [];
  for (const result of await lookUpAll(db, barcodes, null)) {
    entries.push(indexEntryOf(result, soldIn.get(result.barcode) ?? []));
    await letRequestsIn();
  }
  const shelves = entries.flatMap((entry) => entry.shelves);
  await sql`delete from catalogue_shelves where barcode = any(${barcodes})`.execute(db);
  await sql`
    with shelved as (
      insert into catalogue_shelves
      select * from json_populate_recordset(null::catalogue_shelves, ${JSON.stringify(shelves)})
    )
    update catalogue_index set traits = new.traits
    from json_populate_recordset(null::catalogue_index, ${JSON.stringify(entries)}) new
    where catalogue_index.barcode = new.barcode`.execute(db);
}

/** Brings rows that another vocabulary indexed up to date. Servers share the work. */
export async function reindexOutdated({ db }: { db: Db }, stopped: AbortSignal): Promise<void> {
  let isDone = false;
  while (!isDone && !stopped.aborted) {
    isDone = await db.transaction().execute(async (transaction) => {
      // An index can't serve "<>".
      const { rows } = await sql<{ barcode: string }>`
        select barcode from catalogue_index
        where version < ${RULES_EDITION} or version > ${RULES_EDITION}
        limit ${BATCH_SIZE} for update skip locked`.execute(transaction);
      const barcodes = rows.map(({ barcode }) => barcode);
      if (barcodes.length > 0) await reindex(transaction, barcodes);
      return barcodes.length === 0;
    });
  }
}
