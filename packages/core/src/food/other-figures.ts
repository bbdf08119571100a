import { z } from 'zod';
import { fingerprint } from '../values/fingerprint';
import { NUTRIENT_FIELDS } from '../vocabulary/pack/nutrients';
import { withoutImpossible } from './analysis';
import { productSchema, type Product } from './product';

const FIELDS = [...NUTRIENT_FIELDS, 'kcalPerKg'] as const;

/** The figures that one source gives. */
export const givenFiguresSchema = z.object({
  values: z.partialRecord(z.enum(FIELDS), z.number()),
  bounds: productSchema.shape.bounds,
});
export type GivenFigures = z.infer<typeof givenFiguresSchema>;

export function figuresIn(product: Product, except: readonly string[] = []): GivenFigures {
  const fields = FIELDS.filter((field) => product[field] !== null && !except.includes(field));
  const bounded = NUTRIENT_FIELDS.filter(
    (field) => fields.includes(field) && product.bounds[field],
  );
  return {
    values: Object.fromEntries(fields.map((field) => [field, product[field]])),
    bounds: Object.fromEntries(bounded.map((field) => [field, product.bounds[field]])),
  };
}

/** Every meal holds a copy, so only what disagrees with the shown figures is kept, and once. */
export function figuresBesides(shown: Product, claims: readonly GivenFigures[]): GivenFigures[] {
  const disagreeing = claims.filter(({ values }) =>
    FIELDS.some((field) => field in values && values[field] !== shown[field]),
  );
  return [...new Map(disagreeing.map((given) => [fingerprint(given), given])).values()];
}

/** The product if that source were right. */
export function withFigures(product: Product, { values, bounds }: GivenFigures): Product {
  const rest = figuresIn(product, Object.keys(values));
  return withoutImpossible(
    { ...product, ...values, bounds: { ...rest.bounds, ...bounds } },
    Object.keys(values),
  );
}
