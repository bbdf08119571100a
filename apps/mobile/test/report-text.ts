import { loadVetReport } from '../src/data/vet-report';
import { reportContent } from '../src/features/export/report/report-content';
import { createFormats } from '../src/text/formats';
import { petWith } from './pet-with';

function linesOf(block) {
  const join = (cells) => cells.map(({ text }) => text.replaceAll('\n', '; ')).join(' | ');
  if (block.groups) return block.groups.flatMap((rows) => rows().map(join));
  if (block.paragraphs) return [`${block.label} | ${join(block.paragraphs)}`];
  if (!block.plot) return [block.text];
  const lanes = [...(block.lanesAbove ?? []), ...(block.lanesBelow ?? [])].filter(
    ({ spans }) => spans.length > 0,
  );
  const labels = [...lanes, ...block.plot.xTicks].map(({ label }) => label);
  return [['Chart', ...labels, block.key].filter(Boolean).join(' | ')];
}

/** The vet's report for these records, with a line of text for each row. */
export async function reportSections(history, days, timeZone = 'UTC') {
  const { data, pet } = await petWith(history);
  const report = await loadVetReport(data, { ...days, pet }, timeZone);
  await data.close();
  const formats = createFormats({ locale: 'en-US', timeZone, unitSystem: 'metric' });
  return reportContent(report, formats).sections.map(({ title, blocks }) => ({
    title,
    text: blocks.flatMap(linesOf).join('\n'),
  }));
}
