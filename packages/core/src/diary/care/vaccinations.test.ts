import { expect, test } from 'vitest';
import { careDay, type Care } from './care';
import { nextDoses } from './vaccinations';

const TODAY = '2027-01-07';

function dose(name: string, givenOn: string, dueOn: string | null): Care {
  return {
    petId: 'pet',
    at: Date.parse(givenOn),
    detail: { kind: 'vaccination', name, givenOn, dueOn },
  };
}

test.each([
  ['2027-01-06', 'overdue', -1],
  ['2027-01-07', 'due', 0],
  ['2027-02-06', 'due', 30],
  ['2027-02-07', 'later', 31],
])('a dose due on %s is %s', (dueOn, status, daysLeft) => {
  expect(nextDoses([dose('Rabies', '2026-01-01', dueOn)], TODAY)).toEqual([
    { name: 'Rabies', dueOn, status, daysLeft },
  ]);
});

test('a booster settles the dose before it, however its name was typed', () => {
  const care = [
    dose('kennel-cough', '2027-01-02', '2028-01-02'),
    dose('Kennel Cough', '2026-01-01', '2027-01-01'),
    dose('Leucémie', '2025-01-01', '2026-01-01'),
    dose('leucemie', '2026-01-01', null),
    dose('Rabies', '2024-01-01', '2027-01-01'),
  ];
  expect(nextDoses(care, TODAY)).toMatchObject([
    { name: 'Rabies', status: 'overdue' },
    { dueOn: '2028-01-02' },
  ]);
});

test('the date given is the same in every time zone', () => {
  expect(careDay(dose('Rabies', '2026-03-01', null), 'Pacific/Honolulu')).toBe('2026-03-01');
});

test.each([
  ['FVRCP booster', 1],
  ['Annual FVRCP vaccine', 1],
  ['FVRCP (3-year)', 1],
  ['FVRCP, 2nd dose', 1],
  ['FVRCP #2', 1],
  ['FeLV booster', 2],
  ['Booster', 2],
])('after FVRCP, “%s” leaves %i still to come', (name, count) => {
  const care = [dose('FVRCP', '2026-01-01', '2027-01-01'), dose(name, TODAY, '2028-01-07')];
  expect(nextDoses(care, TODAY)).toHaveLength(count);
});
