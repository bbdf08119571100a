import { z } from 'zod';
import { chatSchema } from '../assistant/chat';
import { careSchema } from '../diary/care/care';
import { mealSchema, type MealFood } from '../diary/feeding/meal';
import {
  foodSwitchSchema,
  planSchema,
  type FixedFood,
  type FoodSwitch,
  type MainFood,
} from '../diary/feeding/plan';
import { doseSchema, medicineSchema } from '../diary/medicine/records';
import { symptomSchema, type Sign } from '../diary/symptoms/symptom';
import { challengeSchema, itchScoreSchema, trialSchema } from '../diary/trial/records';
import { keptFoodSchema } from '../food/current-food';
import { foodSchema, keyOfFood, packFood, type Food } from '../food/food';
import { petSchema } from '../pets/pet';
import { vetSchema } from '../pets/vet';
import { keyOfLimit, type Prescription } from '../pets/vet-orders';
import { photoIdsIn, scanSchema } from '../reading/scan/scan';
import type { Kept } from '../values/kept';
import { keyedItem, keyedList, set, type CellLayout, type ItemOptions } from './cell-layouts';

interface Schemas {
  pet: typeof petSchema;
  scan: typeof scanSchema;
  keptFood: typeof keptFoodSchema;
  plan: typeof planSchema;
  meal: typeof mealSchema;
  symptom: typeof symptomSchema;
  care: typeof careSchema;
  medicine: typeof medicineSchema;
  dose: typeof doseSchema;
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
  /** The fields that are more than one cell. */
  cells?: { [Field in keyof Fields<T>]?: CellLayout<Fields<T>[Field]> };
  /** What to show, by its path, in place of a value that only a newer app knows. */
  standIns?: Record<string, unknown>;
  /** For a record that holds copies of foods, which are brought up to date whenever it is read. */
  foods?: {
    /** What was eaten keeps its recipe. */
    tense: 'eaten' | 'current';
    map: (fields: Fields<T>, update: <Held extends Food>(food: Held) => Held) => Partial<Fields<T>>;
  };
  index: (fields: Fields<T>) => RecordIndex;
}

const UNKNOWN_SCHEDULE = {
  'schedule.kind': 'as-needed',
  'schedule.gapHours': null,
  'schedule.mostADay': null,
};

const itself = (id: string) => id;
const idOf = ({ id }: { id: string }) => id;

const foodKeySchema = z.object({
  scanId: foodSchema.shape.scanId,
  product: foodSchema.shape.product.pick({ name: true, ingredients: true }),
});

const switchKeySchema = foodSwitchSchema.pick({ to: true });

function foodWith<Held extends Food>(...parts: (keyof Held & string)[]): ItemOptions<Held> {
  function keyOf(stored: unknown): string {
    const { data } = foodKeySchema.safeParse(stored);
    return data ? keyOfFood(data) : '';
  }
  return { keyOf, parts, pack: packFood };
}

export const RECORD_TYPES: { [T in RecordType]: Definition<T> } = {
  pet: {
    schema: petSchema,
    belongsTo: 'household',
    cells: {
      sensitivities: set('sensitivity', (tag: string) => tag.toLowerCase()),
      limits: set('limit', keyOfLimit),
      prescriptions: set('prescription', ({ list }: Prescription) => list),
    },
    standIns: { sex: 'female', breeding: 'none', activity: 'normal', bodyScore: 5, mealsPerDay: 2 },
    index: ({ photoId }) => ({ photoIds: photoId ? [photoId] : [] }),
  },
  scan: {
    schema: scanSchema,
    belongsTo: 'author',
    cells: {
      petIds: set('pet', itself),
      sources: set('source', idOf),
      removedSourceIds: set('removed', itself),
      corrections: set('correction', ({ field }: { field: string }) => field),
      listEdits: set('edit', idOf),
    },
    index: (scan) => ({
      time: scan.createdAt,
      kind: scan.saved ? 'saved' : null,
      barcode: scan.barcode,
      photoIds: photoIdsIn(scan),
    }),
  },
  keptFood: {
    schema: keptFoodSchema,
    belongsTo: 'household',
    // Deleting a scan writes one, and deleting is free.
    free: true,
    cells: { versions: set('version', idOf) },
    index: () => ({}),
  },
  plan: {
    schema: planSchema,
    belongsTo: 'household',
    cells: {
      mainFood: keyedItem(
        'main',
        foodWith<MainFood>('kcalPerKg', 'acceptsEstimate', 'amount', 'measure'),
      ),
      foodSwitch: keyedItem<FoodSwitch>('switch', {
        keyOf: (stored) => switchKeySchema.safeParse(stored).data?.to ?? '',
        parts: ['from', 'startDay', 'lengthDays'],
        pack: (foodSwitch) => ({ ...foodSwitch, from: packFood(foodSwitch.from) }),
      }),
      heldDays: set('held', itself),
      fixedFoods: keyedList('fixed', foodWith<FixedFood>('kcalPerKg', 'acceptsEstimate', 'perDay')),
    },
    standIns: { targetSetFor: null },
    foods: {
      tense: 'current',
      map: ({ mainFood, foodSwitch, fixedFoods }, update) => ({
        mainFood: mainFood && update(mainFood),
        foodSwitch: foodSwitch && { ...foodSwitch, from: update(foodSwitch.from) },
        fixedFoods: fixedFoods.map(update),
      }),
    },
    index: ({ petId }) => ({ petId }),
  },
  meal: {
    schema: mealSchema,
    belongsTo: 'author',
    cells: {
      foods: keyedList('food', foodWith<MealFood>('amount', 'kcalPerKg', 'usualKcalPerKg')),
    },
    standIns: { 'reaction.kind': 'other', 'reaction.severity': 3 },
    foods: { tense: 'eaten', map: ({ foods }, update) => ({ foods: foods.map(update) }) },
    index: ({ petId, at, reaction }) => ({ petId, time: at, kind: reaction && 'reaction' }),
  },
  symptom: {
    schema: symptomSchema,
    belongsTo: 'author',
    cells: { signs: set<Sign>('sign', itself) },
    standIns: { severity: 3, stool: null },
    index: ({ petId, at, photoId }) => ({ petId, time: at, photoIds: photoId ? [photoId] : [] }),
  },
  care: {
    schema: careSchema,
    belongsTo: 'author',
    index: ({ petId, at, detail }) => ({ petId, time: at, kind: detail.kind }),
  },
  medicine: {
    schema: medicineSchema,
    belongsTo: 'household',
    standIns: { ...UNKNOWN_SCHEDULE, timeZone: 'UTC' },
    foods: { tense: 'current', map: ({ label }, update) => ({ label: label && update(label) }) },
    // By its end, so that the current ones are found without reading years of finished ones.
    index: ({ petId, lastDay, stoppedAt }) => ({
      petId,
      time: Math.min(Date.parse(lastDay ?? '9999-12-31'), stoppedAt ?? Infinity),
    }),
  },
  dose: {
    schema: doseSchema,
    // If it went with its author's account, it would show as due and be given again.
    belongsTo: 'household',
    standIns: { ...UNKNOWN_SCHEDULE, outcome: 'given' },
    index: ({ petId, at, medicineId }) => ({ petId, time: at, kind: medicineId }),
  },
  chat: {
    schema: chatSchema,
    belongsTo: 'private',
    index: ({ petId, at }) => ({ petId, time: at }),
  },
  trial: {
    schema: trialSchema,
    belongsTo: 'household',
    cells: { foods: keyedList('food', foodWith<Food>()) },
    foods: { tense: 'current', map: ({ foods }, update) => ({ foods: foods.map(update) }) },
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
    foods: { tense: 'current', map: ({ food }, update) => ({ food: update(food) }) },
    index: ({ petId, startDay }) => ({ petId, time: Date.parse(startDay) }),
  },
  vet: { schema: vetSchema, belongsTo: 'household', free: true, index: () => ({}) },
};

export function isRecordType(name: string): name is RecordType {
  return Object.hasOwn(RECORD_TYPES, name);
}

export function foodsHeldBy<T extends RecordType>(type: T, fields: Fields<T>): Food[] {
  const held: Food[] = [];
  RECORD_TYPES[type].foods?.map(fields, (food) => {
    held.push(food);
    return food;
  });
  return held;
}
