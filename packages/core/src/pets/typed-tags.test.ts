import { expect, test } from 'vitest';
import { withTypedTags } from './typed-tags';

test.each([
  ['  Sweet   Potato ', ['sweet potato']],
  ['Chicken, beef AND egg.', ['chicken', 'beef', 'egg']],
  ['lamb/pork; fish & soy', ['lamb', 'pork', 'fish', 'soy']],
  ['sand eel', ['sand eel']],
  [' , ', []],
])('%j gives %j', (typed, tags) => {
  expect(withTypedTags([], typed)).toEqual(tags);
});

test('keeps the existing tags and adds none twice', () => {
  expect(withTypedTags(['beef', 'egg'], 'EGG, soy')).toEqual(['beef', 'egg', 'soy']);
});
