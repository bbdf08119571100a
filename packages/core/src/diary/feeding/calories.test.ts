import fc from 'fast-check';
import { expect, test } from 'vitest';
import { samplePet } from '../../../test/sample-records';
import { needsGrowthFood } from '../../pets/life-stage';
import type { Pet } from '../../pets/pet';
import { estimateCalories } from './calories';

const kcalFor = (pet: Partial<Pet>) =>
  estimateCalories(samplePet(pet), '2027-01-07')?.kcalPerDay ?? null;
const dog = { species: 'dog', weightKg: 20 } as const;

test.each<[string, Partial<Pet>, number | null]>([
  ['a neutered dog', dog, 1059],
  ['an intact dog', { ...dog, neutered: false }, 1192],
  ['a quiet dog', { ...dog, activity: 'low' }, 927],
  ['an active dog', { ...dog, activity: 'high' }, 1324],
  ['a dog scored 6', { ...dog, bodyScore: 6 }, 1059],
  ['an active dog scored 7', { ...dog, activity: 'high', neutered: false, bodyScore: 7 }, 1165],
  ['a neutered cat, however active', { weightKg: 4.2, activity: 'high' }, 246],
  ['an intact cat', { weightKg: 4.2, neutered: false }, 288],
  ['an overweight cat', { weightKg: 6.5, bodyScore: 8 }, 274],
  [
    'a plump puppy of 10 weeks',
    { species: 'dog', weightKg: 5, birthDate: '2026-10-29', bodyScore: 7 },
    702,
  ],
  [
    'a puppy on the day it is 4 months',
    { species: 'dog', weightKg: 5, birthDate: '2026-09-07', activity: 'high' },
    468,
  ],
  ['a puppy the day before it is 1', { ...dog, birthDate: '2026-01-08' }, 1324],
  ['a dog on its first birthday', { ...dog, birthDate: '2026-01-07' }, 1059],
  ['a kitten', { weightKg: 1, birthDate: '2026-10-01' }, 175],
  ['a pregnant cat', { neutered: false, breeding: 'pregnant' }, null],
  ['a nursing dog', { ...dog, neutered: false, breeding: 'nursing' }, null],
  ['a dog neutered since she was marked nursing', { ...dog, breeding: 'nursing' }, 1059],
])('daily calories for %s', (_name, pet, kcal) => {
  expect(kcalFor(pet)).toBe(kcal);
});

test.each<[Partial<Pet>, boolean]>([
  [{ birthDate: '2026-01-08' }, true],
  [{ birthDate: '2026-01-07' }, false],
  [{ neutered: false, breeding: 'pregnant' }, true],
])('a pet with %j needs food for growth: %s', (pet, needsIt) => {
  expect(needsGrowthFood(samplePet(pet), '2027-01-07')).toBe(needsIt);
});

test('a heavier pet is never given less', () => {
  const weight = fc.double({ min: 0.5, max: 100, noNaN: true });
  fc.assert(
    fc.property(weight, weight, fc.constantFrom('dog', 'cat'), (one, other, species) => {
      const lighter = kcalFor({ species, weightKg: Math.min(one, other) });
      expect(kcalFor({ species, weightKg: Math.max(one, other) })).toBeGreaterThanOrEqual(lighter!);
    }),
  );
});
