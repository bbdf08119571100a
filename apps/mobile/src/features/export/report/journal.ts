import { eatenFoods, type Meal } from '@pfs/core/diary/feeding/meal';
import type { Dose } from '@pfs/core/diary/medicine/records';
import { isAllWell, type Symptom } from '@pfs/core/diary/symptoms/symptom';
import { foodName } from '@pfs/core/food/food-name';
import type { PeriodReport } from '@pfs/core/reports/vet-report';
import { groupByDay } from '@pfs/core/values/group-by-day';
import { unique } from '@pfs/core/values/lists';
import type { Day } from '@pfs/core/values/schemas';
import { amountText } from '../../../text/amounts';
import { foodsKcalText, intakeText, partEatenText, reactionText } from '../../../text/feeding';
import type { Formats } from '../../../text/formats';
import { observationText } from '../../../text/symptoms';
import { alert, plain, strong, type Block, type Cell } from '../pdf/content';
import { noteCell } from './tables';

const BLANK = plain('');
const COLUMNS = [
  { title: 'Day and total', widthPct: 15 },
  { title: 'Time', widthPct: 11 },
  { title: 'Food, dose or reaction', widthPct: 46 },
  { title: 'Served', widthPct: 13 },
  { title: 'Eaten', widthPct: 15 },
];

function mealRows(meal: Meal, formats: Formats): Cell[][] {
  const [eaten, partEaten] = [eatenFoods(meal), partEatenText(meal)];
  const rows = meal.foods.map(({ product, amount }, index) =>
    [
      foodName(product),
      amountText(amount, formats),
      foodsKcalText(eaten.slice(index, index + 1)),
    ].map(plain),
  );
  if (partEaten) rows.push([strong(partEaten)]);
  if (meal.reaction) rows.push([alert(reactionText(meal.reaction))]);
  return rows;
}

function doseCell({ name, amount, outcome }: Dose, isDoubled: boolean): Cell {
  const text = `${name}, ${amount}: ${outcome}`;
  return {
    ...(isDoubled ? alert(`${text}, possibly a double dose`) : plain(text)),
    fillsRow: true,
  };
}

function symptomCell(symptom: Symptom): Cell {
  return { ...(isAllWell(symptom) ? plain : alert)(observationText(symptom)), fillsRow: true };
}

/** Puts `head` before the first row, and a blank before the others. */
function headed(head: Cell, rows: Cell[][]): Cell[][] {
  return rows.map((row, index) => [index === 0 ? head : BLANK, ...row]);
}

/** Meals, doses and symptoms in the order of their times. */
export function journalDetail(
  { journal, doses, doubledDoses, symptoms }: PeriodReport,
  formats: Formats,
): Block[] {
  const mealDays = new Map(journal.map((mealDay) => [mealDay.day, mealDay]));
  const others = new Map(groupByDay([...doses, ...symptoms], ({ day }) => day));
  const doubled = new Set<Dose>(doubledDoses);

  function rowsOf(entry: Meal | Dose | Symptom): Cell[][] {
    if ('foods' in entry) return mealRows(entry, formats);
    return [['signs' in entry ? symptomCell(entry) : doseCell(entry, doubled.has(entry))]];
  }

  function dayRows(day: Day): Cell[][] {
    const { meals = [], intake } = mealDays.get(day) ?? {};
    const rows = [...meals, ...(others.get(day) ?? [])]
      .sort((first, second) => first.at - second.at)
      .flatMap((entry) =>
        headed(plain(formats.loggedTime(entry)), [
          ...rowsOf(entry),
          ...(entry.note ? [[noteCell(entry.note)]] : []),
        ]),
      );
    const margin = [strong(formats.date(day)), ...(intake ? [plain(intakeText(intake))] : [])];
    const length = Math.max(rows.length, margin.length);
    return Array.from({ length }, (_, index) => [margin[index] ?? BLANK, ...(rows[index] ?? [])]);
  }

  const days = unique([...mealDays.keys(), ...others.keys()]).sort();
  return days.length > 0
    ? [{ columns: COLUMNS, groups: days.map((day) => () => dayRows(day)) }]
    : [];
}
