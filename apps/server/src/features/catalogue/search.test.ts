import { confirmProduct, findAlternatives, searchProducts } from '@pfs/core/api/catalogue';
import { BLANK_PRODUCT } from '@pfs/core/food/product';
import { afterAll, describe, expect, test } from 'vitest';
import { barcodeAt } from '../../../test/barcode-at';
import { ok, startTestServer } from '../../../test/test-server';
import { importCatalogue } from './import/import-catalogue';
import { reindexOutdated } from './trait-index';

const server = await startTestServer();
const [owner, neighbour] = await Promise.all([server.signUpOwner(), server.signUpOwner()]);
afterAll(() => server.close());

const DRY = 'rice, peas, sunflower oil, salt. Crude protein 25%, moisture 10%';
const food = (product_name, first, fields = {}) => ({
  product_name,
  brands: 'Meadow',
  categories_tags: ['en:dog-food'],
  ingredients_text: `${first}, ${DRY}`,
  ...fields,
});
const RECORDS = [
  food('Lamb & Rice', 'Lamb', { brands: 'Miller’s' }),
  food('Pâté d’agneau z/d', 'Lamb', { brands: 'miller-s', categories_tags: ['en:cat-food'] }),
  food('Venison', 'Venison'),
  food('Salmon', 'Salmon', { countries_tags: ['en:united-kingdom', 'en:germany'] }),
  food('Beef', 'Beef, wheat', { code: barcodeAt(1, 871) }),
  food('Chicken', 'Chicken fat'),
  food('Vague', 'Meat and animal derivatives'),
  food('Oniony', 'Rabbit, onion'),
  food('Strange', 'Rabbit, capybara'),
  food('Rabbit Treats', 'Rabbit'),
  food('Feline', 'Rabbit', { categories_tags: ['en:cat-food'] }),
  food('Anyone', 'Rabbit', { categories_tags: [] }),
  food('Roast duck dinner', 'Duck, chicken', { brands: '' }),
  ...Array.from({ length: 40 }, () => food('Duckling', 'Duck, chicken', { brands: '' })),
].map((record, index) => ({ code: barcodeAt(index), ...record }));
await importCatalogue(
  server.db,
  RECORDS.map((record) => JSON.stringify(record)),
);

const codeOf = (name) => RECORDS.find(({ product_name }) => product_name === name).code;
const namesFrom = async (route, input) =>
  (await ok(owner.api.call(route, input))).results.map(({ product }) => product.name);
const search = async (query, filters) =>
  (await namesFrom(searchProducts, { query, ...filters })).sort();
const alternatives = (input) =>
  namesFrom(findAlternatives, { species: 'dog', kind: 'dry', fits: ['Chicken'], ...input });

describe('search', () => {
  test.each([
    'lamb and rice',
    'Lamb with rice',
    'lamb an',
    'lamb r',
    'rice, lambs',
    "lamb:* & !'((",
  ])('%j finds the food', async (query) => expect(await search(query)).toEqual(['Lamb & Rice']));

  test.each(["Miller's", 'MILLER’S', 'millers', 'mill'])(
    '%j finds each spelling of the brand',
    async (query) => {
      expect(await search(query)).toEqual(['Lamb & Rice', 'Pâté d’agneau z/d']);
    },
  );

  test.each(['lamb beef', 'lamb x', '%%', 'sunflower', 'y/d'])(
    '%j finds nothing',
    async (query) => {
      expect(await search(query)).toEqual([]);
    },
  );

  test('a barcode finds its food with all that a verdict needs, whatever the filters', async () => {
    const barcode = codeOf('Chicken');
    const input = { query: barcode.replace(/^./, '$& '), species: 'cat' };
    expect((await ok(owner.api.call(searchProducts, input))).results).toMatchObject([
      { barcode, product: { proteinPct: 25 }, listing: { source: 'open-pet-food-facts' } },
    ]);
  });

  test('puts whole words first, and says when there are more', async () => {
    const { results, hasMore } = await ok(owner.api.call(searchProducts, { query: 'duck' }));
    expect([results[0].product.name, results.length, hasMore]).toEqual([
      'Roast duck dinner',
      30,
      true,
    ]);
  });

  test('can leave out the other species, and foods that don’t fit a pet', async () => {
    expect(await search('meadow', { species: 'cat' })).toEqual(['Anyone', 'Feline']);
    expect(await search('meadow', { species: 'dog', fits: ['poultry', 'fish, wheat'] })).toEqual([
      'Anyone',
      'Rabbit Treats',
      'Venison',
    ]);
    expect(await search('meadow', { species: 'dog', fits: [] })).not.toContain('Oniony');
  });
});

describe('alternatives', () => {
  test('are of the same species and kind, and neither list nor may hide the sensitivity', async () => {
    expect(await alternatives({ fits: ['chicken', 'lamb', 'fish'] })).toEqual(['Venison', 'Beef']);
    expect(await alternatives({ kind: 'treat' })).toEqual(['Rabbit Treats']);
    expect(await alternatives({ species: 'cat', fits: ['lamb'] })).toEqual(['Feline']);
    expect(await alternatives({ kind: 'wet' })).toEqual([]);
  });

  test('come from the owner’s country first, and each only once', async () => {
    expect(await alternatives({ country: 'de' })).toEqual(['Salmon', 'Venison', 'Lamb & Rice']);
    expect((await alternatives({ country: 'NL' }))[0]).toBe('Beef');
    const except = [codeOf('Venison'), codeOf('Lamb & Rice')];
    expect(await alternatives({ country: 'GB', except })).toEqual(['Salmon', 'Beef']);
  });

  test('leave out a food once any entry for it lists the sensitivity', async () => {
    const product = { ...BLANK_PRODUCT, name: 'Feline', species: 'cat', moisturePct: 10 };
    const confirm = (ingredients) =>
      ok(
        neighbour.api.call(confirmProduct, {
          barcode: codeOf('Feline'),
          product: { ...product, ingredients },
        }),
      );
    await confirm(['Rabbit', 'egg', 'rice', 'oats', 'salt']);
    await confirm(['Rabbit', 'peas', 'rice', 'oats', 'salt']);
    expect(await alternatives({ species: 'cat', fits: ['beef'] })).toContain('Feline');
    expect(await alternatives({ species: 'cat', fits: ['egg'] })).not.toContain('Feline');
  });

  test('are never wrong under an older vocabulary’s index, and whole once it is rebuilt', async () => {
    const input = { fits: ['venison', 'lamb', 'fish', 'chicken'] };
    await server.db.updateTable('catalogueIndex').set({ version: 'older', traits: '' }).execute();
    expect(await alternatives(input)).not.toContain('Venison');
    await reindexOutdated(server.context, new AbortController().signal);
    expect(await alternatives(input)).toEqual(['Beef']);
  });
});
