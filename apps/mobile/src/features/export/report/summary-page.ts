import type { VetReport } from '@pfs/core/reports/vet-report';
import type { Formats } from '../../../text/formats';
import { trialSummaryText } from '../../../text/trial';
import { drawChart } from '../pdf/chart';
import type { Paper } from '../pdf/paper';
import { TEXT } from '../pdf/styles';
import { GAP, heightOf, indented, printParagraphs, type Paragraph } from '../pdf/text-blocks';
import { foodsAndReactionsPlot, weightPlot } from './plots';
import * as summary from './summary-text';
import { trialHeadline } from './trial-section';

const LABEL_WIDTH = 96;
const FOOD_NAME_WIDTH = 156;
const WEIGHT_PLOT_HEIGHT = 40;

export function printSummary(paper: Paper, report: VetReport, formats: Formats): void {
  const { pet, firstDay, lastDay, today } = report;
  const content = indented(paper, LABEL_WIDTH);

  function section(label: string, paragraphs: Paragraph[]) {
    paper.y -= GAP;
    paper.reserve(GAP + TEXT.body.lineHeight);
    paper.rule();
    paper.y -= GAP;
    paper.print(label, TEXT.label, paper.x);
    printParagraphs(paper, paragraphs, content);
  }

  const period = `${formats.date(firstDay)} to ${formats.date(lastDay)}`;
  printParagraphs(paper, [
    { text: pet.name, style: TEXT.title },
    {
      text: `Feeding and care report for ${period}. Made on ${formats.date(today)} from the owner’s records.`,
      style: TEXT.muted,
    },
  ]);
  section('Profile', summary.profileText(report, formats));
  section('Sensitivities', summary.sensitivitiesText(report));
  section('Current foods', summary.currentFoodsText(report, formats));

  const trial = report.trials.at(-1);
  if (trial)
    section('Food trial', [trialHeadline(trial, formats), { text: trialSummaryText(trial) }]);

  section('Weight', summary.weightText(report, formats));
  const weights = weightPlot(report, formats);
  const { decimals, symbol } = formats.units.bodyWeight;
  const formatY = (weight: number) => `${formats.number(weight, decimals)} ${symbol}`;
  if (weights) drawChart(paper, weights, { ...content, plotHeight: WEIGHT_PLOT_HEIGHT, formatY });

  section('Reactions', summary.reactionCountText(report));
  if (report.journal.length > 0) {
    drawChart(paper, foodsAndReactionsPlot(report, formats), indented(paper, FOOD_NAME_WIDTH));
  }

  // Reactions take the room that the last two sections leave. The journal has them all.
  const vaccinations = summary.vaccinationsText(report, formats);
  const gaps = summary.emptyDaysText(report, formats);
  for (const reaction of summary.latestReactionsText(report, formats)) {
    const height = heightOf(paper, [...reaction, ...vaccinations, ...gaps], content.width);
    if (!paper.hasRoomFor(height + 4 * GAP)) break;
    printParagraphs(paper, reaction, content);
  }
  section('Vaccinations due', vaccinations);
  section('Nothing logged', gaps);
}
