import { BLANK_FOOD, type Food } from '../src/food/food';
import { BLANK_PRODUCT, type Product } from '../src/food/product';
import { newScan, type Scan } from '../src/reading/scan/scan';

export function foodWith(product: Partial<Product>, overrides: Partial<Food> = {}): Food {
  return {
    ...BLANK_FOOD,
    origin: 'label-text',
    product: { ...BLANK_PRODUCT, ...product },
    ...overrides,
  };
}

/** A scan whose label is just this. */
export function scanWith(product: Partial<Product>, overrides: Partial<Scan> = {}): Scan {
  const typed = { id: 'typed', at: 0, kind: 'typed', text: '', settled: true } as const;
  const sources = [{ ...typed, product: { ...BLANK_PRODUCT, ...product } }];
  return newScan({ createdAt: 0, petIds: [], sources, ...overrides });
}
