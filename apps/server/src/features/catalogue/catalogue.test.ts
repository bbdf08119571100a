import {
  confirmProduct,
  findAlternatives,
  lookUpProduct,
  reportProduct,
  searchProducts,
} from '@pfs/core/api/catalogue';
import { BLANK_PRODUCT } from '@pfs/core/food/product';
import { judgeFood } from '@pfs/core/food/verdict';
import { foodOfListed } from '@pfs/core/reading/scan/listed-food';
import { DAY_MS, dayOf } from '@pfs/core/values/days';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { samplePet } from '../../../../../packages/core/test/sample-records';
import { ok, startTestServer } from '../../../test/test-server';
import { eraseAccount } from '../account/deletion';
import {
  closeReportsCommand,
  entriesCommand,
  reportsCommand,
  withdrawCommand,
  withdrawImportCommand,
} from './commands';
import { importCatalogue } from './import/import-catalogue';

const server = await startTestServer();
const [first, second, reader] = await Promise.all([1, 2, 3].map(() => server.signUpOwner()));
beforeEach(() => server.context.pool.query('truncate catalogue_entries, imported_products'));
afterAll(() => server.close());

const BARCODE = '050000463916';
const LAMB = {
  ...BLANK_PRODUCT,
  name: 'Pâté d’agneau',
  brand: 'Miller’s',
  species: 'dog',
  ingredients: ['Lamb', 'Rice', 'Carrots'],
  proteinPct: 25,
  kcalPerKg: 3500,
};
const WITH_CHICKEN = { ...LAMB, ingredients: ['Lamb', 'Chicken', 'Rice', 'Carrots'] };

const confirm = (user, product, barcode = BARCODE) =>
  user.api.call(confirmProduct, { barcode, product });
const lookUp = async (user, barcode = BARCODE) =>
  (await ok(user.api.call(lookUpProduct, { barcode }))).found;
const search = (query, user = reader) => ok(user.api.call(searchProducts, { query }));
const importRecords = (...records) =>
  importCatalogue(
    server.db,
    records.map((record) => JSON.stringify(record)),
  );
const entries = () => server.db.selectFrom('catalogueEntries').selectAll().execute();

async function verdictForReader() {
  const dog = samplePet({ species: 'dog', sensitivities: ['chicken'] });
  return judgeFood(
    foodOfListed({ barcode: `0${BARCODE}`, ...(await lookUp(reader)) }),
    dog,
    '2027-01-07',
  ).level;
}

test('a confirmed label is found by everyone, under every form of its barcode', async () => {
  expect(await lookUp(reader)).toBeNull();
  expect((await ok(confirm(first, LAMB))).listing.source).toBe('own-household');

  const enteredOn = dayOf(server.clock.now(), 'utc');
  for (const barcode of [BARCODE, `0${BARCODE}`, `00${BARCODE}`]) {
    expect(await lookUp(reader, barcode)).toEqual({
      product: LAMB,
      listing: { source: 'other-household', enteredOn, agreeingSources: 1, disagreeing: [] },
    });
  }
});

describe('a label that leaves out chicken', () => {
  test('is no better than Caution until another household says the same', async () => {
    await confirm(first, LAMB);
    await confirm(await server.signUpMember(first), { ...LAMB, name: 'Again' });
    expect(await verdictForReader()).toBe('caution');

    await confirm(second, { ...LAMB, ingredients: ['LAMB', 'rice', 'carrots.'] });
    expect(await verdictForReader()).toBe('suitable');
  });

  test('gains nothing from one user confirming it in two households', async () => {
    const mover = await server.signUpMember(first);
    await confirm(mover, LAMB);
    const { householdId } = second;
    await server.db
      .updateTable('memberships')
      .set({ householdId })
      .where('userId', '=', mover.id)
      .execute();
    await ok(confirm(mover, LAMB));
    expect(await verdictForReader()).toBe('caution');
  });

  test('cannot hide an entry that lists it, even its own author’s', async () => {
    await confirm(first, WITH_CHICKEN);
    await confirm(first, LAMB);
    await confirm(second, LAMB);
    expect((await lookUp(reader)).product).toEqual(LAMB);
    expect(await verdictForReader()).toBe('avoid');
  });

  test('cannot hide an imported list', async () => {
    await importRecords({ code: BARCODE, ingredients_text: 'Lamb, chicken, rice, carrots.' });
    await confirm(first, LAMB);
    expect(await verdictForReader()).toBe('avoid');
  });
});

test('confirming an imported list makes two sources', async () => {
  await importRecords({
    code: BARCODE,
    ingredients_text: 'Lamb, rice, carrots.',
    last_modified_t: 1_600_000_000,
  });
  const { product, listing } = await lookUp(first);
  expect(listing).toMatchObject({
    source: 'open-pet-food-facts',
    enteredOn: '2020-09-13',
    agreeingSources: 1,
  });

  await confirm(first, { ...product, species: 'dog' });
  expect((await lookUp(reader)).listing).toMatchObject({ agreeingSources: 2, disagreeing: [] });
});

test('a household’s own last entry wins for its members', async () => {
  await confirm(first, WITH_CHICKEN);
  await confirm(first, { ...LAMB, kcalPerKg: 3600 });
  await server.advanceClock(DAY_MS);
  await confirm(second, LAMB);

  expect(await lookUp(await server.signUpMember(first))).toMatchObject({
    product: { kcalPerKg: 3600 },
    listing: { source: 'own-household', disagreeing: [WITH_CHICKEN] },
  });
  expect((await lookUp(reader)).product.kcalPerKg).toBe(3500);
});

describe('a household’s later species', () => {
  const FOR_CATS = { ...LAMB, species: 'cat' };
  const speciesFor = async (user) => {
    const { product, listing } = await lookUp(user);
    return [product, ...listing.disagreeing].map(({ species }) => species);
  };

  test('replaces its earlier one for everyone and for good, but no ingredient', async () => {
    const author = await server.signUpOwner();
    await confirm(author, WITH_CHICKEN);
    await confirm(author, LAMB);
    await confirm(author, FOR_CATS);
    expect(await speciesFor(author)).toEqual(['cat', 'cat']);

    await eraseAccount(server.context, author.id, { leaveRecords: false });
    expect(await speciesFor(reader)).toEqual(['cat', 'cat']);
    expect((await lookUp(reader)).listing.disagreeing[0].ingredients).toContain('Chicken');
  });

  test('does not replace another household’s', async () => {
    await confirm(second, LAMB);
    await confirm(first, LAMB);
    await confirm(first, FOR_CATS);
    expect(await speciesFor(first)).toEqual(['cat', 'dog']);
  });

  test('replaces nothing once it is withdrawn', async () => {
    await confirm(first, LAMB);
    await confirm(first, FOR_CATS);
    const id = Math.max(...(await entries()).map((entry) => entry.id));
    await withdrawCommand.run(server.db, [String(id)]);
    expect(await speciesFor(reader)).toEqual(['dog']);
  });
});

test('an operator sees a report, and can withdraw the import until it is edited', async () => {
  const record = { code: BARCODE, product_name: 'Stew', ingredients_text: 'Lamb, rice.' };
  await importRecords({ ...record, last_modified_t: 1_600_000_000 });
  const { api } = await server.signUpOwner({ pro: false });
  await ok(api.call(reportProduct, { barcode: BARCODE, wrong: 'name' }));
  await ok(
    api.call(reportProduct, { barcode: BARCODE, wrong: 'ingredients', note: 'Has\u0000\nbeef' }),
  );
  expect(JSON.parse(await reportsCommand.run(server.db))).toEqual({
    barcode: `0${BARCODE}`,
    reportedOn: dayOf(server.clock.now(), 'utc'),
    wrong: 'ingredients',
    note: 'Has beef',
    name: 'Stew',
    source: 'open-pet-food-facts',
  });

  await withdrawImportCommand.run(server.db, [BARCODE]);
  await closeReportsCommand.run(server.db, [BARCODE]);
  expect(await reportsCommand.run(server.db)).toBe('There are no open reports.');
  await importRecords({ ...record, brands: 'Reread', last_modified_t: 1_600_000_000 });
  expect(await lookUp(reader)).toBeNull();
  await importRecords({ ...record, last_modified_t: 1_700_000_000 });
  expect(await lookUp(reader)).not.toBeNull();
});

test('a resent confirmation adds nothing, whatever characters it holds', async () => {
  const odd = { ...LAMB, name: "Nul \u0000, half \ud83d, '; drop table users" };
  await ok(confirm(first, odd));
  await ok(confirm(first, odd));
  expect(await entries()).toHaveLength(1);
  expect((await lookUp(reader)).product).toEqual(odd);
});

test('a deleted account’s entry stays to be checked, with no link to them', async () => {
  const leaver = await server.signUpOwner();
  await confirm(leaver, WITH_CHICKEN);
  await eraseAccount(server.context, leaver.id, { leaveRecords: false });

  expect(await entries()).toMatchObject([{ userId: null, householdId: null }]);
  expect(await verdictForReader()).toBe('avoid');
});

test('an operator can withdraw an entry, and its author cannot send it again', async () => {
  await confirm(first, LAMB);
  const { id } = JSON.parse(await entriesCommand.run(server.db, [BARCODE]));
  await withdrawCommand.run(server.db, [String(id)]);

  expect(await confirm(first, LAMB)).toMatchObject({ code: 'conflict' });
  expect(await lookUp(first)).toBeNull();
  expect((await search('millers')).results).toEqual([]);
  await expect(withdrawCommand.run(server.db, ['0'])).rejects.toThrow('no entry');
});

test.each([
  ['check digit', LAMB, '050000463917'],
  ['Add the ingredients', { ...LAMB, ingredients: [] }, BARCODE],
  ['too long', { ...LAMB, ingredients: Array(10).fill('lamb '.repeat(300)) }, BARCODE],
])('a bad confirmation is refused with "%s"', async (cause, product, barcode) => {
  expect(await confirm(first, product, barcode)).toMatchObject({
    code: 'invalid',
    message: expect.stringContaining(cause),
  });
});

test('finding and sharing need a session, a household and Pro', async () => {
  const callers = {
    'signed-out': server.client(),
    'not-a-member': (await server.signUp()).api,
    'pro-needed': (await server.signUpOwner({ pro: false })).api,
  };
  for (const [code, api] of Object.entries(callers)) {
    expect(await api.call(lookUpProduct, { barcode: BARCODE })).toMatchObject({ code });
    expect(await api.call(searchProducts, { query: 'lamb' })).toMatchObject({ code });
    expect(
      await api.call(findAlternatives, { species: 'dog', kind: 'dry', fits: [] }),
    ).toMatchObject({ code });
    expect(await confirm({ api }, LAMB)).toMatchObject({ code });
  }
});
