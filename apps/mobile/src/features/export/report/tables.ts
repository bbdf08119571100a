import { scaled } from '@pfs/core/diary/feeding/amount';
import type { MealDay } from '@pfs/core/diary/feeding/intake';
import { eatenFoods, type Meal } from '@pfs/core/diary/feeding/meal';
import type { Food } from '@pfs/core/food/food';
import { foodName } from '@pfs/core/food/food-name';
import { isWhollyKnown } from '@pfs/core/food/list-reasons';
import { allListed } from '@pfs/core/food/product';
import type { VetReport } from '@pfs/core/reports/vet-report';
import { amountText, totalText } from '../../../text/amounts';
import { CARE_NAMES, careDetailText } from '../../../text/care';
import { intakeText, foodsKcalText, partEatenText, reactionText } from '../../../text/feeding';
import type { Formats } from '../../../text/formats';
import { capitalised } from '../../../text/grammar';
import { mealCountText, neverLoggedLines } from '../../../text/history';
import { TEXT } from '../pdf/styles';
import type { Cell, Table } from '../pdf/table';

const cells = (...texts: string[]): Cell[] => texts.map((text) => ({ text }));

function contentsText(food: Food): string {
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

export function foodsTable({ foods }: VetReport, formats: Formats): Table {
  return {
    columns: [
      { title: 'Food and ingredients', widthPct: 42 },
      { title: 'Eaten', widthPct: 41 },
      { title: 'On those days', widthPct: 17 },
    ],
    groups: foods.map((food) => [
      [
        { text: food.name, style: TEXT.strong },
        ...cells(
          mealCountText(food, formats),
          `${totalText(
            food.total.map((amount) => scaled(amount, 1 / food.days.size)),
            formats,
          )} a day`,
        ),
      ],
      [
        {
          text: contentsText(food.food),
          style: TEXT.muted,
          fillsRow: true,
        },
      ],
    ]),
  };
}

export function sourcesTable({ eaten }: VetReport, formats: Formats): Table {
  const rows = [
    ...[...eaten.proteins, ...eaten.grains].map((source) =>
      cells(capitalised(source.name), mealCountText(source, formats)),
    ),
    ...neverLoggedLines(eaten).map(({ names, doubt }) => cells(names, doubt)),
  ];
  return {
    columns: [
      { title: 'Source', widthPct: 42 },
      { title: 'Eaten', widthPct: 58 },
    ],
    groups: rows.map((row) => [row]),
  };
}

function mealRows(meal: Meal, formats: Formats): Cell[][] {
  const { foods, reaction, note } = meal;
  const [eaten, partEaten] = [eatenFoods(meal), partEatenText(meal)];
  const rows = foods.map((food, index) =>
    cells(
      index === 0 ? formats.loggedTime(meal) : '',
      foodName(food.product),
      amountText(food.amount, formats),
      foodsKcalText(eaten.slice(index, index + 1)),
    ),
  );
  if (partEaten) rows.push([{ text: '' }, { text: partEaten, style: TEXT.strong }]);
  if (reaction) rows.push([{ text: '' }, { text: reactionText(reaction), style: TEXT.alert }]);
  if (note) rows.push([{ text: '' }, { text: note, style: TEXT.muted, fillsRow: true }]);
  return rows;
}

function dayRows({ day, meals, intake }: MealDay<Meal>, formats: Formats): Cell[][] {
  const [first = [], ...rest] = meals.flatMap((meal) => mealRows(meal, formats));
  return [
    [
      { text: formats.date(day), style: TEXT.strong },
      ...first,
      { text: intakeText(intake), style: TEXT.strong },
    ],
    ...rest.map((row) => [{ text: '' }, ...row]),
  ];
}

export function journalTable({ journal }: VetReport, formats: Formats): Table {
  return {
    columns: [
      { title: 'Date', widthPct: 15 },
      { title: 'Time', widthPct: 11 },
      { title: 'Food, reaction and note', widthPct: 34 },
      { title: 'Amount', widthPct: 10 },
      { title: 'Energy', widthPct: 13 },
      { title: 'Day’s total', widthPct: 17 },
    ],
    groups: journal.map((day) => dayRows(day, formats)),
  };
}

export function careTable({ careLog }: VetReport, formats: Formats): Table {
  return {
    columns: [
      { title: 'Date', widthPct: 15 },
      { title: 'Time', widthPct: 11 },
      { title: 'Record', widthPct: 16 },
      { title: 'Details', widthPct: 58 },
    ],
    groups: careLog.map(({ day, detail, ...moment }) => {
      const time = detail.kind === 'vaccination' ? '' : formats.loggedTime(moment);
      return [
        cells(formats.date(day), time, CARE_NAMES[detail.kind], careDetailText(detail, formats)),
      ];
    }),
  };
}
