import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wrap } from './wrap';

const characterCount = (text) => [...text].length;

test('breaks between words, and inside one only when it must', () => {
  expect(wrap('ate some chickenliver', 8, characterCount)).toEqual([
    'ate some',
    'chickenl',
    'iver',
  ]);
});

test('loses nothing and never overflows', () => {
  const anyText = fc.string({ unit: fc.constantFrom('a', 'ж', '🐶', ' '), maxLength: 80 });
  fc.assert(
    fc.property(anyText, fc.integer({ min: 1, max: 12 }), (text, width) => {
      const lines = wrap(text, width, characterCount);
      expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
      expect(Math.max(...lines.map(characterCount))).toBeLessThanOrEqual(width);
    }),
  );
});
