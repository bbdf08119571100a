import { randomUUID } from 'node:crypto';
import { confirmProduct } from '@pfs/core/api/catalogue';
import { switchingTo } from '@pfs/core/diary/feeding/food-switch';
import { newMainFood } from '@pfs/core/diary/feeding/plan';
import { readBarcode } from '@pfs/core/food/barcode';
import { namedFood } from '@pfs/core/food/food';
import { BLANK_PRODUCT } from '@pfs/core/food/product';
import { confirmScan, removeSource } from '@pfs/core/reading/scan/corrections';
import { labelOf } from '@pfs/core/reading/scan/label';
import { ok } from '@pfs/server/test/test-server';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { adding, listing, setting, ticking } from '../../../../../packages/core/test/scan-steps';
import { add, editPlan, editScan, removeScan } from '../../../test/edit-records';
import { foodModel } from '../../../test/food-model';
import { loadSurfaces, TODAY } from '../../../test/food-surfaces';
import { serverForThisFile } from '../../../test/shared-household';
import { openDevice, syncInTurn } from '../../../test/test-device';
import { photoShowing, RECOGNISERS } from '../../../test/test-scanner';
import { testSignal } from '../../../test/test-signal';
import { createScanQueue } from './scan-queue';
import { loadScan, QUEUED_SCANS } from './scan-records';

const RUNS = Number(process.env.FOOD_RUNS ?? 15);
const FOODS = ['chicken', 'beef', 'egg', 'pork', 'duck', 'soy'];

const server = await serverForThisFile();
let serial = 0;

function newBarcode() {
  const codes = [...'0123456789'].map((check) => `${400_000_000_000 + serial}${check}`);
  serial += 1;
  return codes.find((code) => readBarcode(code).ok);
}

async function openPhone(member) {
  // These photos are no JPEGs, and only records matter here.
  const api = { ...member.api, putJpeg: async () => ({ ok: true, value: null }) };
  const data = await openDevice(server, member, { api });
  const online = testSignal(true);
  const queue = createScanQueue(
    { ...RECOGNISERS, data, api, online, clock: server.clock, newId: randomUUID },
    () => {},
  );
  return { ...data, api, online, queue, heard: new Set() };
}

/** Scans as a person would who answers "The same food", and who acts on a provisional reading. */
async function scan(
  { model, petId, catalogue },
  phone,
  input,
  { scanId, foods = [], by = 'list', barcode },
) {
  const stop = phone.queue.onReading((id, startedAs) => startedAs && (scanId = id));
  const known = new Set(
    (await phone.records.list('scan')).flatMap(({ sources }) => sources.map(({ id }) => id)),
  );
  const added = await phone.queue.add({ input, petIds: [petId], scanId });
  if (!added.id) return stop();

  scanId = added.id;
  const settle = () =>
    vi.waitFor(
      async () =>
        expect((await phone.local.list(QUEUED_SCANS)).map(({ status }) => status)).not.toContain(
          'processing',
        ),
      { interval: 2, timeout: 30_000 },
    );
  await settle();
  if ((await loadScan(phone, scanId)).queued?.failure?.code === 'another-food')
    await phone.queue.join(scanId);
  await settle();
  await phone.queue.accept(scanId);
  await phone.queue.discard(scanId);
  stop();

  const sources = (await phone.records.get('scan', scanId))?.sources ?? [];
  const sourceId = sources.find(({ id, kind }) => !known.has(id) && kind !== 'catalogue')?.id;
  model.name(phone, scanId, foods, { by, sourceId });
  if (barcode && phone.online.get())
    model.name(phone, scanId, catalogue[barcode], { by: 'catalogue' });
}

const listOf = (food, end = '.') => `Ingredients: rice, ${food}, peas${end}`;
const photoOf = (shown) => ({ mode: 'label', photos: [photoShowing(shown)] });
const nth = (items, choice) => items[choice % items.length];

/** Acts on one of the scans that the phone shows, if it shows any. */
const onScan = (act) => async (world, phone, picks) => {
  const scans = await phone.records.foods();
  if (scans.length > 0) await act(world, phone, nth(scans, picks.choice), picks);
};

const addingSource = (inputOf, by?) =>
  onScan((world, phone, { id }, { food }) =>
    scan(world, phone, inputOf(food), { scanId: id, foods: [food], by }),
  );
const editing = (change) => onScan((_world, phone, { id }) => editScan(phone, id, change));

const STEPS = {
  photograph: [
    2,
    (world, phone, { food }) =>
      scan(world, phone, photoOf({ text: listOf(food, ',') }), { foods: [food] }),
  ],
  photographWithBarcode: [
    2,
    (world, phone, { food, barcode, choice }) =>
      scan(world, phone, photoOf({ text: listOf(food, nth('.,', choice)), digits: barcode }), {
        foods: [food],
        barcode,
      }),
  ],
  scanBarcode: [3, (world, phone, { barcode }) => scan(world, phone, { barcode }, { barcode })],
  addPhoto: [3, addingSource((food) => photoOf({ text: `peas, ${food}, salt.` }))],
  addFront: [2, addingSource((food) => photoOf({ text: `Made with real ${food}` }), 'front')],
  addAnalysis: [
    1,
    onScan((world, phone, { id }) =>
      scan(world, phone, photoOf({ text: 'Crude protein 25%, crude fat 14%' }), { scanId: id }),
    ),
  ],
  typeMore: [2, addingSource((food) => ({ text: `guar gum, ${food}, salt` }))],
  addIngredient: [
    4,
    onScan(async ({ model }, phone, { id }, { food }) => {
      const isShown = labelOf(await phone.records.get('scan', id)).product.ingredients.includes(
        `${food} meal`,
      );
      await editScan(phone, id, adding(`${food} meal`));
      if (!isShown) model.name(phone, id, [food], { by: 'owner' });
    }),
  ],
  removeIngredient: [
    4,
    onScan(async ({ model }, phone, { id, product }, { choice }) => {
      const food = nth(
        FOODS.filter((each) => product.ingredients.join().includes(each)),
        choice,
      );
      if (!food) return;
      const isNewRecipe = choice % 3 === 0;
      const drop = listing((items) => items.filter((item) => !item.includes(food)));
      await editScan(phone, id, (seen) => ({
        ...drop(seen),
        ...(isNewRecipe && { recipe: randomUUID() }),
      }));
      if (isNewRecipe) model.newRecipes.add(id);
      // A garbled item can name two foods, and both go with it.
      const dropped = product.ingredients.filter((item) => item.includes(food)).join();
      for (const gone of FOODS.filter((each) => dropped.includes(each)))
        model.remove(phone, id, gone, (naming) => naming.food === gone);
    }),
  ],
  removeSource: [
    1,
    onScan(async ({ model }, phone, { id }, { choice }) => {
      const { sources } = await phone.records.get('scan', id);
      if (sources.length < 2) return;
      const source = nth(sources, choice);
      await editScan(phone, id, (seen) => removeSource(seen, source.id));
      model.remove(
        phone,
        id,
        source.kind === 'catalogue' ? 'entry' : source.id,
        ({ sourceId }) => sourceId === source.id,
      );
    }),
  ],
  correctFigure: [2, editing(setting({ fatPct: 12, species: 'dog' }))],
  save: [1, editing((seen) => ({ ...seen, saved: true }))],
  tick: [
    2,
    onScan(async ({ model }, phone, { id }) => {
      const named = labelOf(await phone.records.get('scan', id)).product.namedElsewhere.join();
      await editScan(phone, id, ticking);
      for (const food of FOODS.filter((each) => named.includes(each)))
        model.remove(phone, id, food, (naming) => naming.food === food);
    }),
  ],
  confirm: [
    2,
    onScan(async ({ catalogue }, phone, { id, barcode }) => {
      const { product } = labelOf(await phone.records.get('scan', id));
      if (!barcode || !phone.online.get() || product.ingredients.length === 0) return;
      const { listing: answer } = await ok(phone.api.call(confirmProduct, { barcode, product }));
      await editScan(phone, id, (seen) => confirmScan(seen, answer, server.clock.now()));
      catalogue[barcode].push(...FOODS.filter((food) => product.ingredients.includes(food)));
    }),
  ],
  neighbourConfirms: [
    2,
    async ({ neighbour, catalogue }, _phone, { food, barcode }) => {
      await ok(
        neighbour.api.call(confirmProduct, {
          barcode,
          product: { ...BLANK_PRODUCT, ingredients: ['rice', food] },
        }),
      );
      catalogue[barcode].push(food);
    },
  ],
  plan: [
    2,
    onScan(({ petId }, phone, food) =>
      editPlan(phone, petId, () => ({ mainFood: newMainFood({ ...food, kcalPerKg: 3500 }) })),
    ),
  ],
  switchTo: [
    2,
    onScan(({ petId }, phone, food) =>
      editPlan(phone, petId, (plan) => {
        const to = newMainFood({ ...food, kcalPerKg: 3500 });
        const from = plan.mainFood;
        return from
          ? switchingTo(to, { from, startDay: TODAY, lengthDays: 7 }, plan)
          : { mainFood: to };
      }),
    ),
  ],
  addToPlan: [
    2,
    onScan(async ({ petId }, phone, food) => {
      const fixed = {
        ...food,
        kcalPerKg: 900,
        acceptsEstimate: true,
        perDay: { grams: 10 },
      };
      await editPlan(phone, petId, ({ fixedFoods }) => ({ fixedFoods: [...fixedFoods, fixed] }));
      phone.heard.add({ kind: 'planned', scanId: food.id });
    }),
  ],
  log: [
    3,
    onScan(async ({ model, petId, loggedWith }, phone, food) => {
      const id = await add(
        phone,
        'meal',
        sampleMeal(petId, { foods: [{ ...food, amount: { grams: 50 }, kcalPerKg: null }] }),
      );
      loggedWith.set(id, model.namingsIn(phone, food.id));
    }),
  ],
  logLeftovers: [
    1,
    async ({ petId }, phone) => {
      await add(
        phone,
        'meal',
        sampleMeal(petId, {
          foods: [{ ...namedFood('Leftovers'), amount: { grams: 50 }, kcalPerKg: null }],
        }),
      );
      phone.heard.add({ kind: 'leftovers' });
    },
  ],
  startTrial: [
    2,
    onScan(({ petId }, phone, food) =>
      add(phone, 'trial', {
        petId,
        createdAt: server.clock.now(),
        startDay: TODAY,
        lengthDays: 56,
        foods: [food],
        endedAt: null,
      }),
    ),
  ],
  weigh: [
    1,
    async ({ petId }, phone, { choice }) => {
      const weighing = {
        kind: 'weight',
        weightKg: 10 + choice,
        at: server.clock.now() - choice * 10_001,
      };
      await add(phone, 'care', { petId, at: weighing.at, detail: weighing });
      phone.heard.add(weighing);
    },
  ],
  delete: [2, onScan((_world, phone, { id }) => removeScan(phone, id))],
  goOffline: [2, (_world, phone) => phone.online.set(false)],
  sync: [
    9,
    async ({ model }, phone) => {
      phone.online.set(true);
      await syncInTurn(phone);
      model.sync(phone);
    },
  ],
};

async function checkPhone({ model, petId, loggedWith }, phone) {
  const { pet, scans, plan, openTrials, rechecks, eaten, sightings } = await loadSurfaces(
    phone,
    petId,
  );
  for (const { surface, scanId, flagged, mealId } of sightings.filter(
    (sighting) => sighting.scanId,
  )) {
    const { barcode } = scans.find(({ id }) => id === scanId) ?? {};
    const sameFood = [
      scanId,
      ...scans.filter((other) => barcode && other.barcode === barcode).map(({ id }) => id),
    ];
    const namings =
      mealId && model.newRecipes.has(scanId)
        ? loggedWith.get(mealId)
        : sameFood.flatMap((id) => model.namingsIn(phone, id));
    expect(flagged, surface).toEqual(
      expect.arrayContaining(model.standing(namings).map(({ food }) => food)),
    );
  }

  const leftovers = model.factsOf(phone, 'leftovers').length;
  for (const count of [
    eaten.unknownMealCount,
    ...rechecks.map((recheck) => recheck.uncheckedMealCount),
  ]) {
    expect(count).toBeGreaterThanOrEqual(leftovers);
  }
  const [newest] = model.factsOf(phone, 'weight').sort((one, other) => other.at - one.at);
  expect(pet.weightKg).toBe(newest?.weightKg ?? samplePet().weightKg);
  expect(openTrials.length).toBeLessThanOrEqual(1);
  expect(plan.fixed.map(({ scanId }) => scanId)).toEqual(
    expect.arrayContaining(model.factsOf(phone, 'planned').map(({ scanId }) => scanId)),
  );
}

async function nothingIsLost(script) {
  const owner = await server.signUpOwner();
  const phones = [await openPhone(owner), await openPhone(await server.signUpMember(owner))];
  const barcodes = [newBarcode(), newBarcode()];
  const world = {
    model: foodModel(),
    neighbour: await server.signUpOwner(),
    petId: await add(phones[0], 'pet', samplePet({ species: 'dog', sensitivities: FOODS })),
    catalogue: Object.fromEntries(barcodes.map((barcode) => [barcode, []])),
    loggedWith: new Map(),
  };
  const syncs = [0, 1, 0].map((phone) => ({ step: 'sync', phone }));
  try {
    for (const { step, phone, code, ...picks } of [
      { step: 'photograph', phone: 0, food: 'chicken' },
      ...syncs,
      ...script,
      ...syncs,
    ]) {
      await server.advanceClock(10_000);
      const [, take] = STEPS[step];
      await take(world, phones[phone], { ...picks, barcode: barcodes[code] });
      await checkPhone(world, phones[phone]);
    }
  } finally {
    await Promise.all(phones.map(({ close }) => close()));
  }
}

const scripts = fc.array(
  fc.record({
    step: fc.oneof(
      ...Object.entries(STEPS).map(([name, [weight]]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    phone: fc.nat(1),
    code: fc.nat(1),
    food: fc.constantFrom(...FOODS),
    choice: fc.nat(29),
  }),
  { maxLength: 40, size: 'max' },
);

/** One member adds an ingredient while the other changes the recipe and deletes the scan. */
const RARE_SCRIPT = [
  ['removeIngredient', 0],
  ['sync', 0],
  ['delete', 0],
  ['addIngredient', 1],
  ['sync', 1],
  ['log', 1],
].map(([step, phone]) => ({ step, phone, code: 0, food: 'chicken', choice: 0 }));

test(
  'a food that some source named, and nobody removed, is clear on no screen of either phone',
  { timeout: 60_000 + RUNS * 10_000 },
  () =>
    fc.assert(fc.asyncProperty(scripts, nothingIsLost), {
      numRuns: RUNS,
      unbiased: true,
      examples: [[RARE_SCRIPT]],
    }),
);
