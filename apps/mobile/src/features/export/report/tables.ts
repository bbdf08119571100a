import { FLARE_WINDOW_DAYS } from '@pfs/core/diary/history/new-foods';
import type { Food } from '@pfs/core/food/food';
import { isWhollyKnown } from '@pfs/core/food/list-reasons';
import { dailyWarnings } from '@pfs/core/food/prescription';
import { allListed } from '@pfs/core/food/product';
import { typicalDay } from '@pfs/core/reports/foods-logged';
import type { PeriodReport } from '@pfs/core/reports/vet-report';
import type { FoodsBeforeReaction } from '../../../data/trial/history';
import type { VetReport } from '../../../data/vet-report';
import { totalText } from '../../../text/amounts';
import { CARE_NAMES, careDetailText } from '../../../text/care';
import type { Formats } from '../../../text/formats';
import { mealCountText } from '../../../text/history';
import { observationText, STOOL_SCALE } from '../../../text/symptoms';
import { muted, plain, strong, type Block, type Cell } from '../pdf/content';
import { firstFew } from './first-few';

const MOST_NEW_FOODS = 3;

export const noteCell = (text: string): Cell => ({ ...muted(text), fillsRow: true });

export function contentsText(food: Food): string {
  const { product, otherLists, disputed } = food;
  const listed = allListed(product).join(', ');
  const others = [...product.namedElsewhere, ...otherLists, ...disputed].join(', ');
  return [
    listed || 'Ingredients unknown',
    listed && !isWhollyKnown(food) && 'This list may be incomplete or misread',
    others && `Also named on the pack or by another source: ${others}`,
  ]
    .filter(Boolean)
    .join('. ');
}

export function foodsDetail(
  { period, present: { pet, today } }: VetReport,
  formats: Formats,
): Block[] {
  const isPrescribed = (food: Food) =>
    pet.prescriptions.length > 0 && dailyWarnings(food, pet, today).isPrescribed;
  const columns = [
    { title: 'Food and ingredients', widthPct: 38 },
    { title: 'Eaten', widthPct: 40 },
    { title: 'A typical day', widthPct: 22 },
  ];
  const groups = period.foods.map((logged) => () => [
    [
      strong(logged.name + (isPrescribed(logged.food) ? ' (marked as prescribed)' : '')),
      plain(mealCountText(logged, formats)),
      plain(totalText(typicalDay(logged), formats)),
    ],
    [noteCell(contentsText(logged.food))],
  ]);
  return groups.length > 0 ? [{ columns, groups }] : [];
}

export function newFoodsLines(before: FoodsBeforeReaction | undefined, formats: Formats): Cell[] {
  if (!before) return [];
  const named = firstFew(
    before.foods,
    MOST_NEW_FOODS,
    ({ name, first, previously }) =>
      `${name}, ${previously === null ? 'first logged' : 'back on'} ${formats.loggedDate(first)}`,
  );
  const days = `${FLARE_WINDOW_DAYS} days before${before.journalIsNew && named.length > 0 ? ', in which the journal begins' : ''}`;
  return [
    {
      text: `New foods in the ${days}: ${named.join('; ') || 'none logged'}`,
      style: 'small',
      fillsRow: true,
    },
  ];
}

export function reactionsDetail(
  { period: { reactions }, newFoods }: VetReport,
  formats: Formats,
): Block[] {
  const columns = [
    { title: 'Date', widthPct: 15 },
    { title: 'Time', widthPct: 11 },
    { title: 'Signs and note', widthPct: 58 },
    { title: 'Logged', widthPct: 16 },
  ];
  const groups = reactions.map((reaction) => () => [
    [
      plain(formats.date(reaction.day)),
      plain(formats.loggedTime(reaction)),
      strong(observationText(reaction)),
      plain(reaction.source === 'meal' ? 'With a meal' : 'By itself'),
    ],
    ...[
      ...(reaction.note ? [noteCell(reaction.note)] : []),
      ...newFoodsLines(newFoods.get(reaction), formats),
    ].map((remark) => [plain(''), plain(''), remark]),
  ]);
  const scale = reactions.some(({ stool }) => stool) ? [muted(STOOL_SCALE)] : [];
  return groups.length > 0 ? [...scale, { columns, groups }] : [];
}

export function photosDetail({ period, photos }: VetReport, formats: Formats): Block[] {
  if (photos.length === 0) return [];
  const taken = period.symptoms.filter(({ photoId }) => photoId !== null).length;
  return [
    {
      photos: photos.map(({ symptom, jpeg }) => ({
        jpeg,
        caption: `${formats.loggedDate(symptom)}, ${formats.loggedTime(symptom)}\n${observationText(symptom)}`,
      })),
    },
    ...(taken > photos.length
      ? [muted(`These are the latest ${photos.length} of ${taken}. The rest are in the app.`)]
      : []),
  ];
}

export function careDetail({ careLog, weighings }: PeriodReport, formats: Formats): Block[] {
  const counted = new Set(weighings.map(({ at }) => at));
  const columns = [
    { title: 'Date', widthPct: 15 },
    { title: 'Time', widthPct: 11 },
    { title: 'Record', widthPct: 16 },
    { title: 'Details', widthPct: 58 },
  ];
  const groups = careLog.map((record) => () => {
    const { day, at, detail } = record;
    const time = detail.kind === 'vaccination' ? '' : formats.loggedTime(record);
    const doubt =
      detail.kind === 'weight' && !counted.has(at)
        ? ' · probably mistyped, so left out of the trend'
        : '';
    return [
      [
        formats.date(day),
        time,
        CARE_NAMES[detail.kind],
        careDetailText(detail, formats) + doubt,
      ].map(plain),
    ];
  });
  return groups.length > 0 ? [{ columns, groups }] : [];
}
