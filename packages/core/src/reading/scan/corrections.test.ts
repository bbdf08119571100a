import { expect, test } from 'vitest';
import { photo, scanAfter, setting, typing } from '../../../test/scan-steps';
import { isCorrected, needsName } from './corrections';

const LIST = 'Ingredients: duck, peas, minerals.';
const STATED = `${LIST}\n\nDuck Supper is a complete food for dogs.`;

test('a name is asked for until someone has given one', () => {
  expect(needsName(scanAfter(typing(LIST)))).toBe(true);
  expect(needsName(scanAfter(photo(STATED)))).toBe(true);
  expect(needsName(scanAfter(typing(STATED)))).toBe(false);

  const named = scanAfter(photo(STATED), setting({ name: 'Duck Supper', brand: 'Mossy Hollow' }));
  expect(needsName(named)).toBe(false);
  expect(isCorrected(named)).toBe(false);
});
