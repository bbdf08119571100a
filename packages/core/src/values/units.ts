import { z } from 'zod';

export const unitSystemSchema = z.enum(['metric', 'us']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

/** A unit that people see and type. Records always hold kg, g and km. */
export interface Unit {
  symbol: string;
  storedPerUnit: number;
  decimals: number;
}

export interface Units {
  bodyWeight: Unit;
  food: Unit;
  distance: Unit;
}

export const UNITS: Record<UnitSystem, Units> = {
  metric: {
    bodyWeight: { symbol: 'kg', storedPerUnit: 1, decimals: 2 },
    food: { symbol: 'g', storedPerUnit: 1, decimals: 0 },
    distance: { symbol: 'km', storedPerUnit: 1, decimals: 2 },
  },
  us: {
    bodyWeight: { symbol: 'lb', storedPerUnit: 0.45359237, decimals: 2 },
    food: { symbol: 'oz', storedPerUnit: 28.349523125, decimals: 2 },
    distance: { symbol: 'mi', storedPerUnit: 1.609344, decimals: 2 },
  },
};

const US_UNIT_LOCALE = /-(US|LR|MM)\b/;

export function unitSystemOf(locale: string): UnitSystem {
  return US_UNIT_LOCALE.test(locale) ? 'us' : 'metric';
}

/** Never rounded: a rounded kg would turn 9.3 lb into 9.26 lb on the next save. */
export function toStored(shown: number, unit: Unit): number {
  return shown * unit.storedPerUnit;
}

export function toShown(stored: number, unit: Unit): number {
  return Number((stored / unit.storedPerUnit).toFixed(unit.decimals));
}
