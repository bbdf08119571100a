import type { TrialTimeline } from '@pfs/core/diary/trial/timeline';
import { foodName } from '@pfs/core/food/food-name';
import type { Formats } from '../../../text/formats';
import { listOf } from '../../../text/grammar';
import { observationText } from '../../../text/symptoms';
import {
  challengeText,
  foodListText,
  stageText,
  trialDatesText,
  trialSummaryText,
} from '../../../text/trial';
import { trialPlot } from '../../../ui/chart/trial-plot';
import { drawChart } from '../pdf/chart';
import type { Paper } from '../pdf/paper';
import { TEXT } from '../pdf/styles';
import { printTable, type Table } from '../pdf/table';
import { GAP, indented, printHeading, printParagraphs, type Paragraph } from '../pdf/text-blocks';

const LABEL_WIDTH = 88;
const PLOT_HEIGHT = 90;
const ROOM_FOR_CHART = 260;

export function trialHeadline({ trial, stage }: TrialTimeline, formats: Formats): Paragraph {
  return { text: `${trialDatesText(trial, formats)} · ${stageText(stage)}`, style: TEXT.strong };
}

function eventsTable({ slips, reactions, challenges }: TrialTimeline, formats: Formats): Table {
  const events = [
    ...challenges.map((result) => ({
      ...result,
      name: 'Food brought back',
      details: `${foodName(result.challenge.food.product)}. ${challengeText(result, formats)}`,
    })),
    ...slips.map((slip) => ({ ...slip, name: 'Slip', details: listOf(slip.foodNames) })),
    ...reactions.map((entry) => ({
      ...entry,
      name: 'Reaction',
      details: observationText(entry),
    })),
  ].sort((first, second) => first.dayNumber - second.dayNumber);

  return {
    columns: [
      { title: 'Date', widthPct: 16 },
      { title: 'Day', widthPct: 8 },
      { title: 'Event', widthPct: 20 },
      { title: 'Details', widthPct: 56 },
    ],
    groups: events.map(({ day, dayNumber, name, details }) => [
      [formats.date(day), String(dayNumber), name, details].map((text) => ({ text })),
    ]),
  };
}

export function printTrial(paper: Paper, timeline: TrialTimeline, formats: Formats): void {
  printHeading(paper, 'Food trial', ROOM_FOR_CHART);
  printParagraphs(paper, [
    trialHeadline(timeline, formats),
    { text: `Allowed: ${foodListText(timeline.trial.foods)}.` },
    { text: trialSummaryText(timeline) },
  ]);
  drawChart(paper, trialPlot(timeline), {
    ...indented(paper, LABEL_WIDTH),
    plotHeight: PLOT_HEIGHT,
    formatY: (score) => `Itch ${score}`,
  });

  const events = eventsTable(timeline, formats);
  paper.y -= GAP;
  if (events.groups.length > 0) printTable(paper, events);
}
