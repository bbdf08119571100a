import { expect, test } from 'vitest';
import { photograph, printLabel } from '../../../test/photograph';
import { readPhotos } from './read-photos';

const photoOf = (...paragraphs) => photograph(printLabel(paragraphs, { width: 700 }));

const LIST = 'Ingredients: duck, sweet potato, peas, duck fat, dried apple, minerals.';
const FRONT = photoOf(
  { text: 'NEW RECIPE', scale: 2 },
  { text: 'MOSSY', scale: 4 },
  { text: 'HOLLOW', scale: 4 },
  { text: 'Small Breed', scale: 2.5 },
  { text: 'Duck & Sweet Potato', scale: 2 },
  { text: 'No artificial colours', scale: 1.6 },
  'Complete food for adult dogs',
  { text: '2.5 kg', scale: 2 },
);
const NAMED = { brand: 'Mossy Hollow', name: 'Small Breed Duck & Sweet Potato' };

test('the front gives a name and a brand, and no list', () => {
  expect(readPhotos([FRONT])).toMatchObject({ ...NAMED, species: 'dog', ingredients: [] });
});

test('the front names the list on the back, in either order', () => {
  const back = photoOf({ text: 'Good To Know', scale: 2 }, LIST);
  const { ingredients } = readPhotos([back]);
  expect(readPhotos([FRONT, back])).toMatchObject({ ...NAMED, ingredients, doubts: [] });
  expect(readPhotos([back, FRONT])).toMatchObject({ ...NAMED, ingredients, doubts: [] });
});

test('a flavour is no brand', () => {
  const front = photoOf(
    { text: 'DUCK STRIPS', scale: 3 },
    { text: 'Air Dried 80 g', scale: 2 },
    LIST,
  );
  expect(readPhotos([front])).toMatchObject({ brand: null, name: 'Duck Strips Air Dried' });
});

test.each([
  'FEEDING GUIDE',
  'www.example.com',
  '100% natural',
  'Your dog will love it',
  'NET WT 5 LB',
])('"%s" is no name, however large', (text) => {
  expect(readPhotos([photoOf(LIST, { text, scale: 2 })])).toMatchObject({
    brand: null,
    name: null,
  });
});
