import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { PRO_PRODUCT_ID } from '@pfs/core/api/billing';
import express, { type Request } from 'express';
import jwt from 'jsonwebtoken';
import { appStore } from '../src/adapters/stores/app-store';
import { playStore } from '../src/adapters/stores/play-store';
import { startMockHttp } from './mock-http';

const APP_ID = 'com.example.scanner';
const APPLE_STATUSES = { active: 1, cancelled: 1, expired: 2, unpaid: 3, grace: 4, refunded: 5 };
const PLAY_STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  expired: 'EXPIRED',
  unpaid: 'ON_HOLD',
  grace: 'IN_GRACE_PERIOD',
  refunded: 'EXPIRED',
};

/** What a store knows about one subscription. A test changes it in place. */
export interface Sale {
  state: keyof typeof APPLE_STATUSES;
  expiresAt: number;
  graceEndsAt?: number;
  buyerId?: string;
  productId?: string;
  sandbox?: boolean;
  acknowledged?: boolean;
}

type Host = Awaited<ReturnType<typeof startMockHttp>>;
type Ledger = { sales: Map<string, Sale>; lookUps: number; down: boolean; released: boolean };

const bearerOf = (request: Request) => request.headers.authorization?.slice('Bearer '.length) ?? '';

/** Follows the App Store Server API's "Get All Subscription Statuses". */
function mockAppStore({ app, url }: Host, ledger: Ledger) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const sign = (payload: object) => jwt.sign(payload, privateKey, { algorithm: 'ES256' });
  const transactionOf = (id: string, sale: Sale) =>
    sign({
      originalTransactionId: id,
      productId: sale.productId ?? PRO_PRODUCT_ID,
      expiresDate: sale.expiresAt,
      appAccountToken: sale.buyerId,
    });

  app.get('/:environment/inApps/v1/subscriptions/:id', (request, response) => {
    const expected = { audience: 'appstoreconnect-v1', issuer: 'issuer', complete: true } as const;
    const { header, payload } = jwt.verify(bearerOf(request), publicKey, expected);
    const inSandbox = request.params.environment === 'sandbox';
    const isOurs = header.kid === 'key' && typeof payload === 'object' && payload.bid === APP_ID;
    if (!isOurs || !(inSandbox || ledger.released)) return response.sendStatus(401);

    ledger.lookUps += 1;
    const sale = ledger.sales.get(request.params.id);
    if (!sale || inSandbox !== Boolean(sale.sandbox)) {
      return response.status(404).json({ errorCode: 4040010 });
    }
    const latest = {
      originalTransactionId: request.params.id,
      status: APPLE_STATUSES[sale.state],
      signedTransactionInfo: transactionOf(request.params.id, sale),
      signedRenewalInfo: sign({ gracePeriodExpiresDate: sale.graceEndsAt }),
    };
    return response.json({ bundleId: APP_ID, data: [{ lastTransactions: [latest] }] });
  });

  const credentials = { bundleId: APP_ID, issuerId: 'issuer', keyId: 'key', privateKey };
  const hosts = { production: `${url}/production`, sandbox: `${url}/sandbox` };
  return { verifier: appStore(credentials, hosts), tokenOf: transactionOf };
}

/** Follows Google's service account grant, `subscriptionsv2.get` and `subscriptions.acknowledge`. */
function mockPlayStore({ app, url }: Host, ledger: Ledger) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const serviceAccountEmail = 'billing@example.com';
  const accessToken = randomUUID();
  const purchases = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

  app.post('/token', express.urlencoded(), (request, response) => {
    const expected = { audience: `${url}/token`, issuer: serviceAccountEmail };
    jwt.verify(request.body.assertion, publicKey, expected);
    response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3599 });
  });
  app.use(purchases, (request, response, next) =>
    bearerOf(request) === accessToken ? next() : response.sendStatus(401),
  );
  app.get(`${purchases}/subscriptionsv2/tokens/:id`, (request, response) => {
    ledger.lookUps += 1;
    const sale = ledger.sales.get(request.params.id);
    if (!sale) return response.status(400).json({ error: { code: 400, message: 'Invalid Value' } });
    const expiryTime = new Date(sale.graceEndsAt ?? sale.expiresAt);
    return response.json({
      subscriptionState: `SUBSCRIPTION_STATE_${PLAY_STATES[sale.state]}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
      externalAccountIdentifiers: sale.buyerId && { obfuscatedExternalAccountId: sale.buyerId },
      lineItems: [{ productId: sale.productId ?? PRO_PRODUCT_ID, expiryTime }],
    });
  });
  app.post(
    `${purchases}/subscriptions/${PRO_PRODUCT_ID}/tokens/:id\\:acknowledge`,
    (request, response) => {
      Object.assign(ledger.sales.get(request.params.id) ?? {}, { acknowledged: true });
      response.sendStatus(204);
    },
  );

  const credentials = { packageName: APP_ID, serviceAccountEmail, privateKey };
  return {
    verifier: playStore(credentials, { api: url, oauth: url }),
    tokenOf: (id: string) => id,
  };
}

/** The production verifiers, talking to local imitations of both stores. */
export async function startMockStores() {
  const host = await startMockHttp();
  const ledger: Ledger = { sales: new Map(), lookUps: 0, down: false, released: true };
  host.app.use((_request, response, next) => (ledger.down ? response.sendStatus(503) : next()));
  const stores = {
    'app-store': mockAppStore(host, ledger),
    'play-store': mockPlayStore(host, ledger),
  };

  return {
    ledger,
    verifiers: {
      'app-store': stores['app-store'].verifier,
      'play-store': stores['play-store'].verifier,
    },
    /** Gives what the app would send to the server after this sale. */
    sell(store: keyof typeof stores, sale: Sale) {
      const id = String(2_000_000_000 + ledger.sales.size);
      ledger.sales.set(id, sale);
      return { store, purchaseToken: stores[store].tokenOf(id, sale) };
    },
    close: host.close,
  };
}
