import fc from 'fast-check';
import { expect, test } from 'vitest';
import { samplePet } from '../../../test/sample-records';
import { needsGrowthFood } from '../../pets/life-stage';
import type { Pet } from '../../pets/pet';
import { estimateCalories } from './calories';

const kcalFor = (pet: Partial<Pet>) =>
  estimateCalories(samplePet(pet), '2027-01-07')?.kcalPerDay ?? null;
const dog = { species: 'dog', weightKg: 20 } as const;
const goal = (weightKg: number) => ({ weightGoal: { weightKg, startDay: '2027-01-01' } });
const puppy = { species: 'dog', weightKg: 5, adultWeightKg: 25 } as const;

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
  ['a puppy of 8 weeks that will weigh 25 kg', { ...puppy, birthDate: '2026-11-12' }, 759],
  ['the same puppy a day younger', { ...puppy, birthDate: '2026-11-13' }, 702],
  [
    'a puppy at 24 of 30 kg',
    { ...puppy, weightKg: 24, adultWeightKg: 30, birthDate: '2026-04-01' },
    1584,
  ],
  [
    'a puppy past its expected weight',
    { ...dog, adultWeightKg: 10, birthDate: '2026-04-01' },
    1126,
  ],
  ['an adult that once had an expected weight', { ...dog, adultWeightKg: 25 }, 1059],
  ['a dog slimming to 20 kg', { ...dog, weightKg: 25, bodyScore: 8, ...goal(20) }, 662],
  ['a cat slimming to 5 kg', { weightKg: 6.5, ...goal(5) }, 187],
  [
    'a dog at its goal, still scored 8',
    { ...dog, weightKg: 20.2, bodyScore: 8, ...goal(20) },
    1059,
  ],
  ['a thin dog with a goal of 20 kg', { ...dog, weightKg: 17, ...goal(20) }, 1059],
  ['a puppy with a goal', { ...dog, birthDate: '2026-01-08', ...goal(15) }, 1324],
  ['a pregnant cat with a goal', { neutered: false, breeding: 'pregnant', ...goal(3) }, null],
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
