import {
  confirmProduct,
  findAlternatives,
  lookUpProduct,
  reportProduct,
  searchProducts,
} from '@pfs/core/api/catalogue';
import { findsNothingIn } from '@pfs/core/food/traits';
import { DAY_MS, dayOf } from '@pfs/core/values/days';
import type { Api } from '../../http/api';
import type { Context } from '../../http/context';
import { spend, type RateLimit } from '../../http/rate-limit';
import { Refused } from '../../http/refusal';
import { readAlternatives } from './alternatives';
import { addEntry } from './entries';
import { listedProductOf, readLookUpRow, resultsOf } from './look-up';
import { saveReport } from './reports';
import { searchCatalogue } from './search';

const CONFIRMATIONS: RateLimit = {
  name: 'catalogue-entries',
  uses: 100,
  perMs: DAY_MS,
  message: 'You have shared a lot of labels today.',
};

const REPORTS: RateLimit = {
  name: 'catalogue-reports',
  uses: 20,
  perMs: DAY_MS,
  message: 'You have reported a lot of foods today.',
};

export function mountCatalogueRoutes(api: Api, context: Context): void {
  const { clock, db, log, pool } = context;

  api.mountWithRead(
    lookUpProduct,
    (sessionId, { barcode }) => readLookUpRow(pool, sessionId, barcode),
    ({ row }) => ({ found: listedProductOf(row) }),
  );

  api.mountWithRead(
    findAlternatives,
    (sessionId, input) => readAlternatives(pool, sessionId, input),
    ({ row, input: { species, fits } }) => ({
      results: resultsOf(row.found).filter((result) =>
        findsNothingIn(result, { species, sensitivities: fits }),
      ),
    }),
  );

  api.mount(searchProducts, ({ input, caller }) => searchCatalogue(db, input, caller.householdId));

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

  api.mount(reportProduct, async ({ input, caller: { userId } }) => {
    await spend(context, REPORTS, userId);
    await saveReport(db, { ...input, userId, reportedOn: dayOf(clock.now(), 'utc') });
    log.warn({ wrong: input.wrong }, 'catalogue entry reported');
    return {};
  });
}
