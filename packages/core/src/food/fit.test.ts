import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { foodWith } from '../../test/sample-foods';
import { samplePet } from '../../test/sample-records';
import { chooseAlternatives, fits, petsNeedingOthers } from './fit';
import { judgeForPets } from './pet-verdicts';
import { prescriptionFor } from './prescription';

const TODAY = '2027-01-08';
const BISCUIT = { id: 'biscuit', ...samplePet({ species: 'dog', sensitivities: ['chicken'] }) };
const PUPPY = { ...BISCUIT, birthDate: '2026-10-01' };
const MISO = { id: 'miso', ...samplePet() };
const LOW_FAT = [{ nutrient: 'fat', side: 'ceiling', value: 12, unit: 'pct-dry' }];

function kibble(meat, product = {}, food = {}) {
  const label = {
    name: meat,
    species: 'dog',
    completeness: 'complete',
    ingredients: [meat, 'rice', 'calcium carbonate'],
    moisturePct: 10,
  };
  return foodWith({ ...label, ...product }, food);
}

describe('fits', () => {
  test.each([
    ['lacks only figures', kibble('lamb'), BISCUIT],
    [
      'awaits a look at the pack',
      kibble('lamb', {}, { distrust: ['unconfirmed-source'] }),
      BISCUIT,
    ],
    ['is for growth, given to a puppy,', kibble('lamb', { lifeStage: 'growth' }), PUPPY],
    ['is within a limit', kibble('lamb', { fatPct: 8 }), { ...BISCUIT, limits: LOW_FAT }],
    [
      'is a treat without taurine',
      kibble('lamb', { species: 'both', completeness: 'complementary' }),
      MISO,
    ],
  ])('a food that %s does', (_why, food, pet) => {
    expect(fits(food, pet, TODAY)).toBe(true);
  });

  test.each([
    ['lists a sensitivity', kibble('chicken fat'), BISCUIT],
    ['may hide one', kibble('animal fat'), BISCUIT],
    ['may hold a trace', kibble('lamb', { alsoListed: ['natural flavor'] }), BISCUIT],
    ['names one in its title', kibble('lamb', { name: 'Lamb and chicken' }), BISCUIT],
    ['lists one in another entry', kibble('lamb', {}, { disputed: ['chicken'] }), BISCUIT],
    ['lists garlic', kibble('lamb', { alsoListed: ['garlic'] }), BISCUIT],
    ['is cut off', kibble('lamb', { doubts: ['cut-off'] }), BISCUIT],
    ['has a shop’s own barcode', kibble('lamb', {}, { distrust: ['in-store-barcode'] }), BISCUIT],
    ['gives no species', kibble('lamb', { species: null }), BISCUIT],
    ['is past a limit', kibble('lamb', { fatPct: 18 }), { ...BISCUIT, limits: LOW_FAT }],
    ['can’t be checked against a limit', kibble('lamb'), { ...BISCUIT, limits: LOW_FAT }],
    ['is for adults, given to a puppy,', kibble('lamb', { lifeStage: 'adult' }), PUPPY],
    ['names no life stage, given to a puppy,', kibble('lamb'), PUPPY],
    ['is for growth, given to an adult,', kibble('lamb', { lifeStage: 'growth' }), BISCUIT],
    ['is a cat’s meal without taurine', kibble('lamb', { species: 'cat' }), MISO],
  ])('a food that %s doesn’t', (_why, food, pet) => {
    expect(fits(food, pet, TODAY)).toBe(false);
  });
});

describe('others are sought', () => {
  const soughtFor = (food, pets) =>
    petsNeedingOthers(food, judgeForPets(food, pets, TODAY), TODAY).map(({ id }) => id);

  test('for a cat offered dog food, unless it was scanned for a dog too', () => {
    expect(soughtFor(kibble('lamb'), [MISO])).toEqual(['miso']);
    expect(soughtFor(kibble('lamb'), [MISO, BISCUIT])).toEqual([]);
    expect(soughtFor(kibble('chicken'), [MISO, BISCUIT])).toEqual(['biscuit']);
  });

  test('never in place of what the vet prescribed', () => {
    const food = kibble('hydrolysed chicken');
    const prescriptions = [prescriptionFor(food, BISCUIT, TODAY)];
    expect(soughtFor(food, [{ ...BISCUIT, prescriptions }])).toEqual([]);
  });
});

test('alternatives are the first three different foods of the species and kind that hide nothing', () => {
  const clear = ['lamb', 'venison', 'salmon', 'pork'];
  const label = fc.record({
    meat: fc.constantFrom(...clear, 'chicken meal', 'poultry', 'meat meal', 'onion'),
    species: fc.constantFrom('dog', 'dog', 'cat', null),
    moisturePct: fc.constantFrom(10, 10, 80),
  });
  const replacing = { avoided: kibble('chicken'), pet: BISCUIT, kind: 'dry', today: TODAY };

  fc.assert(
    fc.property(fc.array(label, { maxLength: 30, size: 'max' }), (labels) => {
      const foods = labels.map(({ meat, ...product }, index) =>
        kibble(meat, product, { barcode: String(40_000_000 + index) }),
      );
      const right = labels
        .filter(({ species, moisturePct }) => species === 'dog' && moisturePct === 10)
        .map(({ meat }) => meat)
        .filter((meat) => clear.includes(meat));
      expect(chooseAlternatives(foods, replacing, 3).map(({ product }) => product.name)).toEqual(
        [...new Set(right)].slice(0, 3),
      );
    }),
  );
});
