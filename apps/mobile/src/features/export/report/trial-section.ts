import { wasGiven } from '@pfs/core/diary/medicine/records';
import { CHALLENGE_DAYS } from '@pfs/core/diary/trial/records';
import {
  highestOf,
  stageSummaries,
  type StageSummary,
} from '@pfs/core/diary/trial/stage-summaries';
import type { ChallengeResult } from '@pfs/core/diary/trial/timeline';
import { foodName } from '@pfs/core/food/food-name';
import { within, type Period } from '@pfs/core/reports/period';
import type { PeriodReport, ReportedTrial } from '@pfs/core/reports/vet-report';
import { addDays, dayOf } from '@pfs/core/values/days';
import { unique } from '@pfs/core/values/lists';
import type { Day } from '@pfs/core/values/schemas';
import type { Formats } from '../../../text/formats';
import { countOf, listOf } from '../../../text/grammar';
import { observationText } from '../../../text/symptoms';
import { foodListText, itchText } from '../../../text/trial';
import { muted, plain, strong, type Paragraph, type Section, type Table } from '../pdf/content';
import { trialChart } from './charts';
import { BEFORE, daysText } from './outside';

const isKept = ({ challenge, status }: ChallengeResult) => challenge.kept && status === 'watched';

function headline({ trial, reachedDay, lastDayNumber }: ReportedTrial, formats: Formats): string {
  const planned = lastDayNumber <= trial.lengthDays ? ` of ${trial.lengthDays}` : '';
  const state = trial.endedAt === null ? 'Day' : 'Ended on day';
  return `Began ${formats.date(trial.startDay)}. ${state} ${lastDayNumber}${planned} on ${formats.date(reachedDay)}.`;
}

function dietText({ trial, challenges }: ReportedTrial, formats: Formats): string {
  const kept = challenges.filter(isKept).map(({ day, challenge: { food, stoppedAt } }) => {
    const until =
      stoppedAt === null ? '' : ` until ${formats.date(dayOf(stoppedAt, formats.timeZone))}`;
    return `${foodName(food.product)}, kept from ${formats.date(day)}${until}`;
  });
  return `Diet: ${[foodListText(trial.foods), ...kept].join('; ')}.`;
}

/** Counts the period's, as every other count in the report does. */
function countText(entries: { day: Day }[], noun: string, period: Period): string {
  const count = within(period, entries).length;
  const earlier = entries.length - count;
  return countOf(count, noun) + (earlier > 0 ? ` (and ${earlier} ${BEFORE})` : '');
}

export function trialLines(
  timeline: ReportedTrial,
  period: PeriodReport,
  formats: Formats,
): Paragraph[] {
  const { slips, reactions } = timeline;
  const counts = [countText(slips, 'slip', period), countText(reactions, 'reaction', period)];
  return [
    strong(itchText(timeline, ({ day }) => (day < period.firstDay ? BEFORE : ''))),
    plain(`${headline(timeline, formats)} During the trial: ${counts.join(', ')}.`),
    plain(dietText(timeline, formats)),
  ];
}

function stageName({ result }: StageSummary, index: number): string {
  if (!result) return index === 0 ? 'Diet' : 'Back on the diet';
  const day = result.lastDayNumber - result.dayNumber + 1;
  const outcome = {
    stopped: `stopped on day ${day}`,
    watching: `day ${day} of ${CHALLENGE_DAYS}`,
    watched: isKept(result) ? 'kept in the diet' : `watched for ${CHALLENGE_DAYS} days`,
  }[result.status];
  return `${foodName(result.challenge.food.product)}, ${outcome}`;
}

/** The first and last scores, and the highest if it lies between them. */
function stageItchText({ scores, result }: StageSummary): string {
  const [first, peak, last] = [scores[0], highestOf(scores), scores.at(-1)];
  if (!first || !peak || !last) return 'Not scored';
  const shown = unique([first, peak.score > last.score ? peak : last, last]);
  const before = result?.scoreBefore ?? null;
  const readings = shown.map(({ score, dayNumber }) => `${score} on day ${dayNumber}`);
  return [...(before === null ? [] : [`${before} before`]), ...readings].join('\n');
}

function stagesTable(timeline: ReportedTrial, period: Period, formats: Formats): Table {
  const dayOfTrial = (dayNumber: number) => addDays(timeline.trial.startDay, dayNumber - 1);
  return {
    columns: [
      { title: 'Stage', widthPct: 23 },
      { title: 'When', widthPct: 27 },
      { title: 'Itch', widthPct: 15 },
      { title: 'Logged', widthPct: 18 },
      { title: 'Medicines given', widthPct: 17 },
    ],
    groups: stageSummaries(timeline, formats.timeZone).map((stage, index) => () => {
      const { firstDayNumber: first, lastDayNumber: last, slips, reactions } = stage;
      const days = { firstDay: dayOfTrial(first), lastDay: dayOfTrial(last) };
      const given = within(days, timeline.doses).filter(wasGiven);
      return [
        [
          strong(stageName(stage, index)),
          plain(
            `${first === last ? 'Day' : `Days ${first} to`} ${last}\n${daysText(days, formats)}`,
          ),
          plain(stageItchText(stage)),
          plain(`${countText(reactions, 'reaction', period)}\n${countText(slips, 'slip', period)}`),
          plain(unique(given.map(({ name }) => name)).join(', ') || 'None logged'),
        ],
      ];
    }),
  };
}

function eventsTable({ slips, reactions }: ReportedTrial, period: Period, formats: Formats): Table {
  const events = [
    ...slips.map((slip) => ({
      ...slip,
      at: slip.meal.at,
      name: 'Slip',
      details: listOf(slip.foodNames),
    })),
    ...reactions.map((entry) => ({ ...entry, name: 'Reaction', details: observationText(entry) })),
  ];
  return {
    columns: [
      { title: 'In this period', widthPct: 16 },
      { title: 'Day', widthPct: 7 },
      { title: 'Event', widthPct: 12 },
      { title: 'Details', widthPct: 65 },
    ],
    groups: within(period, events)
      .sort((first, second) => first.dayNumber - second.dayNumber || first.at - second.at)
      .map(({ day, dayNumber, name, details }) => () => [
        [formats.date(day), String(dayNumber), name, details].map(plain),
      ]),
  };
}

export function trialSection(
  timeline: ReportedTrial,
  period: PeriodReport,
  formats: Formats,
): Section {
  const events = eventsTable(timeline, period, formats);
  return {
    title: 'Food trial',
    blocks: [
      ...trialLines(timeline, period, formats),
      muted('The owner scores the itch. A slip is a meal with food from outside the diet.'),
      trialChart(timeline, period),
      stagesTable(timeline, period, formats),
      ...(events.groups.length > 0 ? [events] : []),
    ],
  };
}
