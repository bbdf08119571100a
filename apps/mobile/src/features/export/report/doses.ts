import type { Course } from '@pfs/core/diary/medicine/courses';
import type { Medicine } from '@pfs/core/diary/medicine/records';
import type { PeriodReport } from '@pfs/core/reports/vet-report';
import { unique } from '@pfs/core/values/lists';
import type { Formats } from '../../../text/formats';
import { countOf, listOf } from '../../../text/grammar';
import { frequencyText } from '../../../text/medicine';
import { alert, plain, strong, type Block, type Paragraph } from '../pdf/content';
import { daysText } from './outside';
import { contentsText, noteCell } from './tables';

function tallyText(courses: Course[]): string {
  const total = (outcome: 'given' | 'skipped') =>
    courses.reduce((sum, course) => sum + course[outcome], 0);
  return `${total('given')} given${total('skipped') > 0 ? `, ${total('skipped')} skipped` : ''}`;
}

/** What is in it besides the drug, which matters in a food trial. */
export function flavouringTexts({ flavouring, label }: Medicine): string[] {
  return [
    ...(flavouring === null ? [] : [`Flavouring: ${flavouring}`]),
    ...(label ? [`On its label: ${contentsText(label)}`] : []),
  ];
}

export function doseLines(
  { courses, unloggedMedicines, doubledDoses }: PeriodReport,
  formats: Formats,
): Paragraph[] {
  const tallies = unique([...courses, ...unloggedMedicines].map(({ name }) => name)).map((name) => {
    const own = courses.filter((course) => course.name === name);
    const doses = unique(own.map(({ amount, schedule }) => amount + frequencyText(schedule)));
    return `${name}: ${own.length > 0 ? tallyText(own) : 'none'}${doses.length > 1 ? ', at more than one dose' : ''}`;
  });
  const lines = tallies.length > 0 ? [plain(tallies.join(' · '))] : [];

  const latest = doubledDoses.at(-1);
  if (!latest) return lines;
  const names = listOf(unique(doubledDoses.map(({ name }) => name)));
  const count = countOf(doubledDoses.length, 'possible double dose');
  return [...lines, alert(`${count} of ${names}, most recently on ${formats.date(latest.day)}.`)];
}

export function medicinesDetail(
  { courses, unloggedMedicines }: PeriodReport,
  formats: Formats,
): Block[] {
  const rows = [
    ...courses.map((course) => ({
      ...course,
      days: daysText(course, formats),
      tally: tallyText([course]),
    })),
    ...unloggedMedicines.map((medicine) => ({ ...medicine, medicine, days: '', tally: 'None' })),
  ];
  const columns = [
    { title: 'Medicine', widthPct: 22 },
    { title: 'Dose', widthPct: 30 },
    { title: 'First and last', widthPct: 28 },
    { title: 'Logged', widthPct: 20 },
  ];
  const groups = rows.map(({ name, amount, schedule, days, tally, medicine }) => () => [
    [
      strong(name),
      ...[`${amount}, ${frequencyText(schedule).toLowerCase()}`, days, tally].map(plain),
    ],
    ...(medicine ? flavouringTexts(medicine) : []).map((text) => [plain(''), noteCell(text)]),
  ]);
  return rows.length > 0 ? [{ columns, groups }] : [];
}
