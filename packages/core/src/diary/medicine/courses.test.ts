import { expect, test } from 'vitest';
import { sampleDose, sampleMedicine } from '../../../test/sample-medicines';
import { coursesOf, wasPrescribedDuring } from './courses';

const tablet = sampleMedicine('pet', { amount: '16 mg' });
const on = (day, changes = {}) => sampleDose(tablet, Date.parse(`2027-${day}T08:00Z`), changes);

test('a new amount, a new frequency or a long break starts a new course, and a moved time doesn’t', () => {
  const daily = (...times) => ({ amount: '8 mg', schedule: { kind: 'daily', times } });
  const doses = [
    on('01-01'),
    on('01-02', { outcome: 'skipped' }),
    on('01-03', daily('08:00', '20:00')),
    on('01-04', daily('08:00')),
    on('01-05', daily('09:00')),
    on('02-01', daily('09:00')),
  ];
  expect(coursesOf(doses.toReversed(), 'UTC')).toMatchObject([
    { amount: '16 mg', firstDay: '2027-01-01', lastDay: '2027-01-02', given: 1, skipped: 1 },
    { amount: '8 mg', firstDay: '2027-01-03', given: 1 },
    { firstDay: '2027-01-04', lastDay: '2027-01-05', given: 2 },
    { firstDay: '2027-02-01' },
  ]);
});

test.each([
  [{}, true],
  [{ startDay: '2027-03-01' }, false],
  [{ lastDay: '2027-01-31' }, false],
  [{ stoppedAt: Date.parse('2027-02-01T09:00Z') }, true],
  [{ startDay: '2027-02-20', stoppedAt: Date.parse('2027-02-10') }, false],
])('with %j it was prescribed in February: %s', (course, expected) => {
  expect(wasPrescribedDuring({ ...tablet, ...course }, ['2027-02-01', '2027-02-28'])).toBe(
    expected,
  );
});
