import type { VetReport } from '@pfs/core/report/vet-report';
import type { Formats } from '../../../text/formats';
import { trialSummaryText } from '../../../text/trial';
import { drawChart } from '../pdf/chart';
import type { Paper } from '../pdf/paper';
import { TEXT } from '../pdf/styles';
import { GAP, printParagraphs, type Paragraph } from '../pdf/text-blocks';
import { foodsAndReactionsPlot, weightPlot } from './plots';
import * as summary from './summary-text';
import { trialHeadline } from './trial-section';

const LABEL_WIDTH = 112;
const WEIGHT_PLOT_HEIGHT = 40;

export function printSummary(paper: Paper, report: VetReport, formats: Formats): void {
  const { pet, firstDay, lastDay, today } = report;
  const content = { x: paper.x + LABEL_WIDTH, width: paper.width - LABEL_WIDTH };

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
  if (report.journal.length > 0) drawChart(paper, foodsAndReactionsPlot(report, formats), content);
  printParagraphs(paper, summary.latestReactionsText(report, formats), content);

  section('Vaccinations due', summary.vaccinationsText(report, formats));
  section('Nothing logged', summary.gapsText(report, formats));
}
