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
  /** Users' confirmed labels. A label is only ever added, unlinked from its author, or withdrawn. */
  catalogueEntries: ProductColumns & {
    id: Generated<number>;
    /** The last that its household gave for this barcode. It outranks the one in `product`. */
    species: Product['species'];
    enteredOn: Day;
    userId: string | null;
    householdId: string | null;
    withdrawn: Generated<boolean>;
  };
  /** Open Pet Food Facts' data, kept apart because its licence, the ODbL, covers this table. */
  importedProducts: ProductColumns & {
    enteredOn: Day | null;
    /** Where it is sold, as codes such as "FR". */
    countries: string[];
    withdrawn: Generated<boolean>;
  };
  /** Worked out from the two above, for each barcode. */
  catalogueIndex: {
    barcode: string;
    /** Of the vocabulary that gave the traits. */
    version: Generated<string>;
    traits: Generated<string>;
  };
  /** The foods of one species and kind, in one country or in any, in the order to offer them. */
  catalogueShelves: { shelf: string; rank: number; barcode: string };
  catalogueReports: {
    userId: string;
    barcode: string;
    wrong: string;
    note: string;
    reportedOn: Day;
  };
  /** One row. Whichever server moves the time on does the refresh. */
  catalogueRefresh: { dueAt: number };
}
