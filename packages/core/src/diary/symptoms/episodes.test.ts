import { expect, test } from 'vitest';
import { mealAt, symptomAt } from '../../../test/trial-records';
import { episodesOf } from './episodes';
import { STOOLS } from './symptom';

test('reactions to meals and symptoms make one list, oldest first', () => {
  const meals = [mealAt(300, [], { kind: 'itching', severity: 2 }), mealAt(100, [])];
  const symptoms = [symptomAt(400), symptomAt(200, { signs: ['wind', 'blood'], stool: 'mushy' })];
  expect(episodesOf({ meals, symptoms })).toMatchObject([
    { source: 'symptom', id: symptoms[1].id, signs: ['blood', 'wind'], stool: 'mushy' },
    { source: 'meal', id: meals[0].id, signs: ['itching'], severity: 2, stool: null },
    { source: 'symptom', at: 400 },
  ]);
});

test('a healthy stool counts only beside a sign', () => {
  const counted = (signs) =>
    episodesOf({ meals: [], symptoms: STOOLS.map((stool) => symptomAt(0, { signs, stool })) }).map(
      ({ stool }) => stool,
    );
  expect(counted([])).toEqual(['hard', 'soft', 'loose', 'mushy', 'watery']);
  expect(counted(['itching'])).toEqual(STOOLS);
});
