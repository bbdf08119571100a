import { expect, test } from 'vitest';
import { foodWith } from '../../test/sample-foods';
import { samplePet } from '../../test/sample-records';
import { dailyWarnings, prescriptionFor } from './prescription';
import { judgeFood } from './verdict';

const TODAY = '2027-01-07';
const DIET = {
  species: 'dog',
  ingredients: ['Hydrolysed chicken', 'Corn starch'],
  fatPct: 18,
  moisturePct: 10,
};
const DOG = { species: 'dog', sensitivities: ['chicken'] };
const FAT = { nutrient: 'fat', side: 'ceiling', value: 15, unit: 'pct-dry' };

function afterPrescribing({ product = {}, pet = {} }, later = {}) {
  const prescription = prescriptionFor(
    foodWith({ ...DIET, ...product }),
    samplePet({ ...DOG, ...pet }),
    TODAY,
  );
  const food = foodWith({ ...DIET, ...product, ...later.product }, later.food);
  const prescribed = samplePet({
    ...DOG,
    ...pet,
    ...later.pet,
    prescriptions: [prescription].filter(Boolean),
  });
  expect(judgeFood(food, prescribed, TODAY).level).toBe('avoid');
  return dailyWarnings(food, prescribed, TODAY).risks.map(({ code }) => code);
}

test.each([
  [{}, []],
  [{ pet: { limits: [FAT] } }, []],
  [{ product: { species: 'cat' } }, ['wrong-species', 'lists']],
  [{ product: { alsoListed: ['Onion'] } }, ['toxic']],
  [
    { product: { alsoListed: ['Garlic'] }, pet: { sensitivities: ['chicken', 'garlic'] } },
    ['toxic'],
  ],
  [{ product: { namedElsewhere: ['Onion'] } }, ['named-elsewhere']],
])('prescribing with %j leaves the daily warnings %j', (circumstances, risks) => {
  expect(afterPrescribing(circumstances)).toEqual(risks);
});

test.each([
  [{ pet: { sensitivities: ['chicken', 'corn'] } }, 'lists'],
  [{ pet: { limits: [FAT] } }, 'limit'],
  [{ product: { alsoListed: ['Chicken fat'] } }, 'lists'],
  [{ food: { otherLists: ['Chicken fat'] } }, 'lists'],
])('a prescription does not cover %j, added later', (later, risk) => {
  expect(afterPrescribing({}, later)).toEqual([risk]);
});
