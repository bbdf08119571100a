import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_JSON_VALUES, parseJsonObject } from './parse-json';

const parse = (json) => parseJsonObject(Buffer.from(json));

test('no text inside a string counts towards a limit', () => {
  const punctuation = fc.string({ unit: fc.constantFrom(...'[{,"\\}]'), minLength: 1 });
  fc.assert(
    fc.property(punctuation, fc.jsonValue({ maxDepth: 5 }), (marks, value) => {
      const json = JSON.stringify({ [marks]: value, text: `${marks}[`.repeat(20_000) });
      expect(parse(json)).toEqual(JSON.parse(json));
    }),
  );
});

test.each([
  ['too many values', `[${'0,'.repeat(MAX_JSON_VALUES)}0]`],
  ['too deep a nest', '['.repeat(9000) + ']'.repeat(9000)],
])('%s is refused', (_fault, value) => {
  expect(() => parse(`{"ends in a backslash\\\\":${value}}`)).toThrow(
    'The limit is 200,000 values',
  );
});
