import type { z } from 'zod';
import { chatSchema } from '../assistant/chat';
import { careSchema } from '../diary/care/care';
import { mealSchema } from '../diary/feeding/meal';
import { planSchema } from '../diary/feeding/plan';
import { challengeSchema, itchScoreSchema, trialSchema } from '../diary/trial/records';
import { petSchema } from '../pets/pet';
import { vetSchema } from '../pets/vet';
import { scanSchema } from '../reading/scan/scan';
import type { Kept } from '../values/kept';

interface Schemas {
  pet: typeof petSchema;
  scan: typeof scanSchema;
  plan: typeof planSchema;
  meal: typeof mealSchema;
  care: typeof careSchema;
  chat: typeof chatSchema;
  trial: typeof trialSchema;
  itchScore: typeof itchScoreSchema;
  challenge: typeof challengeSchema;
  vet: typeof vetSchema;
}

/** Only these ever leave the device. */
export type RecordType = keyof Schemas;

type FieldsByType = { [T in RecordType]: z.output<Schemas[T]> };
export type Fields<T extends RecordType> = FieldsByType[T];

export type Stored<T extends RecordType> = Kept<Fields<T>>;

/** What a record is found and ordered by. */
export interface RecordIndex {
  petId?: string;
  kind?: string | null;
  time?: number;
  barcode?: string | null;
  photoIds?: string[];
}

interface Definition<T extends RecordType> {
  schema: z.ZodType<Fields<T>> & { shape: object };
  /**
   * `household`: stays when its author's account is deleted. `author`: shared, but goes with the
   * account. `private`: goes too, and nobody else sees it.
   */
  belongsTo: 'household' | 'author' | 'private';
  /** Can be saved and backed up without Pro. */
  free?: true;
  index: (fields: Fields<T>) => RecordIndex;
}

export const RECORD_TYPES: { [T in RecordType]: Definition<T> } = {
  pet: {
    schema: petSchema,
    belongsTo: 'household',
    index: ({ photoId }) => ({ photoIds: photoId ? [photoId] : [] }),
  },
  scan: {
    schema: scanSchema,
    belongsTo: 'author',
    index: ({ createdAt, saved, barcode, photoIds }) => ({
      time: createdAt,
      kind: saved ? 'saved' : null,
      barcode,
      photoIds,
    }),
  },
  plan: { schema: planSchema, belongsTo: 'household', index: ({ petId }) => ({ petId }) },
  meal: {
    schema: mealSchema,
    belongsTo: 'author',
    index: ({ petId, at, reaction }) => ({ petId, time: at, kind: reaction && 'reaction' }),
  },
  care: {
    schema: careSchema,
    belongsTo: 'author',
    index: ({ petId, at, detail }) => ({ petId, time: at, kind: detail.kind }),
  },
  chat: {
    schema: chatSchema,
    belongsTo: 'private',
    index: ({ petId, at }) => ({ petId, time: at }),
  },
  trial: {
    schema: trialSchema,
    belongsTo: 'household',
    index: ({ petId, startDay }) => ({ petId, time: Date.parse(startDay) }),
  },
  itchScore: {
    schema: itchScoreSchema,
    belongsTo: 'author',
    index: ({ petId, day }) => ({ petId, time: Date.parse(day) }),
  },
  challenge: {
    schema: challengeSchema,
    belongsTo: 'household',
    index: ({ petId, startDay }) => ({ petId, time: Date.parse(startDay) }),
  },
  vet: { schema: vetSchema, belongsTo: 'household', free: true, index: () => ({}) },
};

export function isRecordType(name: string): name is RecordType {
  return Object.hasOwn(RECORD_TYPES, name);
}
