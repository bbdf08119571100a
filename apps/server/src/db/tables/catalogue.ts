import type { Product } from '@pfs/core/food/product';
import type { Day } from '@pfs/core/values/schemas';
import type { Generated, JSONColumnType } from 'kysely';

interface ProductColumns {
  barcode: string;
  product: JSONColumnType<Product>;
  /** A digest that is the same for products with the same ingredient list. */
  recipe: string;
  /** The words of the name and brand, for search. */
  words: string;
}

export interface CatalogueTables {
  /** Users' confirmed labels. A row is only ever added, unlinked from its author, or withdrawn. */
  catalogueEntries: ProductColumns & {
    id: Generated<number>;
    species: Product['species'];
    enteredOn: Day;
    userId: string | null;
    householdId: string | null;
    withdrawn: Generated<boolean>;
  };
  /** Open Pet Food Facts' data, kept apart because its licence, the ODbL, covers this table. */
  importedProducts: ProductColumns & { enteredOn: Day | null };
}
