import { namedFood } from '@pfs/core/food/food';
import { DAY_MS } from '@pfs/core/values/days';
import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../../packages/core/test/sample-records';
import { add } from '../../../../test/edit-records';
import { reportFonts } from '../../../../test/report-fonts';
import { openTestData } from '../../../../test/test-data';
import { loadVetReport } from '../../../data/vet-report';
import { createFormats } from '../../../text/formats';
import { reportPdf } from './report-pdf';

const PERIOD = { firstDay: '2026-10-01', lastDay: '2027-01-07', today: '2027-01-07' };
const daysAgo = (days) => Date.parse('2027-01-07T08:00Z') - days * DAY_MS;

async function print({ pet: profile = {}, meals = [], care = [], locale = 'en-GB' }) {
  const data = await openTestData();
  const petId = await add(data, 'pet', samplePet(profile));
  for (const meal of meals) await add(data, 'meal', sampleMeal(petId, meal));
  for (const record of care) await add(data, 'care', { petId, ...record });

  const pet = await data.records.get('pet', petId);
  const report = await loadVetReport(data.records, { ...PERIOD, pet }, 'UTC');
  const formats = createFormats({ locale, timeZone: 'UTC', unitSystem: 'metric' });
  const { bytes, missingCharacters } = await reportPdf(report, formats, reportFonts);

  const pdf = await getDocumentProxy(bytes);
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const [, , pageWidth] = page.view;
    const clipped = items.filter(
      ({ transform: [, , , , x, y], width }) => x + width > pageWidth - 40 || y < 20,
    );
    expect(clipped).toEqual([]);
    pages.push(
      items
        .map(({ str }) => str)
        .join(' ')
        .replace(/\s+/g, ' '),
    );
  }
  return { pages, missingCharacters };
}

test('Latin, Greek and Cyrillic letters survive in a long note', async () => {
  const note = 'Hühnchen, рвота, εμετός, thịt gà, fish. '.repeat(25).trim();
  const { pages, missingCharacters } = await print({ pet: { name: 'Łatka' }, meals: [{ note }] });
  expect(pages[0]).toContain('Łatka');
  expect(pages[1]).toContain(note);
  expect(missingCharacters).toEqual([]);
});

test('any other character is spelt out and reported, and dates stay readable', async () => {
  const { pages, missingCharacters } = await print({
    meals: [{ note: `🤮 犬 क ${'W'.repeat(300)}` }],
    locale: 'ja-JP',
  });
  expect(pages[0]).toContain('1 Oct 2026 to 7 Jan 2027');
  expect(pages[1]).toContain('[U+1F92E] [U+72AC] [U+0915]');
  expect(pages[1]).toContain('a character that this font lacks');
  expect(missingCharacters).toEqual(['🤮', '犬', 'क']);
});

test('a busy history has its whole summary on page one, and every meal after it', async () => {
  const meals = Array.from({ length: 45 }, (_, index) => ({
    at: daysAgo(index * 2),
    foods: [
      {
        ...namedFood(`${'Hearty '.repeat(25)}recipe ${index}`),
        amount: { grams: 50 },
        kcalPerKg: 900,
      },
    ],
    reaction: { kind: 'diarrhoea', severity: 2 },
  }));
  const care = [
    ...[4, 4.6, 4.7].map((weightKg, week) => ({
      at: daysAgo(week * 7),
      detail: { kind: 'weight', weightKg },
    })),
    ...['2026-12-01', '2027-01-12'].map((dueOn, index) => ({
      at: daysAgo(400),
      detail: { kind: 'vaccination', name: `Vaccine ${index}`, givenOn: '2025-12-03', dueOn },
    })),
  ];
  const { pages } = await print({
    pet: { sensitivities: ['beef', 'fish'] },
    meals,
    care,
    locale: 'en-US',
  });

  for (const words of [
    'Beef, fish',
    'faster than 2% a week',
    '40 other foods',
    'Vaccine 0 overdue',
    'Vaccine 1 due Jan 12, 2027',
    '53 of 99 days',
    'not veterinary advice',
  ]) {
    expect(pages[0]).toContain(words);
  }
  pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
  expect(
    pages
      .slice(1)
      .join()
      .match(/50 g 45 kcal/g),
  ).toHaveLength(45);
});

test('a pet with no records gets a report that says so', async () => {
  const { pages } = await print({});
  expect(pages[0]).toContain('No meals logged.');
  expect(pages[0]).toContain('99 of 99 days');
});
