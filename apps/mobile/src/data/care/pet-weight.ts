import type { Change } from '../household-data';

export function weightLogChange(petId: string, weightKg: number, at: number, id: string): Change {
  return {
    action: 'create',
    type: 'care',
    id,
    fields: { petId, at, detail: { kind: 'weight', weightKg } },
  };
}
