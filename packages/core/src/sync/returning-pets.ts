import type { SyncedRecord } from './synced-record';

const ANY_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const HEAD_DIGITS = 8;

const headOf = (id: string) => parseInt(id.slice(0, HEAD_DIGITS), 16);
const tailOf = (id: string) => id.slice(HEAD_DIGITS);

function stepped(id: string, steps: number): string {
  return ((headOf(id) + steps) >>> 0).toString(16).padStart(HEAD_DIGITS, '0') + tailOf(id);
}

interface KnownPet {
  id: string;
  isDeleted: boolean;
}

/**
 * A delete is final, so a deleted pet and its records come back under new ids. Each is the old one
 * counted on by a step, so any copy of the pet, on any device, lands on the same records.
 */
export function returningPets(known: readonly KnownPet[]) {
  const livesOf = (id: string) => known.filter((pet) => tailOf(pet.id) === tailOf(id));

  /** Any id but a known pet's is left as it is. */
  function idHere(id: string): string {
    const lives = livesOf(id);
    const living = lives.filter(({ isDeleted }) => !isDeleted).map((pet) => pet.id);
    if (living.includes(id)) return id;
    const unused = lives
      .map((pet) => stepped(pet.id, 1))
      .filter((next) => !lives.some((pet) => pet.id === next));
    return living[0] ?? unused.sort().at(-1) ?? id;
  }

  /** `ownIds` are those in the value that name records of this pet. */
  function moved<Value>(value: Value, petId?: unknown, ownIds: unknown[] = []): Value {
    if (known.length === 0) return value;
    const steps = typeof petId === 'string' ? headOf(idHere(petId)) - headOf(petId) : 0;
    const text = JSON.stringify(value);
    const renamed = text.replace(ANY_ID, (id) =>
      ownIds.includes(id) ? stepped(id, steps) : idHere(id),
    );
    return renamed === text ? value : (JSON.parse(renamed) as Value);
  }

  function movedRecord<Moved extends SyncedRecord>(record: Moved): Moved {
    const { id, cells } = record;
    const petId = record.type === 'pet' ? id : cells?.petId?.[1];
    return moved(record, petId, [id, cells?.medicineId?.[1]]);
  }

  /** Deleted here, and not back yet. */
  function isGone(id: string): boolean {
    const lives = livesOf(id);
    return lives.length > 0 && lives.every(({ isDeleted }) => isDeleted);
  }

  return { moved, movedRecord, isGone };
}

export type ReturningPets = ReturnType<typeof returningPets>;
