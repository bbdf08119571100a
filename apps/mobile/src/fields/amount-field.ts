import {
  amountOf,
  COUNT,
  MEAL_GRAMS,
  type Amount,
  type Helping,
  type Size,
} from '@pfs/core/diary/feeding/amount';
import { isUnusualMeal, sizeDoubt } from '@pfs/core/diary/feeding/plausibility';
import { splitUnit, weightEntry, type AmountEntry } from '@pfs/core/diary/feeding/typed-amount';
import type { Pet } from '@pfs/core/pets/pet';
import type { Unit } from '@pfs/core/values/units';
import { z } from 'zod';
import { countText, weighedAmountText } from '../text/amounts';
import type { Formats } from '../text/formats';
import { fixedUnit, numberField, optionalNumberField } from './number-field';

const MISSING = 'Enter the amount';
const KCAL = fixedUnit('kcal', 1);

/** One piece can weigh less than a gram. */
function finer(unit: Unit): Unit {
  return { ...unit, decimals: unit.decimals + 1 };
}

export function amountEntryOf(
  amount: Amount | null,
  formats: Formats,
  unit = formats.units.food,
): AmountEntry {
  if (amount === null || !('size' in amount))
    return weightEntry(formats.typed(amount?.grams ?? null, unit));
  const { count, size } = amount;
  return {
    typed: countText(count, formats),
    measure: size,
    weightOfOne: formats.typed(size.grams, finer(unit)),
    kcalInOne: formats.typed(size.kcal, KCAL),
  };
}

export function sizeEntries(sizes: readonly Size[], formats: Formats, unit: Unit): AmountEntry[] {
  return sizes.map((size) => amountEntryOf(amountOf(1, size), formats, unit));
}

function weighedField(unit: Unit) {
  return z
    .object({ typed: numberField({ range: MEAL_GRAMS, unit, missing: MISSING }) })
    .transform(({ typed }) => amountOf(typed, 'weight'));
}

function countedField(size: Size, unit: Unit) {
  return z
    .object({
      typed: numberField({ range: COUNT, unit: fixedUnit('', 2), missing: MISSING }),
      weightOfOne: optionalNumberField({
        range: { min: 0.1, max: MEAL_GRAMS.max },
        unit: finer(unit),
      }),
      kcalInOne: optionalNumberField({ range: { min: 0.1, max: 3000 }, unit: KCAL }),
    })
    .transform(({ typed, weightOfOne: grams, kcalInOne: kcal }) =>
      amountOf(typed, size.isOwn ? { ...size, kcal, grams } : size),
    );
}

/** Reads an `AmountEntry` whose weights are in `unit`. */
export function amountField(unit: Unit) {
  return z.custom<AmountEntry>().transform((entry, context): Amount => {
    const { measure } = entry;
    const { figure, weightUnit = unit } = splitUnit(entry.typed);
    if (measure === null) {
      const message = 'This food comes in more than one size. Choose yours below';
      context.addIssue({ code: 'custom', path: ['typed'], message });
      return z.NEVER;
    }
    const { data, error } =
      measure === 'weight'
        ? weighedField(weightUnit).safeParse({ typed: figure })
        : countedField(measure, unit).safeParse({
            ...(measure.isOwn ? entry : weightEntry()),
            typed: figure,
          });
    error?.issues.forEach(({ path, message }) =>
      context.addIssue({ code: 'custom', path, message }),
    );
    return data ?? z.NEVER;
  });
}

function sizeDoubtText({ amount }: Helping, formats: Formats): string | null {
  if (!('size' in amount) || !amount.size.isOwn) return null;
  const { unit, grams, kcal } = amount.size;
  const doubt = sizeDoubt(amount.size);
  const figure =
    doubt === 'heavy' ? formats.food(grams ?? 0) : `${formats.typed(kcal, KCAL)} ${KCAL.symbol}`;
  return doubt && `${figure} is a lot for one ${unit}. Check the figure and its unit on the pack.`;
}

/** Why one meal's amounts look like a slip, if they do. */
export function amountDoubtText(
  meal: readonly Helping[],
  pet: Pet,
  formats: Formats,
): string | null {
  const [oddSize] = meal.flatMap((food) => sizeDoubtText(food, formats) ?? []);
  if (oddSize || !isUnusualMeal(meal, pet)) return oddSize ?? null;
  const amounts = meal.map((food) => weighedAmountText(food, formats)).join(' + ');
  return `${amounts} is a very large meal for a ${pet.species} of ${formats.bodyWeight(pet.weightKg)}.`;
}
