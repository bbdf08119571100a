import type { SearchResult } from '@pfs/core/api/catalogue';
import type { Product } from '@pfs/core/food/product';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { searchWords } from './product-columns';

const MAX_RESULTS = 30;
const MAX_QUERY_WORDS = 8;
/** Only this many matches from each table are ranked: a common word has hundreds of thousands. */
const MAX_CANDIDATES = 200;

interface Match {
  barcode: string;
  product: Product;
  source: SearchResult['source'];
}

async function findMatches(db: Db, words: string[], householdId: string): Promise<Match[]> {
  // A single letter, as in "z/d", is a whole word: as a beginning it would match most products.
  const query = words.map((word) => (word.length > 1 ? `${word}:*` : word)).join(' & ');
  // Materialised, so that the limit can't tempt the planner to scan a table for a rare match.
  const { rows } = await sql<Match>`
    with entries as materialized (
      select id, barcode, product, household_id from catalogue_entries
      where words @@ ${query}::tsquery and not withdrawn
    ), imported as materialized (
      select barcode, product from imported_products where words @@ ${query}::tsquery
    )
    (select barcode, product, 'open-pet-food-facts' as source, false as own, 0 as id
      from imported limit ${MAX_CANDIDATES})
    union all
    (select barcode, product,
        case when household_id = ${householdId} then 'own-household' else 'other-household' end,
        household_id is not distinct from ${householdId}, id
      from entries limit ${MAX_CANDIDATES})
    order by own, id`.execute(db);
  // The last row for a barcode stands for it: the household's own, or else the newest.
  return [...new Map(rows.map((row) => [row.barcode, row])).values()];
}

/** Whole words rank above beginnings of words, and then short names above long ones. */
export async function searchCatalogue(
  db: Db,
  query: string,
  householdId: string,
): Promise<{ results: SearchResult[]; hasMore: boolean }> {
  const wanted = searchWords(query).slice(0, MAX_QUERY_WORDS);
  const matches = wanted.length > 0 ? await findMatches(db, wanted, householdId) : [];

  const results = matches
    .map(({ barcode, source, product: { name, brand, species } }) => {
      const words = searchWords(brand, name);
      const wholeWords = wanted.filter((word) => words.includes(word)).length;
      return { result: { barcode, source, name, brand, species }, wholeWords, size: words.length };
    })
    .sort((first, second) => second.wholeWords - first.wholeWords || first.size - second.size)
    .slice(0, MAX_RESULTS)
    .map(({ result }) => result);
  return { results, hasMore: matches.length > MAX_RESULTS };
}
