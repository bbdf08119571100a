import { expect, test } from 'vitest';
import { poisonLinesFor } from './poison-lines';

test.each([
  ['en-US', ['888-426-4435', '855-764-7661']],
  ['es-Latn-US', ['888-426-4435', '855-764-7661']],
  ['fr-CA', ['888-426-4435', '855-764-7661']],
  ['fr-FR', ['02 40 68 77 40', '04 78 87 10 40']],
  ['fr-BE', ['070 245 245']],
  ['fr-CH', ['145']],
  ['cy-GB', ['01202 509000']],
  ['en-NZ', ['0800 869 738']],
  ['de-DE', []],
  ['en', []],
])('%s gets the lines of its own region only', (locale, numbers) => {
  expect(poisonLinesFor(locale).map(({ number }) => number)).toEqual(numbers);
});
