import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { entry, photo, scanAfter, setting, typing } from '../../../test/scan-steps';
import { alsoChecking } from '../../food/current-food';
import { foodSchema, packFood } from '../../food/food';
import { checkLimit } from '../../food/limits';
import { foodOfScan } from './label';

const CEILING = { nutrient: 'phosphorus', side: 'ceiling', value: 1, unit: 'pct-dry' } as const;
const analysis = (pct: number) => `Analytical constituents: Moisture 10%, Phosphorus ${pct}%`;
const listed = (phosphorusPct: number) => ({
  ingredients: ['lamb'],
  moisturePct: 10,
  phosphorusPct,
});
const [HIGH, LOW] = [1.8, 0.45];

const food = (...steps) => foodOfScan(randomUUID(), scanAfter(...steps));
const PAST_BY_ANOTHER = { outcome: 'past', figure: { value: 2 }, isFromOtherSource: true };

test.each([
  ['a photo that typing replaced', food(photo(analysis(HIGH)), typing(analysis(LOW)))],
  ['an entry that a photo replaced', food(entry(listed(HIGH)), photo(analysis(LOW)))],
  ['one photo of two', food(photo(analysis(LOW)), photo(analysis(HIGH)))],
  ['an outvoted entry', food(entry(listed(LOW), { disagreeing: [listed(HIGH)] }))],
  [
    'a photo added after a correction',
    food(setting({ phosphorusPct: LOW }), photo(analysis(HIGH))),
  ],
  [
    'another scan of the barcode',
    alsoChecking(food(entry(listed(LOW))), [food(photo(analysis(HIGH)))]),
  ],
])('a limit is checked against %s, in a stored copy too', (_source, shown) => {
  expect(shown.product.phosphorusPct).toBe(LOW);
  expect(checkLimit(foodSchema.parse(packFood(shown)), CEILING)).toMatchObject(PAST_BY_ANOTHER);
});

test('but not against a figure that the owner saw and corrected', () => {
  const corrected = food(photo(analysis(HIGH)), setting({ phosphorusPct: LOW }));
  expect(corrected.otherFigures).toEqual([]);
  expect(checkLimit(corrected, CEILING).outcome).toBe('within');
});
