import { expect, test } from 'vitest';
import { createFormats } from '../../text/formats';
import { challengeFormSchema } from './forms';

const at = (time) => Date.parse(`2027-05-${time}Z`);
const rules = {
  earliest: at('03T18:00:40'),
  lastDay: '2027-05-05',
  saved: null,
  now: () => at('05T15:30:20'),
  formats: createFormats({ locale: 'en-GB', timeZone: 'UTC', unitSystem: 'metric' }),
};

function parse(day, startTime, saved = null) {
  const typed = { foods: [], typedFood: 'Rice', startDay: `2027-05-${day}`, startTime };
  const { data, error } = challengeFormSchema({ ...rules, saved }, []).safeParse(typed);
  return data ? data.startedAt : error.issues[0].message;
}

test.each([
  ['05', null, rules.now()],
  ['05', '08:00', at('05T08:00')],
  ['04', null, at('04T00:00')],
  ['03', null, rules.earliest],
  ['03', '18:00', rules.earliest],
  ['03', '17:59', 'The one before ran until 18:00'],
  ['02', null, 'Choose a day from 3 May 2027 to 5 May 2027'],
  ['05', '', 'Choose a time'],
])('a start on %s May with the time %j', (day, time, result) => {
  expect(parse(day, time)).toBe(result);
});

test.each([null, at('05T09:10:11')])('an untouched start of %j stays as it is', (startedAt) => {
  expect(parse('05', null, { startDay: '2027-05-05', startedAt })).toBe(startedAt);
});
