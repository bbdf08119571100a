import { weightTrend } from '@pfs/core/diary/care/weight-trend';
import { averageKcal } from '@pfs/core/diary/feeding/intake';
import { shareEaten } from '@pfs/core/diary/feeding/meal';
import type { Episode } from '@pfs/core/diary/symptoms/episodes';
import { SEVERE, URGENT_SIGNS } from '@pfs/core/diary/symptoms/symptom';
import { typicalDay, type LoggedFood } from '@pfs/core/reports/foods-logged';
import { lengthOf, type Dated } from '@pfs/core/reports/period';
import type { PeriodReport } from '@pfs/core/reports/vet-report';
import { unique } from '@pfs/core/values/lists';
import type { Day } from '@pfs/core/values/schemas';
import type { VetReport } from '../../../data/vet-report';
import { totalText } from '../../../text/amounts';
import { fastLossText, weightTrendText } from '../../../text/care';
import { kcalText } from '../../../text/feeding';
import type { Formats } from '../../../text/formats';
import { countOf, listOf } from '../../../text/grammar';
import { observationText, SIGN_NAMES } from '../../../text/symptoms';
import { alert, muted, plain, strong, topics, type Block, type Paragraph } from '../pdf/content';
import { eventsChart, weightChart } from './charts';
import { doseLines } from './doses';
import { firstFew } from './first-few';
import { daysText } from './outside';
import { newFoodsLines } from './tables';
import { trialLines } from './trial-section';

function reactionsText(
  { period: { reactions }, newFoods }: VetReport,
  formats: Formats,
): Paragraph[] {
  const latest = reactions.at(-1);
  if (!latest) return [plain('None logged.')];

  const names = reactions.flatMap(({ signs, stool }) =>
    signs.length === 0 && stool ? [`${stool} stool`] : signs.map((sign) => SIGN_NAMES[sign]),
  );
  const counts = unique(names)
    .map((name) => ({ name, count: names.filter((other) => other === name).length }))
    .sort((first, second) => second.count - first.count)
    .map(({ name, count }) => `${name} ×${count}`);
  const grave = reactions.filter(
    ({ severity, signs }) =>
      severity === SEVERE || URGENT_SIGNS.some((sign) => signs.includes(sign)),
  );
  const dated = (each: Dated<Episode>) => `${formats.date(each.day)}: ${observationText(each)}`;
  const earlierGrave = grave.filter((each) => each !== latest).reverse();
  return [
    strong(`${reactions.length} logged: ${counts.join(', ') || SIGN_NAMES.other}.`),
    ...(earlierGrave.length > 0 ? [alert(firstFew(earlierGrave, 3, dated).join('; '))] : []),
    (grave.includes(latest) ? alert : plain)(`The latest, ${dated(latest)}`),
    ...newFoodsLines(newFoods.get(latest), formats),
  ];
}

function mealsText({ journal }: PeriodReport, today: Day): string {
  const shares = journal.flatMap(({ meals }) => meals.map(shareEaten));
  const left = Object.entries({
    'partly eaten': shares.filter((share) => share > 0 && share < 1).length,
    refused: shares.filter((share) => share === 0).length,
  }).flatMap(([how, count]) => (count > 0 ? [`${count} ${how}`] : []));
  const meals = countOf(shares.length, 'meal') + (left.length > 0 ? `, ${listOf(left)}.` : '.');

  const average = averageKcal(journal, today);
  if (!average) return meals;
  return `${meals} ${kcalText(average.kcal)} a day on average, over ${countOf(average.days, 'past day')} with known calories.`;
}

function eatenText(period: PeriodReport, today: Day, formats: Formats): Paragraph[] {
  if (period.journal.length === 0) return [muted('No meals logged.')];
  const mostEaten = [...period.foods].sort((first, second) => second.mealCount - first.mealCount);
  const foodText = (food: LoggedFood) =>
    `${food.name}: ${totalText(typicalDay(food), formats)} ${food.days.size > 1 ? 'a day typically, ' : ''}on ${countOf(food.days.size, 'day')}`;
  return [mealsText(period, today), ...firstFew(mostEaten, 3, foodText)].map(plain);
}

function weightText(
  { weighings, weighingBefore: before, careLog }: PeriodReport,
  formats: Formats,
): Paragraph[] {
  const known = before ? [before, ...weighings] : weighings;
  const trend = weightTrend(known);
  if (trend) {
    const fastLoss = fastLossText(trend, formats);
    const change = `${formats.loggedDate(trend.latest)}: ${weightTrendText(trend, formats)}`;
    return [plain(change), ...(fastLoss ? [alert(fastLoss)] : [])];
  }
  const dated = known.map(
    (each) => `${formats.bodyWeight(each.weightKg)} on ${formats.loggedDate(each)}.`,
  );
  if (weighings.length > 0) return dated.map(plain);
  const hasSlip = careLog.some(({ detail }) => detail.kind === 'weight');
  return [
    muted(
      [hasSlip ? 'Only a weight that was probably mistyped.' : 'Not weighed.', ...dated].join(' '),
    ),
  ];
}

function gapsText(period: PeriodReport, formats: Formats): Paragraph[] {
  const { gaps, daysWithoutMeals } = period;
  const count = gaps.reduce((sum, gap) => sum + lengthOf(gap), 0);
  const latest = firstFew([...gaps].reverse(), 3, (gap) => daysText(gap, formats));
  const dates = count > 0 ? `: ${latest.join('; ')}` : '';
  const mealless =
    daysWithoutMeals > 0
      ? ` On ${countOf(daysWithoutMeals, 'day')} there are records, but no meal.`
      : '';
  return [plain(`${count} of ${countOf(lengthOf(period), 'day')}${dates}.${mealless}`)];
}

export function periodSummary(report: VetReport, formats: Formats): Block[] {
  const { period, present } = report;
  const trial = period.trials.at(-1);
  const earlierTrials =
    period.trials.length > 1
      ? [muted(`Overleaf: ${countOf(period.trials.length - 1, 'earlier trial')}.`)]
      : [];
  return [
    ...topics({
      'Food trial': trial ? [...trialLines(trial, period, formats), ...earlierTrials] : [],
      Reactions: reactionsText(report, formats),
    }),
    ...eventsChart(period, formats),
    ...topics({
      Eaten: eatenText(period, present.today, formats),
      'Doses logged': doseLines(period, formats),
      'Nothing logged': gapsText(period, formats),
      Weight: weightText(period, formats),
    }),
    ...weightChart(report, formats, 'glance'),
  ];
}
