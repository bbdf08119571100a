import { BLANK_PRODUCT } from '@pfs/core/food/product';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../test/scratch-database';
import { lookUpAll } from '../../features/catalogue/look-up';
import { searchCatalogue } from '../../features/catalogue/search';
import { reindexOutdated } from '../../features/catalogue/trait-index';
import { openDatabase } from '../database';
import { migrate, MIGRATIONS } from '../migrate';

/** As release 0768e27 stored it. */
const RELEASED = {
  name: 'Lamb \u0000Dinner',
  brand: null,
  species: 'dog',
  ingredients: ['Lamb', 'rice', 'salt'],
  alsoListed: [],
  namedElsewhere: [],
  proteinPct: 9,
  fatPct: 5,
  fibrePct: null,
  moisturePct: 78,
  ashPct: null,
  kcalPerKg: 1100,
  serving: { unit: 'can', kcal: 95 },
  taurine: false,
  completeness: 'complete',
  lifeStage: null,
  doubts: [],
};
const BARCODES = ['0050000463916', '4006381333931'];

test('the release’s catalogue opens whole, with corrected species replaced, and gets indexed', async () => {
  const { url, drop } = await createScratchDatabase();
  const { db, pool } = openDatabase(url, 2);
  onTestFinished(() => db.destroy().then(drop));
  await migrate(db, Object.fromEntries(Object.entries(MIGRATIONS).slice(0, 3)));
  await pool.query(`
    insert into users (email, display_name, created_at) values ('owner@example.com', 'Owner', 0);
    insert into households (name, owner_id) select 'Home', id from users`);
  for (const species of ['dog', 'cat']) {
    await pool.query(
      `insert into catalogue_entries
        (barcode, product, species, recipe, words, entered_on, user_id, household_id)
      select $1, $2, $3, 'recipe', 'lamb dinner', '2026-12-01', owner_id, id from households`,
      [BARCODES[0], JSON.stringify({ ...RELEASED, species }), species],
    );
  }
  await pool.query(`insert into imported_products values ($1, $2, 'recipe', 'lamb dinner', null)`, [
    BARCODES[1],
    JSON.stringify({ ...RELEASED, serving: null }),
  ]);

  await migrate(db);
  const { serving, ...kept } = { ...BLANK_PRODUCT, ...RELEASED };
  const [entered, imported] = await lookUpAll(db, BARCODES, null);
  expect(entered.product).toEqual({
    ...kept,
    species: 'cat',
    servings: [{ ...serving, grams: null }],
  });
  expect(entered.listing.disagreeing).toEqual([]);
  expect(imported.product).toEqual(kept);

  await reindexOutdated({ db }, new AbortController().signal);
  const search = { query: 'lamb', species: 'dog', fits: ['beef'] };
  expect((await searchCatalogue(db, search, null)).results).toEqual([imported]);
});
