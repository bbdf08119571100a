import { MAIN_NUTRIENTS, NUTRIENT_FIELDS, NUTRIENTS } from '../vocabulary/pack/nutrients';
import {
  amountOf,
  energyOf,
  type AmountUnit,
  type Analysed,
  type Figure,
  type Measured,
  type MissingFigure,
} from './nutrient-amounts';

export const COMPARED_SCANS = { min: 2, max: 3 };

const BASES = ['as-fed', 'dry-matter', 'per-100-kcal'] as const;
export type Basis = (typeof BASES)[number];

export interface ComparedRow {
  title: string;
  unit: AmountUnit | 'kcal-per-kg';
  /** One for each food, rounded as shown, so that two equal figures never count as different. */
  amounts: (Figure | MissingFigure)[];
  /** Null unless two known amounts differ: a gap in a label is no difference between foods. */
  highest: number | null;
}

interface Measure extends Pick<ComparedRow, 'title' | 'unit'> {
  decimals: number;
  of: (food: Analysed) => Figure | MissingFigure;
}

interface Substance {
  name: Measured;
  title: string;
  decimals: number;
  isMain: boolean;
}

const CARBOHYDRATE: Substance = {
  name: 'carbohydrate',
  title: 'Carbohydrate',
  decimals: 0,
  isMain: true,
};
const SUBSTANCES = NUTRIENT_FIELDS.flatMap((field): Substance[] => [
  {
    ...NUTRIENTS[field],
    name: field.replace('Pct', '') as Measured,
    isMain: MAIN_NUTRIENTS.includes(field),
  },
  ...(field === 'fatPct' ? [CARBOHYDRATE] : []),
]);

function unitOf(
  { name, decimals, isMain }: Substance,
  basis: Basis,
): { unit: AmountUnit; decimals: number } {
  if (basis === 'as-fed' || name === 'moisture') return { unit: 'pct-as-fed', decimals };
  if (basis === 'dry-matter') return { unit: 'pct-dry', decimals };
  return isMain
    ? { unit: 'g-per-100-kcal', decimals: 1 }
    : { unit: 'mg-per-100-kcal', decimals: 0 };
}

function measuresOn(basis: Basis): Measure[] {
  const energy: Measure = {
    title: 'Calories',
    unit: 'kcal-per-kg',
    decimals: 0,
    of: (food) => energyOf(food, basis === 'dry-matter' ? 'pct-dry' : 'pct-as-fed'),
  };
  return [
    energy,
    ...SUBSTANCES.map((substance): Measure => {
      const { unit, decimals } = unitOf(substance, basis);
      // A printed figure keeps all of its digits.
      const isPrinted = unit === 'pct-as-fed' && substance !== CARBOHYDRATE;
      return {
        title: substance.title,
        unit,
        decimals: decimals + Number(isPrinted),
        of: (food) => amountOf(food, substance.name, unit),
      };
    }),
  ];
}

/** Without the rows that no food has a figure for. */
export function compareFoods(foods: readonly Analysed[], basis: Basis): ComparedRow[] {
  return measuresOn(basis).flatMap(({ title, unit, decimals, of }) => {
    const amounts = foods
      .map(of)
      .map((figure) =>
        typeof figure === 'string'
          ? figure
          : { ...figure, value: Number(figure.value.toFixed(decimals)) },
      );
    const known = amounts.flatMap((figure) => (typeof figure === 'string' ? [] : figure.value));
    const highest = new Set(known).size > 1 ? Math.max(...known) : null;
    return known.length > 0 ? { title, unit, amounts, highest } : [];
  });
}

/** As fed, and each other basis on which one of the foods has a nutrient to show. */
export function basesFor(foods: readonly Analysed[]): Basis[] {
  const isConverted = ({ unit }: ComparedRow) => unit !== 'pct-as-fed' && unit !== 'kcal-per-kg';
  return BASES.filter(
    (basis) => basis === 'as-fed' || compareFoods(foods, basis).some(isConverted),
  );
}
