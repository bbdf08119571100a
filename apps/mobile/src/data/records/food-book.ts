import { alsoChecking, type FoodFacts } from '@pfs/core/food/current-food';
import type { Food } from '@pfs/core/food/food';
import type { Rows } from '../database/household-copy';
import type { RecordQuery, ScannedFood } from '../household-data';
import { filterOf, getRecord, orderOf } from './read-records';
import { selectScannedFoods } from './scanned-foods';

const IS_LIVE_SCAN = `type = 'scan' and deleted = 0`;
const NO_FACTS: FoodFacts = { scanned: null, versions: [], twins: [] };

function plainFood({ id, syncState, createdAt, petIds, saved, ...food }: ScannedFood): Food {
  return food;
}

function twinsOf(food: ScannedFood, among: ScannedFood[]): ScannedFood[] {
  return among.filter(({ id, barcode }) => barcode === food.barcode && id !== food.id);
}

/** Knows what the household's scans now say of any food. It remembers until told to forget. */
export function createFoodBook(rows: Rows) {
  let known = new Map<string, Promise<unknown>>();

  function remembering<Result>(key: string, load: () => Promise<Result>): Promise<Result> {
    const loaded = known;
    if (!loaded.has(key)) {
      const loading = load();
      loaded.set(key, loading);
      loading.catch(() => loaded.delete(key));
    }
    return loaded.get(key) as Promise<Result>;
  }

  /** Members who are apart can each scan a barcode. Their scans are then one food. */
  const scansSharingBarcodes = () =>
    remembering('twins', () =>
      selectScannedFoods(
        rows,
        `${IS_LIVE_SCAN} and barcode in (
           select barcode from records where household = ?1 and ${IS_LIVE_SCAN} and barcode is not null
           group by barcode having count(*) > 1
         ) order by barcode, time, id`,
        [],
      ),
    );

  async function loadFacts(scanId: string, copiedBarcode: string | null): Promise<FoodFacts> {
    const [[scanned], kept, sharing] = await Promise.all([
      selectScannedFoods(rows, `${IS_LIVE_SCAN} and id = ?`, [scanId]),
      getRecord(rows, 'keptFood', scanId),
      scansSharingBarcodes(),
    ]);
    const versions = kept?.versions ?? [];
    if (scanned) return { scanned: plainFood(scanned), versions, twins: twinsOf(scanned, sharing) };

    const barcode = versions.at(-1)?.food.barcode ?? copiedBarcode;
    const withBarcode = `${IS_LIVE_SCAN} and barcode = ? order by time, id`;
    const twins = barcode === null ? [] : await selectScannedFoods(rows, withBarcode, [barcode]);
    return { scanned: null, versions, twins };
  }

  return {
    factsOf: async ({ scanId, barcode }: Pick<Food, 'scanId' | 'barcode'>) =>
      scanId === null
        ? NO_FACTS
        : remembering(`${scanId} ${barcode}`, () => loadFacts(scanId, barcode)),

    async list(query: RecordQuery = {}): Promise<ScannedFood[]> {
      const { filter, parameters } = filterOf('scan', query);
      const [foods, sharing] = await Promise.all([
        selectScannedFoods(rows, `${filter} ${orderOf(query)}`, parameters),
        scansSharingBarcodes(),
      ]);
      return foods.map((food) => ({ ...food, ...alsoChecking(food, twinsOf(food, sharing)) }));
    },

    forget() {
      known = new Map();
    },
  };
}

export type FoodBook = ReturnType<typeof createFoodBook>;
