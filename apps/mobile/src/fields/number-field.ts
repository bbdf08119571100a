import { readTypedNumber, type Range, type TypedNumber } from '@pfs/core/values/typed-number';
import { toShown, toStored, type Unit } from '@pfs/core/values/units';
import { z } from 'zod';

interface NumberRule {
  /** In stored units. */
  range: Range;
  unit: Unit;
  whole?: boolean;
}

/** A unit that is the same for everyone, such as kcal or minutes. */
export function fixedUnit(symbol: string, decimals = 0): Unit {
  return { symbol, storedPerUnit: 1, decimals };
}

function faultOf(
  read: Exclude<TypedNumber, { kind: 'number' | 'empty' }>,
  { min, max }: Range,
  unit: Unit,
): string {
  switch (read.kind) {
    case 'not-a-number':
      if (unit.symbol === 'lb') return 'Enter pounds, or whole pounds and under 16 ounces';
      return unit.symbol ? `Enter a number, in ${unit.symbol}` : 'Enter a number';
    case 'out-of-range':
      return `Must be between ${min} and ${max} ${unit.symbol}`.trim();
    case 'ambiguous':
      return `This could mean ${read.readings.join(' or ')}. Leave out thousands separators, and use at most two decimals`;
  }
}

/** Reads typed text as a number in stored units, or null if the field is left empty. */
export function optionalNumberField({ range, unit, whole }: NumberRule) {
  const shownRange = { min: toShown(range.min, unit), max: toShown(range.max, unit) };
  return z.string().transform((typed, context) => {
    const read = readTypedNumber(typed, shownRange, unit.symbol);
    if (read.kind === 'empty') return null;
    if (read.kind !== 'number') {
      context.addIssue(faultOf(read, shownRange, unit));
      return z.NEVER;
    }
    if (whole && !Number.isInteger(read.value)) context.addIssue('Enter a whole number');
    // The limits that people see are rounded, so a value at one may convert to just past it.
    return Math.min(range.max, Math.max(range.min, toStored(read.value, unit)));
  });
}

/** `missing` is the message for an empty field. */
export function numberField({ missing, ...rule }: NumberRule & { missing: string }) {
  return optionalNumberField(rule).pipe(z.number(missing));
}
