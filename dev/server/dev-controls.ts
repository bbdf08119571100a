import { emailSchema } from '@pfs/core/api/account-fields';
import { DAY_MS } from '@pfs/core/values/days';
import { readProfile } from '@pfs/server/features/account/profile';
import { findOrCreateUser } from '@pfs/server/features/account/users';
import { endGrantedPro, grantPro } from '@pfs/server/features/billing/entitlements';
import { createApi } from '@pfs/server/http/api';
import type { Context } from '@pfs/server/http/context';
import { errorHandler } from '@pfs/server/http/error-handler';
import { validate } from '@pfs/server/http/read-input';
import type { Mail } from '@pfs/server/ports/mailer';
import express, { type Router } from 'express';
import { z } from 'zod';
import { SAMPLE_PRODUCTS } from '../samples/products';
import { mailboxPage, toolsPage, type DevAccount } from './dev-pages';
import { buyFromFakeStore } from './fake-store-route';

const PRO_LIFE_MS = 30 * DAY_MS;
const PURCHASES_PER_MINUTE = 60;
const proChangeSchema = z.object({ email: emailSchema, active: z.boolean().or(z.stringbool()) });

function setPro({ db, clock }: Context, userId: string, active: boolean): Promise<void> {
  const now = clock.now();
  return active ? grantPro(db, userId, now + PRO_LIFE_MS) : endGrantedPro(db, userId, now);
}

async function listAccounts({ db, clock }: Context): Promise<DevAccount[]> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('entitlements', 'entitlements.userId', 'users.id')
    .select(['email', 'expiresAt'])
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(({ email, expiresAt }) => ({ email, pro: (expiresAt ?? 0) > clock.now() }));
}

function mountSamplePictures(router: Router): void {
  const pictures = () => import('../samples/pictures');
  for (const { barcode, label } of Object.values(SAMPLE_PRODUCTS)) {
    router.get(`/dev/samples/${barcode}-label.png`, async (_request, response) => {
      response.type('png').send(await (await pictures()).renderLabel(label));
    });
    router.get(`/dev/samples/${barcode}-barcode.png`, async (_request, response) => {
      response.type('png').send(await (await pictures()).renderBarcode(barcode));
    });
  }
}

export function devControls(context: Context, mail: readonly Mail[]): Router {
  const router = express.Router();

  router.get('/dev', async (_request, response) => {
    response.send(toolsPage(await listAccounts(context)));
  });

  router.get('/dev/mailbox', (_request, response) => {
    response.send(mailboxPage(mail));
  });

  router.get('/dev/mail', (request, response) => {
    const address = validate(emailSchema.optional(), request.query.to);
    response.json({ messages: mail.filter(({ to }) => !address || to === address) });
  });

  router.post('/dev/pro', express.json(), express.urlencoded(), async (request, response) => {
    const { email, active } = validate(proChangeSchema, request.body);
    await setPro(context, await findOrCreateUser(context.db, email, context.clock.now()), active);
    if (request.is('json')) response.json({ email, active });
    else response.redirect(303, '/dev');
  });

  createApi(router, context, PURCHASES_PER_MINUTE).mount(buyFromFakeStore, async ({ caller }) => {
    await setPro(context, caller.userId, true);
    return readProfile(context, caller.userId);
  });

  mountSamplePictures(router);
  return router.use(errorHandler(context.log));
}
