import { searchKitchen } from '@pfs/core/food/kitchen/search';
import { expect, test } from 'vitest';
import { kitchenPlace } from './kitchen-place';

test.each([
  ['cheese', 'first', 'first', 'folded'],
  ['chese', 'folded', 'first', 'folded'],
  ['lamb and rice', 'folded', 'first', 'folded'],
  ['chicken tikka', 'folded', 'last', 'folded'],
  ['onion bhaji with rice', 'first', 'first', 'first'],
  ['durian', 'nowhere', 'last', 'nowhere'],
  ['9520000000011', 'nowhere', 'nowhere', 'nowhere'],
])('“%s” is %s beside pet foods, %s without any, and %s under a filter', (query, ...places) => {
  const placeWhen = (isEmpty, isFiltered) =>
    kitchenPlace(searchKitchen(query), { isEmpty, isFiltered });
  expect([placeWhen(false, false), placeWhen(true, false), placeWhen(false, true)]).toEqual(places);
});
