import { weightTrend } from '@pfs/core/diary/care/weight-trend';
import { averageKcal } from '@pfs/core/diary/feeding/intake';
import type { Portion } from '@pfs/core/diary/feeding/portions';
import { FLARE_WINDOW_DAYS, type NewFood } from '@pfs/core/diary/history/new-foods';
import { hasRoughAge } from '@pfs/core/pets/pet';
import { foodsLogged } from '@pfs/core/reports/foods-logged';
import { runsOf } from '@pfs/core/reports/runs';
import type { VetReport } from '@pfs/core/reports/vet-report';
import { addDays, daysBetween } from '@pfs/core/values/days';
import { totalText, weighedAmountText } from '../../../text/amounts';
import { fastLossText, nextDoseText, weightTrendText } from '../../../text/care';
import { kcalPerKgText, kcalText, REACTION_NAMES, reactionText } from '../../../text/feeding';
import type { Formats } from '../../../text/formats';
import { capitalised, countOf, listOf } from '../../../text/grammar';
import { ageText, SPECIES_NAMES } from '../../../text/pets';
import { TEXT } from '../pdf/styles';
import type { Paragraph } from '../pdf/text-blocks';

const absent = (text: string): Paragraph[] => [{ text, style: TEXT.muted }];

/** Keeps the summary to a page. The pages after it leave nothing out. */
function firstFew(items: string[], most: number): string[] {
  return items.length > most ? [...items.slice(0, most), `${items.length - most} more`] : items;
}

export function profileText({ pet, today }: VetReport, formats: Formats): Paragraph[] {
  const who = [
    SPECIES_NAMES[pet.species],
    `${pet.sex}, ${pet.neutered ? 'neutered' : 'intact'}`,
    ...(pet.breeding === 'none' ? [] : [pet.breeding]),
    ageText(pet, today) + (hasRoughAge(pet) ? '' : ` (born ${formats.date(pet.birthDate)})`),
  ];
  const body = [
    formats.bodyWeight(pet.weightKg),
    `body condition ${pet.bodyScore} of 9`,
    `${pet.activity} activity`,
  ];
  return [{ text: who.join(' · ') }, { text: body.join(' · ') }];
}

export function sensitivitiesText({ pet }: VetReport): Paragraph[] {
  if (pet.sensitivities.length === 0) return absent('None recorded.');
  return [{ text: capitalised(pet.sensitivities.join(', ')), style: TEXT.alert }];
}

function portionText({ name, perDay, kcalPerKg, energySource }: Portion, formats: Formats) {
  const amount = perDay
    ? `${weighedAmountText({ amount: perDay, kcalPerKg }, formats)} a day`
    : 'amount not set';
  const energy = kcalPerKg === null ? 'energy unknown' : kcalPerKgText(kcalPerKg);
  return `${name}: ${amount} (${energy}${energySource === 'estimate' ? ', estimated' : ''})`;
}

function targetText({ pet, plan: { kcalTarget, choices } }: VetReport): string {
  const source = choices.kcalTarget === null ? 'the app’s estimate' : 'set by the owner';
  const target = kcalTarget === null ? 'no target' : `target ${kcalText(kcalTarget)} (${source})`;
  return `${countOf(pet.mealsPerDay, 'meal')} a day, ${target}.`;
}

/** What was really eaten, which may differ from the plan. */
function eatenText({ journal, today }: VetReport, formats: Formats): Paragraph[] {
  const latest = journal.at(-1);
  if (!latest) return [];
  const amounts = foodsLogged([latest]).map(
    (food) => `${food.name} ${totalText(food.total, formats)}`,
  );
  const lastDay = { text: `Ate on ${formats.date(latest.day)}: ${listOf(firstFew(amounts, 3))}.` };

  const average = averageKcal(journal, today);
  if (!average) return [lastDay];
  const days = `${countOf(average.days, 'day')} with known calories`;
  return [lastDay, { text: `Ate ${kcalText(average.kcal)} a day on average, over ${days}.` }];
}

export function currentFoodsText(report: VetReport, formats: Formats): Paragraph[] {
  const planned = report.plan.portions.map((portion) => ({
    text: portionText(portion, formats),
    style: TEXT.strong,
  }));
  return [
    ...(planned.length > 0 ? planned : absent('No food is planned.')),
    { text: targetText(report) },
    ...eatenText(report, formats),
  ];
}

export function weightText({ weighings }: VetReport, formats: Formats): Paragraph[] {
  const [first] = weighings;
  if (!first) return absent('No weight logged.');
  const trend = weightTrend(weighings);
  if (!trend) {
    return [{ text: `${formats.bodyWeight(first.weightKg)} on ${formats.loggedDate(first)}.` }];
  }

  const change = { text: weightTrendText(trend, formats) };
  const fastLoss = fastLossText(trend, formats);
  return fastLoss ? [change, { text: fastLoss, style: TEXT.alert }] : [change];
}

export function reactionCountText({ reactions, journal }: VetReport): Paragraph[] {
  if (journal.length === 0) return absent('No meals logged.');
  const meals = countOf(journal.flatMap((day) => day.meals).length, 'meal');
  if (reactions.length === 0) return [{ text: `None logged, in ${meals}.` }];

  const counts = Object.entries(REACTION_NAMES).flatMap(([kind, name]) => {
    const count = reactions.filter((reaction) => reaction.kind === kind).length;
    return count > 0 ? [`${name.toLowerCase()} ${count}`] : [];
  });
  return [{ text: `${reactions.length} in ${meals}: ${counts.join(', ')}.`, style: TEXT.strong }];
}

function newFoodText({ name, first, previously }: NewFood, formats: Formats): string {
  return `${name} (${previously === null ? 'first logged' : 'back on'} ${formats.loggedDate(first)})`;
}

export function latestReactionsText(
  { latestReactions }: VetReport,
  formats: Formats,
): Paragraph[][] {
  return latestReactions.map((reaction) => {
    const foods = firstFew(
      reaction.newFoods.map((food) => newFoodText(food, formats)),
      2,
    );
    return [
      { text: `${formats.date(reaction.day)}: ${reactionText(reaction)}` },
      {
        text: `New in the ${FLARE_WINDOW_DAYS} days before: ${listOf(foods) || 'nothing'}`,
        style: TEXT.small,
      },
    ];
  });
}

export function vaccinationsText({ nextDoses }: VetReport, formats: Formats): Paragraph[] {
  if (nextDoses.length === 0) return absent('No due dates logged.');
  const overdue = nextDoses.filter(({ status }) => status === 'overdue');
  // "Due in 5 days" would be wrong by the time that the page is read.
  const coming = nextDoses
    .filter(({ status }) => status !== 'overdue')
    .map((dose) => ({ ...dose, status: 'later' as const }));
  return [
    { text: overdue.map((dose) => nextDoseText(dose, formats)).join(' · '), style: TEXT.alert },
    { text: coming.map((dose) => nextDoseText(dose, formats)).join(' · ') },
  ].filter(({ text }) => text !== '');
}

export function emptyDaysText(
  { firstDay, lastDay, daysWithNothing, daysWithCareOnly }: VetReport,
  formats: Formats,
): Paragraph[] {
  const spans = runsOf(daysWithNothing.map((day) => daysBetween(firstDay, day))).map(
    ({ first, last }) =>
      [...new Set([first, last])]
        .map((offset) => formats.date(addDays(firstDay, offset)))
        .join(' to '),
  );
  const count = `${daysWithNothing.length} of ${countOf(daysBetween(firstDay, lastDay) + 1, 'day')}`;
  const dates = spans.length > 0 ? `: ${firstFew(spans.reverse(), 4).join('; ')}` : '';
  const careOnly =
    daysWithCareOnly.length > 0
      ? ` Care but no meal was logged on ${countOf(daysWithCareOnly.length, 'day')}.`
      : '';
  return [{ text: `${count}${dates}.${careOnly}` }];
}
