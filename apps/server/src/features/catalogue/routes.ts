import { confirmProduct, lookUpProduct, searchProducts } from '@pfs/core/api/catalogue';
import { DAY_MS, dayOf } from '@pfs/core/values/days';
import type { Api } from '../../http/api';
import type { Context } from '../../http/context';
import { spend, type RateLimit } from '../../http/rate-limit';
import { Refused } from '../../http/refusal';
import { addEntry } from './entries';
import { listedProductOf, readLookUpRow } from './look-up';
import { searchCatalogue } from './search';

const CONFIRMATIONS: RateLimit = {
  name: 'catalogue-entries',
  uses: 100,
  perMs: DAY_MS,
  message: 'You have shared a lot of labels today.',
};

export function mountCatalogueRoutes(api: Api, context: Context): void {
  const { clock, db, pool } = context;

  api.mountWithRead(
    lookUpProduct,
    (sessionId, { barcode }) => readLookUpRow(pool, sessionId, barcode),
    ({ row }) => ({ found: listedProductOf(row) }),
  );

  api.mount(searchProducts, ({ input, caller }) =>
    searchCatalogue(db, input.query, caller.householdId),
  );

  api.mount(confirmProduct, async ({ input, caller: { sessionId, userId, householdId } }) => {
    await spend(context, CONFIRMATIONS, userId);
    await addEntry(db, { ...input, userId, householdId, enteredOn: dayOf(clock.now(), 'utc') });

    const row = await readLookUpRow(pool, sessionId, input.barcode);
    const listing = row && listedProductOf(row)?.listing;
    if (listing?.source !== 'own-household') {
      throw new Refused('conflict', 'This reading was withdrawn from the catalogue as wrong.');
    }
    return { listing };
  });
}
