import { namedFood } from '@pfs/core/food/food';
import { addDays, HOUR_MS, startOfDay } from '@pfs/core/values/days';
import { momentAt } from '@pfs/core/values/moment';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleDose, sampleMedicine } from '../../../../../../packages/core/test/sample-medicines';
import {
  sampleMeal,
  sampleSymptom,
  served,
} from '../../../../../../packages/core/test/sample-records';
import { challengeWith, trialWith } from '../../../../../../packages/core/test/trial-records';
import { reportSections } from '../../../../test/report-text';

const DAYS = 50;
const DIET_DAYS = 7;
const RUNS = { numRuns: Number(process.env.REPORT_RUNS ?? 25) };
const NOT_OF_THE_PERIOD = /as of|since the journal began/i;
const dayAt = (number) => addDays('2026-10-01', number);

const event = fc.record({
  kind: fc.constantFrom(
    'meal',
    'slip',
    'reaction',
    'refusal',
    'symptom',
    'stool',
    'dose',
    'weight',
    'score',
  ),
  day: fc.nat(DAYS),
  hour: fc.constantFrom(0, 8, 22),
});
const comeback = fc.record({
  wait: fc.nat(4),
  lasts: fc.nat(20),
  stops: fc.boolean(),
  kept: fc.boolean(),
});
const story = fc.record({
  timeZone: fc.constantFrom('UTC', 'America/Los_Angeles', 'Pacific/Auckland'),
  ends: fc
    .noBias(fc.tuple(fc.nat(DAYS), fc.nat(DAYS)))
    .map((ends) => ends.toSorted((first, second) => first - second)),
  events: fc.uniqueArray(event, {
    maxLength: 60,
    size: 'max',
    selector: ({ kind, day, hour }) => `${day} ${kind === 'score' || hour}`,
  }),
  trial: fc.record({
    start: fc.nat(20),
    lasts: fc.option(fc.integer({ min: 1, max: 30 }), { freq: 2 }),
    comebacks: fc.array(comeback, { maxLength: 3 }),
  }),
});

/** The records as they stood at the end of day `upTo`. */
function historyOf({ timeZone, events, trial }, upTo) {
  const instant = (day, hour) => startOfDay(dayAt(day), timeZone) + hour * HOUR_MS;
  const noonIfPast = (day) => (day <= upTo ? instant(day, 12) : null);
  const each = (wanted, make) =>
    events
      .filter(({ kind, day }) => kind === wanted && day <= upTo)
      .map(({ day, hour }) => make(momentAt(instant(day, hour), timeZone), day));
  const meals = (kind, name, reaction = null) =>
    each(kind, (moment) =>
      sampleMeal('', { ...moment, foods: [served(namedFood(name), 50, 3000)], reaction }),
    );

  let free = trial.start + DIET_DAYS;
  const challenge = trial.comebacks.flatMap(({ wait, lasts, stops, kept }, index) => {
    const start = free + wait;
    free = start + (stops ? Math.min(lasts + 1, 14) : 14);
    const stoppedAt = stops ? noonIfPast(start + lasts) : null;
    return start <= upTo ? [challengeWith(dayAt(start), `Meat ${index}`, { kept, stoppedAt })] : [];
  });
  const endedAt = trial.lasts && noonIfPast(trial.start + trial.lasts);

  return {
    meal: [
      ...meals('meal', 'Venison'),
      ...meals('slip', 'Cheese'),
      ...meals('reaction', 'Venison', { kind: 'vomiting', severity: 1 }),
      ...meals('refusal', 'Cheese', { kind: 'refused', severity: 1 }),
    ],
    symptom: [
      ...each('symptom', (moment) => sampleSymptom('', moment)),
      ...each('stool', (moment) => sampleSymptom('', { ...moment, signs: [], stool: 'firm' })),
    ],
    dose: each('dose', (moment) => sampleDose(sampleMedicine(''), moment.at, moment)),
    care: each('weight', (moment, day) => ({
      ...moment,
      detail: { kind: 'weight', weightKg: 4 + (day % 4) / 10 },
    })),
    itchScore: each('score', ({ at }, day) => ({ day: dayAt(day), at, score: day % 11 })),
    trial: [
      trialWith({
        startDay: dayAt(trial.start),
        lengthDays: DIET_DAYS,
        foods: [namedFood('Venison')],
        endedAt,
      }),
    ],
    challenge,
  };
}

async function periodSections(told, upTo) {
  const [firstDay, lastDay] = told.ends.map(dayAt);
  const days = { firstDay, lastDay, today: dayAt(DAYS + 1) };
  const sections = await reportSections(historyOf(told, upTo), days, told.timeZone);
  return sections.filter(({ title }) => !NOT_OF_THE_PERIOD.test(title));
}

function expectOutsideDatesLabelled(text, [first, last]) {
  for (const [, date, label = ''] of text.matchAll(
    /(\w{3} \d+, \d{4})(?: \((before|after) this period)?/g,
  )) {
    const day = new Date(`${date} UTC`).toISOString().slice(0, 10);
    const expected = (day < dayAt(first) && 'before') || (day > dayAt(last) && 'after') || '';
    expect(label, date).toBe(expected);
  }
}

function expectCountsAgree(sections, { events, ends: [first, last] }) {
  const happened = events.filter(({ day }) => day >= first && day <= last);
  const count = (...kinds) => happened.filter(({ kind }) => kinds.includes(kind)).length;
  const matches = (name, pattern) => [
    ...(sections.find(({ title }) => title.startsWith(name))?.text ?? '').matchAll(pattern),
  ];
  const stated = (name, pattern) =>
    matches(name, pattern).reduce((sum, [, number]) => sum + Number(number), 0);

  const reactions = count('reaction', 'refusal', 'symptom');
  expect(stated('This period', /^Reactions \| (\d+) logged/gm)).toBe(reactions);
  expect(stated('This period', /×(\d+)/g)).toBe(reactions);
  expect(matches('Symptoms', /mild/g)).toHaveLength(reactions);
  expect(matches('Journal', /mild/g)).toHaveLength(reactions);

  expect(stated('This period', /^Eaten \| (\d+) meal/gm)).toBe(
    count('meal', 'slip', 'reaction', 'refusal'),
  );
  expect(stated('This period', /(\d+) refused/g)).toBe(count('refusal'));
  expect(stated('Foods', /(\d+) meal/g)).toBe(count('meal', 'slip', 'reaction'));

  expect(stated('This period', /(\d+) given/g)).toBe(count('dose'));
  expect(stated('Medicines', /(\d+) given/g)).toBe(count('dose'));
  expect(matches('Journal', /: given/g)).toHaveLength(count('dose'));

  const emptyDays = last - first + 1 - new Set(happened.map(({ day }) => day)).size;
  expect(stated('This period', /^Nothing logged \| (\d+) of/gm)).toBe(emptyDays);

  for (const [noun, most] of Object.entries({ reaction: reactions, slip: count('slip') })) {
    const inTrial = stated('This period', new RegExp(`During the trial:.*?(\\d+) ${noun}`, 'g'));
    expect(inTrial).toBeLessThanOrEqual(most);
    expect(stated('Food trial', new RegExp(`\\| Days? \\d.*?(\\d+) ${noun}`, 'g'))).toBe(inTrial);
    expect(matches('Food trial', new RegExp(`\\| \\d+ \\| ${noun} \\|`, 'gi'))).toHaveLength(
      inTrial,
    );
  }
}

test('a report’s counts agree, other days are labelled, and later events change nothing', async () => {
  await fc.assert(
    fc.asyncProperty(story, async (told) => {
      const sections = await periodSections(told, DAYS);
      expectOutsideDatesLabelled(sections.map(({ text }) => text).join('\n'), told.ends);
      expectCountsAgree(sections, told);
      expect(sections).toEqual(await periodSections(told, told.ends[1]));
    }),
    RUNS,
  );
});
