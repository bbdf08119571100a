import { namedFood } from '@pfs/core/food/food';
import { DAY_MS } from '@pfs/core/values/days';
import sharp from 'sharp';
import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { sampleDose, sampleMedicine } from '../../../../../packages/core/test/sample-medicines';
import {
  sampleMeal,
  sampleSymptom,
  served,
} from '../../../../../packages/core/test/sample-records';
import { challengeWith, trialWith } from '../../../../../packages/core/test/trial-records';
import { add } from '../../../test/edit-records';
import { photoOf } from '../../../test/memory-storage';
import { petWith } from '../../../test/pet-with';
import { reportFonts } from '../../../test/report-fonts';
import { loadSitterSheet } from '../../data/sitter-sheet';
import { loadVetReport } from '../../data/vet-report';
import { createFormats } from '../../text/formats';
import { reportPdf, sitterPdf } from './pdfs';

const PERIOD = { firstDay: '2026-10-01', lastDay: '2027-01-07', today: '2027-01-07' };
const daysAgo = (days) => Date.parse('2027-01-07T08:00Z') - days * DAY_MS;

async function homeWith({ meals = [], locale = 'en-GB', ...others }) {
  const home = await petWith({ ...others, meal: meals.map((meal) => sampleMeal('', meal)) });
  const formats = createFormats({ locale, timeZone: 'UTC', unitSystem: 'metric' });
  return { ...home, printing: { formats, fonts: reportFonts } };
}

async function printReport({ data, pet, printing }) {
  return read(await reportPdf(await loadVetReport(data, { ...PERIOD, pet }, 'UTC'), printing));
}

async function printSheet({ data, pet, printing }, note = '') {
  const sheet = await loadSitterSheet(data, pet, PERIOD.today, 'UTC');
  return read(await sitterPdf({ ...sheet, note }, printing));
}

const print = async (history) => printReport(await homeWith(history));

/** Fails if any text leaves its page or runs into other text. */
async function read({ bytes, missingCharacters }) {
  const pdf = await getDocumentProxy(bytes.slice());
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const [, , pageWidth] = page.view;
    const boxes = items
      .filter(({ str }) => str.trim())
      .map(({ str, transform: [, , , , x, y], width, height }) => ({
        str,
        x,
        y,
        right: x + width,
        top: y + height * 0.7,
      }));
    const collides = (box) =>
      boxes.some(
        (other) =>
          other !== box &&
          box.x < other.right - 1 &&
          other.x < box.right - 1 &&
          box.y < other.top &&
          other.y < box.top,
      );
    expect(
      boxes.filter(
        (box) => box.x < 30 || box.right > pageWidth - 30 || box.y < 20 || collides(box),
      ),
    ).toEqual([]);
    pages.push(
      items
        .map(({ str }) => str)
        .join(' ')
        .replace(/\s+/g, ' '),
    );
  }
  return { bytes, pages, missingCharacters };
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

test('a symptom’s photo is printed, and one that is damaged is named', async () => {
  const home = await homeWith({});
  const create = { width: 40, height: 30, channels: 3, background: 'pink' };
  const jpeg = await sharp({ create }).jpeg().toBuffer();
  for (const bytes of [jpeg, Buffer.from('not a photo')]) {
    const photoId = await home.data.photos.keep(photoOf(bytes));
    await add(home.data, 'symptom', sampleSymptom(home.pet.id, { photoId }));
  }
  const { bytes, pages } = await printReport(home);
  expect(Buffer.from(bytes).includes(jpeg)).toBe(true);
  expect(pages[1]).toContain('This photo couldn’t be loaded.');
});

test.each(['W', '🐶', 'دجاج ', 'a\n'])(
  'no page breaks when every text is at its longest, of %j',
  async (piece) => {
    const text = (length) => piece.repeat(Math.floor(length / piece.length)).trim();
    const medicine = sampleMedicine('', {
      name: text(80),
      amount: text(80),
      flavouring: text(80),
      instructions: text(500),
    });
    const food = namedFood(text(200));
    const home = await homeWith({
      pet: { name: text(30), sensitivities: [text(40)] },
      meals: [{ foods: [served(food, 30)], note: text(1000) }],
      symptom: [sampleSymptom('', { note: text(1000) })],
      medicine: [medicine],
      dose: [sampleDose(medicine, daysAgo(1))],
      trial: [trialWith({ startDay: '2026-09-01', foods: [food] })],
      challenge: [challengeWith('2026-12-01', text(200))],
    });
    expect((await printReport(home)).pages.join()).toContain('Journal');
    expect((await printSheet(home, text(1000))).pages.join()).toContain('If something is wrong');
  },
);

test('foods whose long names differ only in the middle have different labels', async () => {
  const name = (meat) => `${'Veterinary '.repeat(5)}${meat} ${'in rich gravy '.repeat(4)}`.trim();
  const { pages } = await print({
    meals: ['duck', 'hare'].map((meat) => ({ foods: [served(namedFood(name(meat)), 30)] })),
  });
  expect(pages[0].split(/None logged.|Eaten/)[1]).toMatch(/duck.*hare|hare.*duck/);
});

test('a sitter’s sheet with six medicines and a long note is still one page', async () => {
  const medicine = [1, 2, 3, 4, 5, 6].map((number) =>
    sampleMedicine('', { name: `Tablet ${number}` }),
  );
  const { pages } = await printSheet(await homeWith({ medicine }), 'Walk him twice. '.repeat(60));
  expect(pages).toEqual([expect.stringContaining('Tablet 6')]);
});
