import { expect, test } from 'vitest';
import { URGENT_SIGNS } from '../diary/symptoms/symptom';
import { mayBeEmergency } from './urgent-signs';

const seen = (fields) => ({ signs: ['itching'], severity: 1, stool: null, note: '', ...fields });
const check = (fields, lastDay = []) =>
  mayBeEmergency(seen(fields), lastDay.map(seen), { species: 'dog', name: 'Biscuit' });

test.each(URGENT_SIGNS)('%s points to help even when it is called mild', (sign) => {
  expect(check({ signs: ['itching', sign] })).toBe(true);
});

test.each([
  [{}, false],
  [{ signs: ['vomiting', 'diarrhoea'], severity: 2 }, false],
  [{ severity: 3 }, true],
  [{ signs: [], stool: 'watery', severity: 3 }, true],
  [{ signs: [], stool: 'firm', severity: 3 }, false],
  [{ note: 'Licked his paws all evening.' }, false],
  [{ note: 'Ate very fast, and was sick once.' }, false],
  [{ note: 'Taken from the table.' }, false],
  [{ note: 'Belly is a bit pink after the walk' }, false],
  [{ note: 'Threw up some grass, fine now' }, false],
  [{ note: 'Ate a bar of dark chocolate' }, true],
  [{ note: 'gums look white' }, true],
  [{ note: 'KEEPS RETCHING BUT NOTHING COMES UP' }, true],
])('%j may be an emergency: %s', (fields, urgent) => {
  expect(check(fields)).toBe(urgent);
});

test('the third bout of vomiting in a day points to help', () => {
  const bout = { signs: ['vomiting'] };
  expect([
    check(bout, [bout, {}]),
    check(bout, [bout, bout]),
    check({}, [bout, bout, bout]),
  ]).toEqual([false, true, false]);
});
