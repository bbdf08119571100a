import type { VetReport } from '../../../data/vet-report';
import { GENERAL_DISCLAIMER } from '../../../text/app';
import { JOURNAL_DISCLAIMER } from '../../../text/feeding';
import type { Formats } from '../../../text/formats';
import type { Content, Section } from '../pdf/content';
import { weightChart } from './charts';
import { medicinesDetail } from './doses';
import { journalDetail } from './journal';
import { limitsDetail } from './limits';
import { daysText, labellingOutside } from './outside';
import { periodSummary } from './period-summary';
import { presentTopics, sourcesDetail } from './present';
import { careDetail, foodsDetail, photosDetail, reactionsDetail } from './tables';
import { trialSection } from './trial-section';

/** A section is about the period, unless its title says otherwise. */
export function reportContent(report: VetReport, unlabelled: Formats): Content {
  const { present, period } = report;
  const formats = labellingOutside(period, unlabelled);
  const today = formats.date(present.today);

  const details: Section[] = [
    ...period.trials.map((trial) => trialSection(trial, period, formats)),
    { title: `Vet’s limits, as of ${today}`, blocks: limitsDetail(present, period.foods) },
    { title: 'Symptoms and reactions', blocks: reactionsDetail(report, formats) },
    { title: 'Photos', blocks: photosDetail(report, formats) },
    { title: 'Medicines', blocks: medicinesDetail(period, formats) },
    { title: 'Weight', blocks: weightChart(report, formats, 'full') },
    { title: 'Foods', blocks: foodsDetail(report, formats) },
    {
      title: 'Proteins and grains since the journal began',
      blocks: sourcesDetail(present, unlabelled),
    },
    { title: 'Journal', blocks: journalDetail(period, formats) },
    { title: 'Care log', blocks: careDetail(period, formats) },
  ];
  return {
    title: present.pet.name,
    subtitle: `Feeding and care report for ${daysText(period, formats)}, from the owner’s records`,
    sections: [
      { title: `As of ${today}`, blocks: presentTopics(present, unlabelled) },
      {
        title: `This period: ${daysText(period, formats)}`,
        blocks: periodSummary(report, formats),
      },
      ...details
        .filter(({ blocks }) => blocks.length > 0)
        .map((each) => ({ ...each, overleaf: true })),
    ],
    footer: `${GENERAL_DISCLAIMER} ${JOURNAL_DISCLAIMER}`,
  };
}
