import { handInReceipts } from '@pfs/core/api/sync';
import type { Api } from '../../http/api';
import type { Context } from '../../http/context';
import { enforce } from './enforce';
import { fromReceipts } from './entries';
import { journalNewRevocations } from './journal';

export function mountRevocationRoutes(api: Api, context: Context): void {
  api.mount(handInReceipts, async ({ input }) => {
    await enforce(context, fromReceipts(context.keys, input.receipts));
    await journalNewRevocations(context);
    return {};
  });
}
