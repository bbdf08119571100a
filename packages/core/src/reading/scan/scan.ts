import { z } from 'zod';
import { foodSchema, storedBarcodeSchema } from '../../food/food';
import { listingSchema } from '../../food/listing';
import { ingredientListSchema, MAX_LABEL_TEXT_LENGTH, productSchema } from '../../food/product';
import { oldestFirst } from '../../values/lists';
import { idSchema, instantSchema } from '../../values/schemas';
import { NUTRIENT_FIELDS } from '../../vocabulary/pack/nutrients';
import { photoPrintSchema } from '../photo/photo-print';

export const MAX_PHOTOS_PER_SCAN = 6;

const keySchema = z.string().min(1).max(40);
const keysSchema = z.array(keySchema);
const itemsSchema = z.array(ingredientListSchema.element);

const markSchema = z.object({ id: keySchema, at: instantSchema });
/** Names and dates a source or an edit. */
export type Mark = z.infer<typeof markSchema>;

/** `product` is as it was first read, so that a later reader can add to it but never take away. */
const readSchema = markSchema.extend({ product: productSchema });

const sourceSchema = z.discriminatedUnion('kind', [
  readSchema.extend({
    kind: z.literal('photo'),
    photoId: idSchema.nullable(),
    print: photoPrintSchema,
    showsFood: z.boolean(),
    /** Its print read as one with that of these earlier photos. */
    joined: z.object({ sourceIds: keysSchema, product: productSchema }).nullable(),
    /** The owner's word is already in `product`, so the print is not read again. */
    settled: z.boolean(),
  }),
  readSchema.extend({
    kind: z.literal('typed'),
    text: z.string().max(MAX_LABEL_TEXT_LENGTH),
    settled: z.boolean(),
  }),
  readSchema.extend({
    kind: z.literal('catalogue'),
    listing: listingSchema,
    /** The scan had no better list when this came. Otherwise it is only checked. */
    leads: z.boolean(),
  }),
  readSchema.extend({ kind: z.literal('model') }),
]);
export type Source = z.infer<typeof sourceSchema>;
export type SourceOf<Kind extends Source['kind']> = Extract<Source, { kind: Kind }>;

export const CORRECTABLE_FIELDS = [
  'name',
  'brand',
  'species',
  'taurine',
  'kcalPerKg',
  'servings',
  ...NUTRIENT_FIELDS,
] as const;
export type CorrectableField = (typeof CORRECTABLE_FIELDS)[number];

/** `seen` names the sources and edits that were on the screen. Any other is still checked. */
const correctionSchema = z
  .object({
    field: z.enum(CORRECTABLE_FIELDS),
    value: z.unknown(),
    bound: z.enum(['min', 'max']).nullable(),
    seen: keysSchema,
  })
  .refine(({ field, value }) => productSchema.shape[field].safeParse(value).success);

const listEditSchema = markSchema.extend({
  added: z.object({ ingredients: itemsSchema, alsoListed: itemsSchema }),
  removed: itemsSchema,
  seen: keysSchema,
});
export type ListEdit = z.infer<typeof listEditSchema>;

/** Holds what was seen and what the owner said of it. `foodOfScan` derives the label from those. */
export const scanSchema = z.object({
  createdAt: instantSchema,
  petIds: z.array(idSchema),
  barcode: storedBarcodeSchema,
  saved: z.boolean(),
  /** An estimate may stand in while no source gives the calories. */
  acceptsEstimate: z.boolean().default(false),
  recipe: foodSchema.shape.recipe,
  sources: z.array(sourceSchema),
  /** So that a rescan doesn't bring back a catalogue entry that the owner removed. */
  removedSourceIds: keysSchema,
  corrections: z.array(correctionSchema),
  listEdits: z.array(listEditSchema),
  /** The list as the owner last typed it. It gives order and spelling, and adds or drops nothing. */
  arrangement: itemsSchema,
  /** Fingerprints of what was on the screen at "This is the whole list" and "Matches the pack". */
  wholeList: keySchema.nullable(),
  confirmation: keySchema.nullable(),
});
export type Scan = z.infer<typeof scanSchema>;

export function newScan(fields: Pick<Scan, 'createdAt' | 'petIds'> & Partial<Scan>): Scan {
  return {
    barcode: null,
    saved: false,
    acceptsEstimate: false,
    recipe: '',
    sources: [],
    removedSourceIds: [],
    corrections: [],
    listEdits: [],
    arrangement: [],
    wholeList: null,
    confirmation: null,
    ...fields,
  };
}

/** Oldest first. */
export function sourcesOfKind<Kind extends Source['kind']>(
  { sources }: Scan,
  kind: Kind,
): SourceOf<Kind>[] {
  return oldestFirst(sources.filter((source): source is SourceOf<Kind> => source.kind === kind));
}

export function photoIdsIn(scan: Scan): string[] {
  return sourcesOfKind(scan, 'photo').flatMap(({ photoId }) => photoId ?? []);
}

/** What comes next is dated after all that it follows, however slow this device's clock is. */
export function markAfter({ sources, listEdits }: Scan, { id, at }: Mark): Mark {
  return { id, at: Math.max(at, ...[...sources, ...listEdits].map((earlier) => earlier.at + 1)) };
}

/** Grows with every source added or removed and every edit of the list, and never shrinks. */
export function evidenceOf({ sources, removedSourceIds, listEdits }: Scan): string[] {
  const present = [...sources, ...listEdits].map(({ id }) => id);
  return [...present, ...removedSourceIds.flatMap((id) => [id, `-${id}`])];
}
