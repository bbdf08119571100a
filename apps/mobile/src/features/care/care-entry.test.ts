import type { CareDetail, CareKind } from '@pfs/core/diary/care/care';
import { momentAt } from '@pfs/core/values/moment';
import { expect, test } from 'vitest';
import { createFormats } from '../../text/formats';
import { CARE_FORM_SCHEMAS, careEntryOf, withUntouchedValues, type CareEntry } from './care-entry';

const NOW = Date.parse('2027-01-07T09:15:42Z');
const metric = createFormats({ locale: 'en-GB', timeZone: 'UTC', unitSystem: 'metric' });
const us = createFormats({ locale: 'en-US', timeZone: 'UTC', unitSystem: 'us' });

function submit(
  kind: CareKind,
  typed: Partial<CareEntry>,
  formats = metric,
  opened: CareDetail | null = null,
) {
  const entry = { ...careEntryOf(momentAt(NOW, 'UTC'), opened, formats), ...typed };
  const { data, error } = CARE_FORM_SCHEMAS[kind](formats, () => NOW).safeParse(entry);
  return data ? withUntouchedValues(data.detail, entry, opened, formats) : error.issues[0]?.message;
}

test.each(['4,5', '4.5', ' 4,50 KG'])('a weight typed as "%s" is 4.5 kg', (weight) => {
  expect(submit('weight', { weight })).toEqual({ kind: 'weight', weightKg: 4.5 });
});

test('9.3 lb is stored unrounded and opens as 9.3 lb again', () => {
  const saved = submit('weight', { weight: '9.3' }, us) as CareDetail;
  expect(saved).toMatchObject({ weightKg: expect.closeTo(4.2184, 4) });
  expect(careEntryOf(momentAt(NOW, 'UTC'), saved, us).weight).toBe('9.3');
  expect(submit('weight', {}, metric, saved)).toEqual(saved);
});

test('changing a walk’s minutes in another unit system leaves its distance exact', () => {
  const walk = { kind: 'walk', minutes: 30, distanceKm: 2.5 } as const;
  expect(submit('walk', { minutes: '45' }, us, walk)).toEqual({ ...walk, minutes: 45 });
});

test.each<[CareKind, Partial<CareEntry>, string]>([
  ['walk', {}, 'Enter the minutes'],
  ['walk', { minutes: '1.5' }, 'Enter a whole number'],
  ['weight', { weight: '450' }, 'Must be between 0.5 and 100 kg'],
  ['vaccination', { name: ' ' }, 'Enter the vaccine’s name'],
  ['vaccination', { name: 'Rabies', givenOn: '2027-01-08' }, 'This is in the future'],
  ['vaccination', { name: 'Rabies', givenOn: '0026-05-01' }, 'Check the year'],
  ['vaccination', { name: 'Rabies', dueOn: '2027-01-07' }, 'Must be after the date given'],
])('a %s with %j is refused: %s', (kind, typed, message) => {
  expect(submit(kind, typed)).toBe(message);
});

test.each([
  ['“1 year”', { dueInYears: 1 }, null, '2025-02-28'],
  ['a saved term of three years', {}, '2029-05-01', '2027-02-28'],
  ['a date that the vet gave', {}, '2026-06-12', '2026-06-12'],
])(
  'when the date given changes, %s becomes the right due date',
  (_case, typed, savedDueOn, dueOn) => {
    const saved = {
      kind: 'vaccination',
      name: 'Rabies',
      givenOn: '2026-05-01',
      dueOn: savedDueOn,
    } as const;
    expect(submit('vaccination', { ...typed, givenOn: '2024-02-29' }, metric, saved)).toMatchObject(
      { dueOn },
    );
  },
);
