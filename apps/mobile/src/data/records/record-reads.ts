import { currentFood } from '@pfs/core/food/current-food';
import { momentOf } from '@pfs/core/values/moment';
import type { Rows } from '../database/household-copy';
import type { HouseholdData, RecordReads } from '../household-data';
import { FOOD_TOPICS, updaterOf, withDerivedFields } from './derived-fields';
import { createFoodBook } from './food-book';
import { countNewerRecords } from './newer-records';
import { getRecord, listRecords, tallyMeals } from './read-records';

/** Every record leaves here with its foods up to date, so no screen can show a stale copy. */
export function createRecordReads(rows: Rows, onChange: HouseholdData['onChange']): RecordReads {
  const book = createFoodBook(rows);
  const sources = { rows, book };
  onChange((changed) => {
    if (FOOD_TOPICS.some((topic) => changed.has(topic))) book.forget();
  });

  return {
    async get(type, id) {
      const record = await getRecord(rows, type, id);
      const [derived = null] = await withDerivedFields(sources, type, record ? [record] : []);
      return derived;
    },
    list: async (type, query) =>
      withDerivedFields(sources, type, await listRecords(rows, type, query)),
    async menus(query) {
      const tallies = await tallyMeals(rows, query);
      const update = await updaterOf(
        book,
        tallies.flatMap(({ last }) => last.foods),
        'eaten',
      );
      return tallies.map(({ first, last, count }) => ({
        foods: last.foods.map(update),
        mealCount: count,
        first: momentOf(first),
        last: momentOf(last),
      }));
    },
    foods: (query) => book.list(query),
    async food(scanId) {
      const facts = await book.factsOf({ scanId, barcode: null });
      return facts.scanned && currentFood(facts.scanned, facts);
    },
    currentFoods: async (copies) => copies.map(await updaterOf(book, copies, 'current')),
    newer: () => countNewerRecords(rows),
  };
}
