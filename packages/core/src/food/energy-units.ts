import { readTypedNumber, type TypedNumber } from '../values/typed-number';

export const KCAL_PER_KG = { min: 10, max: 10_000 };
export const KJ_PER_KCAL = 4.184;

const KCAL_PER_KG_IN = {
  'kcal/kg': 1,
  'kcal/100 g': 10,
  'kJ/kg': 1 / KJ_PER_KCAL,
  'kJ/100 g': 10 / KJ_PER_KCAL,
  'MJ/kg': 1000 / KJ_PER_KCAL,
};

/** The units on offer. Megajoules are read when they are typed. */
export const ENERGY_UNITS = ['kcal/kg', 'kcal/100 g', 'kJ/kg', 'kJ/100 g'] as const;
export type EnergyUnit = (typeof ENERGY_UNITS)[number];

export type TypedEnergy = TypedNumber | { kind: 'per-serving' };

const PER_SERVING = /\/(cup|can|tin|pouch|sachet|tray)$/;

function compactUnit(unit: string): string {
  return unit.toLowerCase().replace('per', '/').replace(/\s/g, '');
}

/** Gives whole kcal/kg. A unit typed after the number wins over the chosen one. */
export function readEnergy(typed: string, chosenUnit: EnergyUnit): TypedEnergy {
  const [, figure = '', typedUnit = ''] = /^([^a-z]*)(.*)$/is.exec(typed.normalize('NFKC')) ?? [];
  const unit = compactUnit(typedUnit);
  if (PER_SERVING.test(unit)) return { kind: 'per-serving' };

  const isChosenUnit = unit === '' || compactUnit(chosenUnit).startsWith(`${unit}/`);
  const factor = isChosenUnit
    ? KCAL_PER_KG_IN[chosenUnit]
    : Object.entries(KCAL_PER_KG_IN).find(([name]) => compactUnit(name) === unit)?.[1];
  if (factor === undefined) return { kind: 'not-a-number' };

  const range = { min: KCAL_PER_KG.min / factor, max: KCAL_PER_KG.max / factor };
  const reading = readTypedNumber(figure, range);
  return reading.kind === 'number'
    ? { kind: 'number', value: Math.round(reading.value * factor) }
    : reading;
}
