import { foodName } from '@pfs/core/food/food-name';
import type { Product } from '@pfs/core/food/product';
import { kindOfFood } from '../../text/scans';

/** The brand goes beneath the name, unless the title says it already. */
export function resultTitle(product: Product): { title: string; subtitle: string } {
  const title = product.name ?? foodName(product);
  const brand = title !== foodName(product) && product.brand;
  return { title, subtitle: [brand, kindOfFood(product)].filter(Boolean).join(' · ') };
}
