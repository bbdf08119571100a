import { expect, test } from 'vitest';
import { readLabel } from './read-label';

test.each([
  ['Complete pet food for adult dogs', 'dog', 'complete', 'adult'],
  ['Complementary feed for dogs and cats', 'both', 'complementary', null],
  [
    'Dog & cat treats, for intermittent or supplemental feeding only',
    'both',
    'complementary',
    null,
  ],
  ['Dog food. Not suitable for cats. Not for puppies.', 'dog', null, null],
  ['Senior cat food. Your dog will be jealous.', 'cat', null, 'senior'],
  ['Hundekekse. Für Katzen nicht geeignet.', 'dog', null, null],
  ['Chews for dogs. See our range for cats and dogs.', null, null, null],
  ['Croquettes chat stérilisé', 'cat', null, null],
  ['Complete food for adult dogs. Try our puppy food too.', 'dog', 'complete', 'adult'],
  ['Complete food for adult dogs and puppies.', 'dog', 'complete', 'all'],
  ['Kitten food', 'cat', null, 'growth'],
  ['Alleinfuttermittel für Welpen', 'dog', 'complete', 'growth'],
  ['Katzenfutter', 'cat', null, null],
  ['Aliment complet pour chatons', 'cat', 'complete', 'growth'],
  ['Alimento complementario para perros adultos', 'dog', 'complementary', 'adult'],
  ['Alimento completo per gatti anziani', 'cat', 'complete', 'senior'],
  ['Volledig diervoeder voor volwassen honden', 'dog', 'complete', 'adult'],
  ['Complete food for dogs. Also try our range of food for cats!', 'dog', 'complete', null],
  [
    "Cane molasses, catfish, Katzenminze, cat's claw, dog rose, blé complet, herbe aux chats",
    null,
    null,
    null,
  ],
])('%j is for %s, %s, %s', (text, species, completeness, lifeStage) => {
  expect(readLabel(text)).toMatchObject({ species, completeness, lifeStage });
});

test.each([
  ['Lamb, rice.\nMeadow Lamb Dinner is formulated to meet the levels.', 'Meadow Lamb Dinner'],
  ['Meadow Lamb & Rice\nIngredients: lamb, rice.', 'Meadow Lamb & Rice'],
  ['Meadow DietTm Lamb is formulated to meet the levels.', 'Meadow Diet Lamb'],
  ['MEADOWTM Lamb\nIngredients: lamb, rice.', 'MEADOW Lamb'],
  ['This food is formulated to meet the levels.', null],
  ['Active Lamb\nIngredients: lamb, rice.', 'Active Lamb'],
  ['Active ingredient: afoxolaner. Inactive ingredients: corn starch, beef flavor.', null],
  ['Lamb\nRice\nPeas', null],
  ['Lamb, rice,\npeas', null],
  ['Complete food for adult dogs\nIngredients: lamb, rice.', null],
])('the name on %j is %j', (text, name) => {
  expect(readLabel(text).name).toBe(name);
});
