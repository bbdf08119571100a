import { RECORD_TYPES } from '@pfs/core/sync/record-types';
import { expect, test } from 'vitest';
import { generateHistory } from './history';

const now = Date.parse('2027-01-07T07:30+13:00');
const history = generateHistory({ pets: 3, days: 30, now, timeZone: 'Pacific/Auckland' });
const ofType = (type: string) => history.filter((record) => record.type === type);

test('every made-up record is valid, and none is in the future', () => {
  for (const { type, fields } of history) {
    expect(RECORD_TYPES[type].schema.safeParse(fields).error).toBeUndefined();
    expect('at' in fields ? fields.at : 0).toBeLessThanOrEqual(now);
  }
});

test('the history grows with the pets and days asked for', () => {
  const [breakfasts, suppers, slips] = [3 * 30, 3 * 29, 2];
  expect(ofType('pet')).toHaveLength(3);
  expect(ofType('meal')).toHaveLength(breakfasts + suppers + slips);
});
