import { unitSystemOf, unitSystemSchema, type UnitSystem } from '@pfs/core/values/units';
import type { LocalCollection, LocalStore } from './household-data';

export const UNIT_PREFERENCE: LocalCollection<UnitSystem> = {
  name: 'units',
  schema: unitSystemSchema,
};
const KEY = 'chosen';

export async function loadUnitSystem(local: LocalStore, locale: string): Promise<UnitSystem> {
  return (await local.get(UNIT_PREFERENCE, KEY)) ?? unitSystemOf(locale);
}

export function chooseUnitSystem(local: LocalStore, unitSystem: UnitSystem): Promise<void> {
  return local.put(UNIT_PREFERENCE, KEY, unitSystem);
}
