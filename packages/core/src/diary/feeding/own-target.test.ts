import { expect, test } from 'vitest';
import { samplePet } from '../../../test/sample-records';
import { outlivedNeed, targeting } from './own-target';
import { blankPlan } from './plan';

const pregnant = { neutered: false, breeding: 'pregnant' };
const slimming = { weightKg: 6, weightGoal: { weightKg: 5, startDay: '2027-01-01' } };
const kitten = { birthDate: '2026-03-01' };

test.each([
  ['a pregnancy ends', pregnant, {}, 'pregnant'],
  ['the litter is born', pregnant, { ...pregnant, breeding: 'nursing' }, 'pregnant'],
  ['a pregnancy goes on', pregnant, pregnant, null],
  ['a pregnancy begins', {}, pregnant, 'usual'],
  ['a kitten grows up', kitten, kitten, 'growing'],
  ['a goal is reached', slimming, { ...slimming, weightKg: 5 }, 'slimming'],
  ['only the weight changes', {}, { weightKg: 5 }, null],
])('what an own target has outlived when %s', (_name, then, now, need) => {
  const plan = { ...blankPlan('pet'), ...targeting(300, samplePet(then), '2027-01-07') };
  expect(outlivedNeed(plan, samplePet(now), '2027-04-01')).toBe(need);
  expect(outlivedNeed({ ...plan, kcalTarget: null }, samplePet(now), '2027-04-01')).toBeNull();
});
