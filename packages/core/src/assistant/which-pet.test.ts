import { expect, test } from 'vitest';
import { otherPetsMeant, petForFood } from './which-pet';

const pets = [
  { id: 'a', name: 'Biscuit', species: 'dog' },
  { id: 'b', name: 'Chloé', species: 'cat' },
  { id: 'c', name: 'Mr Whiskers', species: 'cat' },
  { id: 'd', name: 'Bo', species: 'dog' },
  { id: 'e', name: '🐾', species: 'dog' },
];

test.each([
  ['How much should CHLOE eat?', ['Chloé']],
  ['Is Chloé’s food too rich?', ['Chloé']],
  ['is chloes food too rich', ['Chloé']],
  ['whiskers and Bo share a bowl', ['Mr Whiskers', 'Bo']],
  ['What about my cat?', ['Chloé', 'Mr Whiskers']],
  ['my cat Chloe is fussy', ['Chloé']],
  ['Can he have the cat food?', []],
  ['Can Biscuit have a bone? It’s big', []],
  ['How much for my dog?', []],
])('with Biscuit chosen, "%s" may mean %j', (question, names) => {
  expect(otherPetsMeant(question, pets[0], pets).map(({ name }) => name)).toEqual(names);
});

test.each([
  ['cat', 'Chloé'],
  ['dog', 'Biscuit'],
  ['both', 'Biscuit'],
  [null, 'Biscuit'],
])('a food for %s is asked about for %s', (madeFor, name) => {
  expect(petForFood(madeFor, pets).name).toBe(name);
});
