import type { searchProducts, SearchResult } from '@pfs/core/api/catalogue';
import { readBarcode } from '@pfs/core/food/barcode';
import { findsNothingIn, madeFor, madeForAnother } from '@pfs/core/food/traits';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Db } from '../../db/database';
import { lookUpAll } from './look-up';
import { searchWords } from './product-columns';
import { fitQuery } from './trait-index';

type Search = z.output<typeof searchProducts.input>;

const MAX_RESULTS = 30;
const MAX_QUERY_WORDS = 8;
/** Only this many matches from each table are ranked: a common word has hundreds of thousands. */
const MAX_CANDIDATES = 200;
/** Bounds the work for a filter that few matches pass. */
const MAX_TRIED = 10_000;
/** People type these where a pack prints "&", a comma or another of them. */
const LINKS = 'and with in for und mit et avec au aux pour con en met'.split(' ');

/** The last word may be a link that is still being typed. */
function withoutLinks(words: string[]): string[] {
  const isLink = (word: string, index: number) =>
    index > 0 && index === words.length - 1 && word.length > 1
      ? LINKS.some((link) => link.startsWith(word))
      : LINKS.includes(word);
  return words.every(isLink) ? words : words.filter((word, index) => !isLink(word, index));
}

/** Without its "s", a word finds "Hill's", "Hills" and "hill-s" alike, and plurals their singular. */
function asBeginning(word: string): string {
  return `${word.replace(/(?<=...)s$/, '')}:*`;
}

/**
 * A single letter, as in "z/d", is a whole word unless it comes last. As a beginning it matches
 * most products, so the index is asked only for the other words.
 */
function matches(words: string[]) {
  const last = words.at(-1) ?? '';
  const indexed = (words.length > 1 && last.length === 1 ? words.slice(0, -1) : words)
    .map((word) => (word.length > 1 ? asBeginning(word) : word))
    .join(' & ');
  return sql`words @@ ${indexed}::tsquery and ts_match_vq(words, ${asBeginning(last)}::tsquery)`;
}

function passesFilters({ species, fits }: Search) {
  if (!species) return sql`true`;
  const query = fits
    ? fitQuery({ species, sensitivities: fits })
    : `!${madeForAnother(species)} | ${madeFor(species)} | ${madeFor('both')}`;
  return sql`(select traits @@ ${query}::tsquery from catalogue_index where barcode = found.barcode)`;
}

/** Whole words rank above beginnings of words, and then short names above long ones. */
async function findBarcodes(db: Db, search: Search): Promise<string[]> {
  const wanted = withoutLinks(searchWords(search.query)).slice(0, MAX_QUERY_WORDS);
  if (wanted.length === 0) return [];
  // Materialised, so that the limit can't tempt the planner to scan a table for a rare match.
  const candidatesIn = (table: string) => sql`(
    with found as materialized (
      select barcode, words from ${sql.table(table)} where ${matches(wanted)} and not withdrawn
    )
    select barcode, tsvector_to_array(words) as words from (table found limit ${MAX_TRIED}) found
    where ${passesFilters(search)} limit ${MAX_CANDIDATES}
  )`;
  const { rows } = await sql<{ barcode: string; words: string[] }>`
    ${candidatesIn('catalogue_entries')} union all ${candidatesIn('imported_products')}`.execute(
    db,
  );

  const ranked = rows
    .map(({ barcode, words }) => ({
      barcode,
      wholeWords: wanted.filter((word) => words.includes(word)).length,
      size: words.length,
    }))
    .sort((first, second) => second.wholeWords - first.wholeWords || first.size - second.size);
  return [...new Set(ranked.map(({ barcode }) => barcode))];
}

/** A barcode asks for one food, which is given whether or not it suits. */
export async function searchCatalogue(
  db: Db,
  search: Search,
  householdId: string,
): Promise<{ results: SearchResult[]; hasMore: boolean }> {
  const { query, species, fits } = search;
  const code = readBarcode(query);
  if (code.ok) return { results: await lookUpAll(db, [code.barcode], householdId), hasMore: false };

  const barcodes = await findBarcodes(db, search);
  const found = await lookUpAll(db, barcodes.slice(0, MAX_RESULTS), householdId);
  const pet = species && fits && { species, sensitivities: fits };
  return {
    results: found.filter((result) => !pet || findsNothingIn(result, pet)),
    hasMore: barcodes.length > MAX_RESULTS,
  };
}
