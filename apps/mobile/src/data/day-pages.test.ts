import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@pfs/core/values/days';
import { loggedDay } from '@pfs/core/values/moment';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  sampleMeal,
  samplePet,
  sampleSymptom,
} from '../../../../packages/core/test/sample-records';
import { add } from '../../test/edit-records';
import { openTestData } from '../../test/test-data';
import { LAST_DAY, loadDayPage } from './day-pages';

const timeZone = 'Pacific/Auckland';
const types = ['meal', 'symptom'];

test('pages hold every entry once, newest first, and never split a day', async () => {
  const data = await openTestData();
  const crowdedTimes = fc.array(
    fc.record({
      type: fc.constantFrom(...types),
      at: fc.nat(30).map((slot) => Date.parse('2027-01-01') + slot * 5 * HOUR_MS),
      utcOffsetMinutes: fc.constantFrom(null, -600, 0, 780),
    }),
    { minLength: 40, maxLength: 130, size: 'max' },
  );
  await fc.assert(
    fc.asyncProperty(crowdedTimes, async (times) => {
      const petId = await add(data, 'pet', samplePet());
      await data.records.write(
        times.map(({ type, ...moment }) => ({
          action: 'create',
          type,
          id: randomUUID(),
          fields: (type === 'meal' ? sampleMeal : sampleSymptom)(petId, moment),
        })),
      );

      const pages = [
        await loadDayPage(data.records, types, { petId, timeZone, lastDay: LAST_DAY }),
      ];
      for (const { next } of pages) {
        if (next !== null)
          pages.push(await loadDayPage(data.records, types, { petId, timeZone, lastDay: next }));
      }

      const days = pages.flatMap(({ items }) => [
        ...new Set(items.map((meal) => loggedDay(meal, timeZone))),
      ]);
      const lists = await Promise.all(types.map((type) => data.records.list(type, { petId })));
      expect(pages.flatMap(({ items }) => items)).toEqual(
        lists
          .flat()
          .sort(
            (one, other) =>
              loggedDay(other, timeZone).localeCompare(loggedDay(one, timeZone)) ||
              other.at - one.at,
          ),
      );
      expect(days).toEqual([...new Set(days)]);
    }),
    { numRuns: 8 },
  );
});
