import Papa from 'papaparse';
import { careDay, type Care, type CareDetail } from '../diary/care/care';
import { gramsOf, kcalOf, quantityOf, scaled, type Helping } from '../diary/feeding/amount';
import { shareEaten, type Meal } from '../diary/feeding/meal';
import type { Dose } from '../diary/medicine/records';
import { episodesOf, type EpisodeRecords } from '../diary/symptoms/episodes';
import { isAllWell, sortedSigns, stoolScore } from '../diary/symptoms/symptom';
import { foodName } from '../food/food-name';
import { allListed } from '../food/product';
import { timeOf } from '../values/days';
import type { Kept } from '../values/kept';
import { loggedDay, loggedZone } from '../values/moment';

interface SpreadsheetOptions {
  petName: (petId: string) => string;
  authorName: (authorId: string | null) => string;
  timeZone: string;
  /** Where people write 4,5, their spreadsheets expect that, and semicolons between cells. */
  decimalComma: boolean;
}

type Row<Column extends string> = Partial<Record<Column, string | number | null>>;

const MEAL_COLUMNS = [
  'pet',
  'date',
  'time',
  'food',
  'grams',
  'kcal',
  'reaction',
  'severity',
  'note',
  'ingredients',
  'logged_by',
  'meal_id',
  'served',
  'served_unit',
  'share_eaten',
] as const;
const SYMPTOM_COLUMNS = [
  'pet',
  'date',
  'time',
  'signs',
  'severity',
  'stool',
  'stool_score',
  'note',
  'photo_id',
  'logged_by',
  'meal_id',
] as const;
const DOSE_COLUMNS = [
  'pet',
  'date',
  'time',
  'medicine',
  'dose',
  'outcome',
  'note',
  'logged_by',
] as const;

const CARE_COLUMNS = [
  'pet',
  'date',
  'time',
  'type',
  'minutes',
  'distance_km',
  'weight_kg',
  'vaccine',
  'due_date',
  'logged_by',
] as const;

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

// Papa Parse's own pattern misses a formula that runs over several lines.
const FORMULA = /^\s*[=+\-@]/;

function toCsv<Column extends string>(
  columns: readonly Column[],
  rows: Row<Column>[],
  decimalComma: boolean,
): string {
  const numeral = (value: number) =>
    String(Number(value.toFixed(3))).replace('.', decimalComma ? ',' : '.');
  const data = rows.map((row) =>
    columns.map((column) => {
      const cell = row[column];
      return typeof cell === 'number' ? numeral(cell) : cell;
    }),
  );
  const options = { delimiter: decimalComma ? ';' : ',', escapeFormulae: FORMULA };
  return BYTE_ORDER_MARK + Papa.unparse([columns, ...data], options);
}

/** Grams and calories are of what was eaten, so that their columns can be summed. */
function amountCells(
  { amount, kcalPerKg }: Helping,
  share: number,
): Row<(typeof MEAL_COLUMNS)[number]> {
  const eaten = { amount: scaled(amount, share), kcalPerKg };
  return {
    grams: share && gramsOf(eaten),
    kcal: share && kcalOf(eaten),
    served: quantityOf(amount),
    served_unit: 'size' in amount ? amount.size.unit : 'g',
    share_eaten: share,
  };
}

/** A row for each food. A reaction or note is on the meal's first row only, so it counts once. */
export function mealsCsv(
  meals: Kept<Meal>[],
  { petName, authorName, timeZone, decimalComma }: SpreadsheetOptions,
): string {
  const rows = meals.flatMap((meal) => {
    const { id, petId, authorId, foods, reaction, note } = meal;
    return foods.map((food, index) => ({
      pet: petName(petId),
      date: loggedDay(meal, timeZone),
      time: timeOf(meal.at, loggedZone(meal, timeZone)),
      food: foodName(food.product),
      ...amountCells(food, shareEaten(meal)),
      ...(index === 0 && { reaction: reaction?.kind, severity: reaction?.severity, note }),
      ingredients: allListed(food.product).join(', '),
      logged_by: authorName(authorId),
      meal_id: id,
    }));
  });
  return toCsv(MEAL_COLUMNS, rows, decimalComma);
}

/** Reactions to meals are here too, each with its meal's id, so one file holds all that was seen. */
export function symptomsCsv(
  { meals, symptoms }: EpisodeRecords,
  { petName, authorName, timeZone, decimalComma }: SpreadsheetOptions,
): string {
  const reactions = episodesOf({ meals, symptoms: [] });
  const mealIds = new Set(reactions.map(({ id }) => id));
  const rows = [...reactions, ...symptoms]
    .sort((first, second) => first.at - second.at)
    .map((seen) => ({
      pet: petName(seen.petId),
      date: loggedDay(seen, timeZone),
      time: timeOf(seen.at, loggedZone(seen, timeZone)),
      signs: sortedSigns(seen.signs).join(', '),
      severity: isAllWell(seen) ? null : seen.severity,
      stool: seen.stool,
      stool_score: seen.stool && stoolScore(seen.stool),
      note: seen.note,
      photo_id: seen.photoId,
      logged_by: authorName(seen.authorId),
      meal_id: mealIds.has(seen.id) ? seen.id : null,
    }));
  return toCsv(SYMPTOM_COLUMNS, rows, decimalComma);
}

function careCells(detail: CareDetail, time: string): Row<(typeof CARE_COLUMNS)[number]> {
  switch (detail.kind) {
    case 'walk':
      return { time, minutes: detail.minutes, distance_km: detail.distanceKm };
    case 'weight':
      return { time, weight_kg: detail.weightKg };
    case 'vaccination':
      return { vaccine: detail.name, due_date: detail.dueOn };
  }
}

export function careCsv(
  care: Kept<Care>[],
  { petName, authorName, timeZone, decimalComma }: SpreadsheetOptions,
): string {
  const rows = care.map((record) => ({
    pet: petName(record.petId),
    date: careDay(record, timeZone),
    type: record.detail.kind,
    ...careCells(record.detail, timeOf(record.at, loggedZone(record, timeZone))),
    logged_by: authorName(record.authorId),
  }));
  return toCsv(CARE_COLUMNS, rows, decimalComma);
}

export function dosesCsv(doses: Kept<Dose>[], options: SpreadsheetOptions): string {
  const { petName, authorName, timeZone, decimalComma } = options;
  const rows = doses.map(({ petId, name, amount, outcome, note, authorId, ...moment }) => ({
    pet: petName(petId),
    date: loggedDay(moment, timeZone),
    time: timeOf(moment.at, loggedZone(moment, timeZone)),
    medicine: name,
    dose: amount,
    outcome,
    note,
    logged_by: authorName(authorId),
  }));
  return toCsv(DOSE_COLUMNS, rows, decimalComma);
}
