import { expect } from 'vitest';

interface FieldWrite {
  value: unknown;
  /** The value that its writer saw, and chose to replace. */
  replaced: unknown;
  /** False if the writer's clock had jumped since it last heard the server's time. */
  wellTimed: boolean;
}

interface History {
  petId: string;
  authorId: string;
  deleted: boolean;
  tags: Set<string>;
  fields: Map<string, FieldWrite[]>;
}

function possibleValues(writes: FieldWrite[]): unknown[] {
  if (writes.every(({ wellTimed }) => wellTimed)) return [writes.at(-1).value];
  const replaced = writes.map((write) => write.replaced);
  return writes.map(({ value }) => value).filter((value) => !replaced.includes(value));
}

/** What the members did, in true order, and so what every copy must hold. It knows no stamps. */
export function expectedRecords() {
  const histories = new Map<string, History>();

  return {
    of: (id: string) => histories.get(id),

    created(id: string, petId: string, authorId: string) {
      histories.set(id, { petId, authorId, deleted: false, tags: new Set(), fields: new Map() });
    },

    wrote(id: string, field: string, write: FieldWrite) {
      const { fields } = histories.get(id);
      fields.set(field, [...(fields.get(field) ?? []), write]);
    },

    check(records) {
      const living = [...histories].filter(
        ([, { deleted, petId }]) => !deleted && !histories.get(petId).deleted,
      );
      expect(records.map(({ id }) => id).sort()).toEqual(living.map(([id]) => id).sort());

      for (const record of records) {
        const { authorId, tags, fields } = histories.get(record.id);
        expect(record).toMatchObject({ authorId, syncState: 'synced' });
        expect(new Set(record.sensitivities)).toEqual(tags);
        for (const [field, writes] of fields) {
          expect(possibleValues(writes)).toContain(record[field]);
        }
      }
    },
  };
}
