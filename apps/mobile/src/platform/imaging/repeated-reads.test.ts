import { expect, test } from 'vitest';
import { createRepeatCheck } from './repeated-reads';

function passed(reads: string[]) {
  const isRepeat = createRepeatCheck();
  return reads.filter((digits) => isRepeat({ digits, symbology: 'ean-8' }));
}

test('a code passes only on its second read in a row', () => {
  expect(passed(['12345670'])).toEqual([]);
  expect(passed(['12345670', '96385074', '12345670'])).toEqual([]);
  expect(passed(['96385074', '12345670', '12345670', '12345670'])).toEqual(['12345670']);
});
