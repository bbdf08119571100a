import { outlivedNeed } from '@pfs/core/diary/feeding/own-target';
import type { Portion } from '@pfs/core/diary/feeding/portions';
import type { Medicine } from '@pfs/core/diary/medicine/records';
import { dailyWarnings } from '@pfs/core/food/prescription';
import { isGrowing } from '@pfs/core/pets/life-stage';
import { hasRoughAge } from '@pfs/core/pets/pet';
import type { PresentReport } from '@pfs/core/reports/vet-report';
import { unique } from '@pfs/core/values/lists';
import { weighedAmountText } from '../../../text/amounts';
import { nextDoseText } from '../../../text/care';
import { kcalPerKgText, kcalText } from '../../../text/feeding';
import { switchDayText } from '../../../text/food-switch';
import type { Formats } from '../../../text/formats';
import { capitalised, countOf } from '../../../text/grammar';
import { gapsText, mealCountText, neverLoggedLines } from '../../../text/history';
import { scheduleText } from '../../../text/medicine';
import { ageText, SPECIES_NAMES } from '../../../text/pets';
import { reasonText } from '../../../text/verdicts';
import { goalText, safePaceText } from '../../../text/weight-goal';
import {
  alert,
  muted,
  plain,
  strong,
  topics,
  type Block,
  type Paragraph,
  type Topic,
} from '../pdf/content';
import { flavouringTexts } from './doses';
import { limitsText } from './limits';

const PACES = { slow: 'slower than', safe: 'within', fast: 'faster than' };

function profileText({ pet, today }: PresentReport, formats: Formats): Paragraph[] {
  const { adultWeightKg } = pet;
  const facts = [
    SPECIES_NAMES[pet.species],
    `${pet.sex}, ${pet.neutered ? 'neutered' : 'intact'}`,
    pet.breeding !== 'none' && pet.breeding,
    ageText(pet, today) + (hasRoughAge(pet) ? '' : ` (born ${formats.date(pet.birthDate)})`),
    // Vets dose by the kilogram, whatever the owner weighs in.
    unique([formats.bodyWeight(pet.weightKg), `${formats.number(pet.weightKg, 2)} kg`]).join(
      ' or ',
    ),
    adultWeightKg !== null &&
      isGrowing(pet, today) &&
      `expected to reach ${formats.bodyWeight(adultWeightKg)}`,
    `body condition ${pet.bodyScore}/9`,
    `${pet.activity} activity`,
  ];
  return [plain(facts.filter(Boolean).join(' · '))];
}

function portionText(portion: Portion, { pet, today }: PresentReport, formats: Formats) {
  const { name, perDay: amount, kcalPerKg, energySource } = portion;
  const { isPrescribed, risks } = dailyWarnings(portion, pet, today);
  const facts = [
    amount ? `${weighedAmountText({ amount, kcalPerKg }, formats)} a day` : 'amount not set',
    kcalPerKg !== null &&
      `${energySource === 'estimate' ? 'an estimated ' : ''}${kcalPerKgText(kcalPerKg)}`,
    isPrescribed && 'marked as prescribed',
  ];
  return [
    strong(`${name}: ${facts.filter(Boolean).join(' · ')}`),
    ...risks
      .filter(({ level, code }) => level === 'avoid' && code !== 'limit')
      .map((risk) => alert(reasonText(risk))),
  ];
}

function targetText({ pet, today, plan }: PresentReport): string {
  const { kcalTarget, treatKcal, choices, estimate } = plan;
  const meals = `${countOf(pet.mealsPerDay, 'meal')} a day`;
  if (kcalTarget === null) return `${meals}, no target.`;

  const estimated = `the app’s estimate${estimate?.stage === 'slimming' ? ' for the goal weight' : ''}`;
  const own = `set by the owner${outlivedNeed(choices, pet, today) ? ', before the pet’s needs changed' : ''}`;
  const treats = treatKcal > 0 ? `, with ${kcalText(treatKcal)} of it for treats` : '';
  return `${meals}, target ${kcalText(kcalTarget)} (${choices.kcalTarget === null ? estimated : own})${treats}.`;
}

function switchText({ plan: { switching } }: PresentReport, formats: Formats): Paragraph[] {
  if (!switching) return [];
  const { next, endDay } = switching;
  const day = switchDayText(switching, formats);
  return [plain(`Switching to ${next.name}, ${day}. All new from ${formats.date(endDay)}.`)];
}

function planText(present: PresentReport, formats: Formats): Paragraph[] {
  const foods = present.plan.portions.flatMap((portion) => portionText(portion, present, formats));
  return [
    ...(foods.length > 0 ? foods : [muted('No food is planned.')]),
    ...switchText(present, formats),
    plain(targetText(present)),
  ];
}

function medicineText(medicine: Medicine, formats: Formats): Paragraph {
  const { name, amount, startDay, lastDay } = medicine;
  const until = lastDay === null ? '' : ` until ${formats.date(lastDay)}`;
  const course = `${scheduleText(medicine, formats)}, from ${formats.date(startDay)}${until}`;
  return plain([`${name}, ${amount}`, course, ...flavouringTexts(medicine)].join(' · '));
}

function weightGoalText({ goal: progress }: PresentReport, formats: Formats): Paragraph[] {
  if (!progress) return [];
  const { goal, band, pace } = progress;
  const standing = `${goalText(goal, formats)}. Set on ${formats.date(goal.startDay)}.`;
  const speed =
    band && pace ? ` The loss is ${PACES[pace]} the safe ${safePaceText(band, formats)}.` : '';
  return [(pace === 'fast' ? alert : plain)(standing + speed)];
}

function vaccinationsText({ nextDoses }: PresentReport, formats: Formats): Paragraph[] {
  if (nextDoses.length === 0) return [muted('No due dates logged.')];
  const overdue = nextDoses.filter(({ status }) => status === 'overdue');
  // "Due in 5 days" would be wrong by the time that the page is read.
  const coming = nextDoses
    .filter(({ status }) => status !== 'overdue')
    .map((dose) => ({ ...dose, status: 'later' as const }));
  return [
    alert(overdue.map((dose) => nextDoseText(dose, formats)).join(' · ')),
    plain(coming.map((dose) => nextDoseText(dose, formats)).join(' · ')),
  ].filter(({ text }) => text !== '');
}

export function presentTopics(present: PresentReport, formats: Formats): Topic[] {
  const { pet, medicines } = present;
  const none = [muted('None recorded.')];
  return topics({
    Profile: profileText(present, formats),
    Sensitivities:
      pet.sensitivities.length > 0 ? [alert(capitalised(pet.sensitivities.join(', ')))] : none,
    'Planned diet': planText(present, formats),
    'Vet’s limits': limitsText(present),
    Medicines: medicines.length > 0 ? medicines.map((each) => medicineText(each, formats)) : none,
    'Weight goal': weightGoalText(present, formats),
    Vaccinations: vaccinationsText(present, formats),
  });
}

export function sourcesDetail({ eaten }: PresentReport, formats: Formats): Block[] {
  if (!eaten.total) return [];
  const rows = [
    ...[...eaten.proteins, ...eaten.grains].map((source) => [
      capitalised(source.name),
      mealCountText(source, formats),
    ]),
    ...neverLoggedLines(eaten).map(({ names, doubt }) => [names, doubt]),
  ];
  return [
    muted(
      `Not only this period, but every meal logged as eaten: ${mealCountText(eaten.total, formats)}. ${gapsText(eaten)}`,
    ),
    {
      columns: [
        { title: 'Source', widthPct: 42 },
        { title: 'Eaten', widthPct: 58 },
      ],
      groups: rows.map((row) => () => [row.map(plain)]),
    },
  ];
}
