import type { Product } from '@pfs/core/food/product';
import type { Records } from '../household-data';

/** What the foods' scans say now, by scan id. A typed food or a deleted scan has no entry. */
export async function loadCurrentLabels(
  records: Records,
  foods: readonly { scanId: string | null }[],
): Promise<Map<string, Product>> {
  const scanIds = new Set(foods.flatMap(({ scanId }) => scanId ?? []));
  const scans = await Promise.all([...scanIds].map((id) => records.get('scan', id)));
  return new Map(scans.filter((scan) => scan !== null).map(({ id, product }) => [id, product]));
}
