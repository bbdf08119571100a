import type { Dose, Medicine } from '../src/diary/medicine/records';

export const MEDICINE_ID = '5d0c8a52-0f0b-4c55-9d0e-2f6a1b7c3e41';

export function sampleMedicine(petId: string, overrides: Partial<Medicine> = {}): Medicine {
  return {
    petId,
    name: 'Insulin',
    amount: '2 units',
    schedule: { kind: 'daily', times: ['08:00', '20:00'] },
    timeZone: 'UTC',
    scheduledAt: 0,
    startDay: '2027-01-01',
    lastDay: null,
    stoppedAt: null,
    instructions: null,
    flavouring: null,
    label: null,
    ...overrides,
  };
}

/** Given on time at `at`, unless the overrides say otherwise. */
export function sampleDose(
  { id = MEDICINE_ID, petId, name, amount, schedule }: Medicine & { id?: string },
  at: number,
  overrides: Partial<Dose> = {},
): Dose {
  return {
    petId,
    medicineId: id,
    name,
    amount,
    schedule,
    at,
    utcOffsetMinutes: 0,
    dueAt: schedule.kind === 'as-needed' ? null : at,
    outcome: 'given',
    note: null,
    ...overrides,
  };
}
