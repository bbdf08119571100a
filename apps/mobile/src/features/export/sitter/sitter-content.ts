import { poisonLinesFor } from '@pfs/core/assistant/poison-lines';
import type { Medicine } from '@pfs/core/diary/medicine/records';
import { URGENT_SIGNS } from '@pfs/core/diary/symptoms/symptom';
import type { SitterSheet } from '@pfs/core/reports/sitter-sheet';
import { dayOf } from '@pfs/core/values/days';
import { unique } from '@pfs/core/values/lists';
import type { Day } from '@pfs/core/values/schemas';
import type { Species } from '@pfs/core/values/species';
import { GENERAL_DISCLAIMER } from '../../../text/app';
import { kcalText } from '../../../text/feeding';
import type { Formats } from '../../../text/formats';
import { capitalised, listOf } from '../../../text/grammar';
import { clockName, scheduleText } from '../../../text/medicine';
import { ageText, SPECIES_NAMES } from '../../../text/pets';
import { SIGN_NAMES } from '../../../text/symptoms';
import {
  alert,
  plain,
  strong,
  topics,
  type Content,
  type Paragraph,
  type Topic,
} from '../pdf/content';
import { clashes, mealLines, switchTopics } from './meals';

const KITCHEN_DANGERS =
  'Chocolate, grapes, raisins, onion, garlic, xylitol (in sugar-free food and gum), coffee, alcohol, raw dough, cooked bones';
const DANGERS: Record<Species, string> = {
  dog: `${KITCHEN_DANGERS}, macadamia nuts, and any medicine that isn’t on this sheet.`,
  cat: `${KITCHEN_DANGERS}, and any medicine that isn’t on this sheet. Keep lilies out of the house.`,
};

/** Only topics, so that a screen or a message can show all that the PDF does. */
export interface SitterContent extends Content {
  sections: { title: string; blocks: Topic[] }[];
}

function courseText({ startDay, lastDay }: Medicine, today: Day, { shortDate }: Formats): string[] {
  return [
    ...(startDay > today ? [`first day ${shortDate(startDay)}`] : []),
    ...(lastDay === null ? [] : [`last day ${shortDate(lastDay)}`]),
  ];
}

/** Meals and daily doses together, by the clock. */
function dayTopics(sheet: SitterSheet, formats: Formats): Topic[] {
  const meal = mealLines(sheet, formats);
  const meals = sheet.mealTimes.map((time) => ({ time, lines: meal }));
  const doses = sheet.medicines.flatMap((medicine) => {
    const { name, amount, schedule, timeZone } = medicine;
    const clock = timeZone === formats.timeZone ? [] : [clockName(timeZone)];
    const remarks = [...courseText(medicine, sheet.today, formats), ...clock].join(', ');
    const lines = [strong(`Medicine: ${name}, ${amount}${remarks && ` (${remarks})`}`)];
    return schedule.kind === 'daily' ? schedule.times.map((time) => ({ time, lines })) : [];
  });
  const jobs = [...meals, ...doses];
  return unique(jobs.map(({ time }) => time))
    .sort()
    .map((time) => ({
      label: formats.timeOfDay(time),
      paragraphs: jobs.filter((job) => job.time === time).flatMap(({ lines }) => lines),
    }));
}

function nextDoseText(
  { schedule, nextDueAt, timeZone }: SitterSheet['medicines'][number],
  today: Day,
  formats: Formats,
): Paragraph[] {
  if (schedule.kind !== 'interval') return [];
  if (nextDueAt === null) return [plain('No more doses are due.')];
  const dueOn = dayOf(nextDueAt, timeZone);
  const date = `${formats.weekday(dueOn)} ${formats.date(dueOn)}`;
  return dueOn > today
    ? [strong(`Next dose: ${date}, at ${formats.timeOfDay(schedule.time)}.`)]
    : [
        alert(
          `A dose due on ${date} wasn’t logged when this sheet was made. Ask the owner before giving it.`,
        ),
      ];
}

function medicineTopics({ medicines, today }: SitterSheet, formats: Formats): Topic[] {
  if (medicines.length === 0) return [];
  return [
    ...medicines.map((medicine) => {
      const { name, amount, instructions } = medicine;
      const when = [scheduleText(medicine, formats), ...courseText(medicine, today, formats)];
      return {
        label: name,
        paragraphs: [
          plain(`${amount} · ${when.join(', ')}`),
          ...nextDoseText(medicine, today, formats),
          ...(instructions ? [strong(instructions)] : []),
        ],
      };
    }),
    {
      label: 'If in doubt',
      paragraphs: [
        plain(
          'If a dose was missed, spat out or perhaps given already, ask the vet before giving more.',
        ),
      ],
    },
  ];
}

function otherFoodText({ pet, plan, trial, today }: SitterSheet, formats: Formats): Paragraph[] {
  if (trial) {
    const from = trial.startDay > today ? ` from ${formats.shortDate(trial.startDay)}` : '';
    return [
      alert(
        `${pet.name} is on a food trial${from}. No treats, chews, scraps or other pets’ food: one bite can spoil it.`,
      ),
    ];
  }
  if (pet.limits.length > 0) {
    const nutrients = listOf(unique(pet.limits.map(({ nutrient }) => nutrient)));
    return [
      plain(`Nothing else without asking the owner: the vet has set a limit for ${nutrients}.`),
    ];
  }
  return plan.treatKcal > 0
    ? [plain(`No more than ${kcalText(plan.treatKcal)} of treats a day.`)]
    : [];
}

function neverTopics(sheet: SitterSheet, formats: Formats): Topic[] {
  const { sensitivities, species } = sheet.pet;
  return topics({
    'Sensitive to': sensitivities.length > 0 ? [alert(capitalised(sensitivities.join(', ')))] : [],
    'Other food': otherFoodText(sheet, formats),
    Dangerous: [plain(DANGERS[species])],
  });
}

function helpTopics({ vets }: SitterSheet, { locale }: Formats): Topic[] {
  const signs = URGENT_SIGNS.map((sign) => SIGN_NAMES[sign]).join(', ');
  return topics({
    Vet:
      vets.length > 0
        ? vets.map(({ name, phone }) => strong(`${name}: ${phone}`))
        : [alert('Ask the owner for the vet’s number.')],
    'Call at once': [
      plain(`${capitalised(signs)}, or anything dangerous swallowed. Don’t try to cause vomiting.`),
    ],
    'Poison line': poisonLinesFor(locale).map(({ name, number, charges }) =>
      plain(`${name}: ${number}${charges ? ' (charges a fee)' : ''}`),
    ),
  });
}

export function sitterContent(sheet: SitterSheet, formats: Formats): SitterContent {
  const { pet, today } = sheet;
  const note = sheet.note.trim();
  const profile = [
    SPECIES_NAMES[pet.species],
    ageText(pet, today),
    formats.bodyWeight(pet.weightKg),
  ];
  const warnings = topics({ 'Ask the owner first': clashes(sheet).map(alert) });
  return {
    title: pet.name,
    subtitle: `${profile.join(', ')}. Sheet for the sitter, made on ${formats.date(today)}`,
    sections: [
      { title: 'Every day', blocks: [...warnings, ...dayTopics(sheet, formats)] },
      { title: 'Changing food: each meal', blocks: switchTopics(sheet, formats) },
      { title: 'About the medicines', blocks: medicineTopics(sheet, formats) },
      { title: 'Never give', blocks: neverTopics(sheet, formats) },
      { title: 'From the owner', blocks: topics({ Note: note ? [plain(note)] : [] }) },
      { title: 'If something is wrong', blocks: helpTopics(sheet, formats) },
    ].filter(({ blocks }) => blocks.length > 0),
    footer: GENERAL_DISCLAIMER,
  };
}

export function sitterMessage({ title, subtitle, sections }: SitterContent): string {
  const topicText = ({ label, paragraphs }: Topic) =>
    [label, ...paragraphs.map(({ text }) => `• ${text}`)].join('\n');
  const parts = sections.map((section) =>
    [section.title.toUpperCase(), ...section.blocks.map(topicText)].join('\n'),
  );
  return [`${title}\n${subtitle}`, ...parts].join('\n\n');
}
