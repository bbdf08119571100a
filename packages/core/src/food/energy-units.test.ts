import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ENERGY_UNITS, KCAL_PER_KG, readEnergy } from './energy-units';

test.each([
  ['3650', 'kcal/kg', 3650],
  ['3,650', 'kcal/kg', 3650],
  ['3.650', 'kcal/kg', 3650],
  [' 3 650 KCAL / KG ', 'kcal/kg', 3650],
  ['３６５０', 'kcal/kg', 3650],
  ['85', 'kcal/100 g', 850],
  ['85,5 kcal', 'kcal/100 g', 855],
  ['1550', 'kJ/100 g', 3705],
  ['15.500', 'kJ/kg', 3705],
  ['1550 kJ/100g', 'kcal/kg', 3705],
  ['15,5 MJ/kg', 'kcal/kg', 3705],
  ['85 kcal per 100 g', 'kJ/kg', 850],
] as const)('"%s" with %s chosen is %i kcal/kg', (typed, unit, value) => {
  expect(readEnergy(typed, unit)).toEqual({ kind: 'number', value });
});

test.each([
  [' ', 'empty'],
  ['380 kcal/cup', 'per-serving'],
  ['89 kcal per can', 'per-serving'],
  ['1550 kJ', 'not-a-number'],
  ['lots', 'not-a-number'],
  ['35000', 'out-of-range'],
  ['-3500', 'out-of-range'],
  ['0', 'out-of-range'],
])('"%s" is %s', (typed, kind) => {
  expect(readEnergy(typed, 'kcal/kg')).toEqual({ kind });
});

test('whatever is typed, a figure that is read can be stored', () => {
  const typed = fc.oneof(fc.string(), fc.stringMatching(/^[0-9., ]{1,7}(kJ\/kg|MJ\/kg)?$/));
  fc.assert(
    fc.property(typed, fc.constantFrom(...ENERGY_UNITS), (text, unit) => {
      const read = readEnergy(text, unit);
      return (
        read.kind !== 'number' || (read.value >= KCAL_PER_KG.min && read.value <= KCAL_PER_KG.max)
      );
    }),
  );
});
