import { RECORD_TYPES } from '@pfs/core/sync/record-types';
import { expect } from 'vitest';
import { memberKeysOf } from './record-samples';

interface FieldWrite {
  value: unknown;
  /** The value that its writer saw, and chose to replace. */
  replaced: unknown;
  /** False if the writer's clock had jumped since it last heard the server's time. */
  wellTimed: boolean;
}

interface History {
  type: string;
  petId: string;
  authorId: string | null;
  deleted: boolean;
  members: Set<string>;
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
  const by = (userId: string) => [...histories].filter(([, { authorId }]) => authorId === userId);

  return {
    of: (id: string) => histories.get(id),

    created(type: string, id: string, record, authorId: string) {
      histories.set(id, {
        type,
        petId: record.petId ?? id,
        authorId,
        deleted: false,
        members: new Set(memberKeysOf(type, record)),
        fields: new Map(),
      });
    },

    wrote(id: string, field: string, write: FieldWrite) {
      const { fields } = histories.get(id);
      fields.set(field, [...(fields.get(field) ?? []), write]);
    },

    accountDeleted(userId: string, { leaveRecords }) {
      for (const [id, history] of by(userId)) {
        const { belongsTo } = RECORD_TYPES[history.type];
        const isLeft = leaveRecords && belongsTo === 'author' && history.petId !== id;
        if (belongsTo === 'household' || isLeft) history.authorId = null;
        else history.deleted = true;
      }
    },

    /** A restore that lacks the account costs its shared records only their author's name. */
    accountForgotten(userId: string, nextUserId: string) {
      for (const [, history] of by(userId)) {
        history.authorId = RECORD_TYPES[history.type].belongsTo === 'private' ? nextUserId : null;
      }
    },

    check(records, readerId: string) {
      const living = [...histories].filter(
        ([, { type, deleted, petId, authorId }]) =>
          !deleted &&
          !histories.get(petId).deleted &&
          (RECORD_TYPES[type].belongsTo !== 'private' || authorId === readerId),
      );
      expect(records.map(({ id }) => id).sort()).toEqual(living.map(([id]) => id).sort());

      for (const record of records) {
        const { type, authorId, members, fields } = histories.get(record.id);
        expect(record).toMatchObject({ authorId, syncState: 'synced' });
        expect(new Set(memberKeysOf(type, record))).toEqual(members);
        for (const [field, writes] of fields) {
          expect(possibleValues(writes)).toContain(record[field]);
        }
      }
    },
  };
}
