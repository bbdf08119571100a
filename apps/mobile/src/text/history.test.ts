import { expect, test } from 'vitest';
import { gapsText } from './history';

test.each([
  [0, 0, 'No meal had unknown or vague ingredients.'],
  [0, 2, '2 meals had vague ingredients.'],
  [1, 2, '1 meal had unknown ingredients. 2 meals had vague ingredients.'],
])('%i unknown and %i vague meals read "%s"', (unknownMealCount, vagueMealCount, text) => {
  expect(gapsText({ unknownMealCount, vagueMealCount })).toBe(text);
});
