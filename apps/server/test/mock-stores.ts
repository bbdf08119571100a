import { generateKeyPairSync, randomUUID, X509Certificate } from 'node:crypto';
import { PRO_PRODUCT_ID } from '@pfs/core/api/billing';
import express, { type Request } from 'express';
import jwt from 'jsonwebtoken';
import { appStore } from '../src/adapters/stores/app-store';
import { playStore } from '../src/adapters/stores/play-store';
import { issueCertificate } from './certificates';
import { startMockHttp } from './mock-http';

const APP_ID = 'com.example.scanner';
const APPLE_STATUSES = {
  active: 1,
  cancelled: 1,
  expired: 2,
  unpaid: 3,
  grace: 4,
  refunded: 5,
  pending: 2,
  paused: 2,
};
const PLAY_STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  expired: 'EXPIRED',
  unpaid: 'ON_HOLD',
  grace: 'IN_GRACE_PERIOD',
  refunded: 'EXPIRED',
  pending: 'PENDING',
  paused: 'PAUSED',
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
  /** More fields for Apple's transaction or Google's purchase. */
  extra?: object;
  /** What the store answers in its place. */
  error?: { status: number; body: object };
}

type Host = Awaited<ReturnType<typeof startMockHttp>>;
type Ledger = { sales: Map<string, Sale>; lookUps: number; down: boolean; released: boolean };

const bearerOf = (request: Request) => request.headers.authorization?.slice('Bearer '.length) ?? '';

/** Signs as Apple does: with a chain of three certificates, two of which bear Apple's marks. */
export function appleSigner() {
  const root = issueCertificate('Root', { authority: true });
  const middle = issueCertificate('Middle', {
    issuer: root,
    authority: true,
    mark: '1.2.840.113635.100.6.2.1',
  });
  const leaf = issueCertificate('Leaf', { issuer: middle, mark: '1.2.840.113635.100.6.11.1' });
  const x5c = [leaf, middle, root].map(({ cert }) =>
    new X509Certificate(cert).raw.toString('base64'),
  );
  const sign = (payload: object) => jwt.sign(payload, leaf.key, { header: { alg: 'ES256', x5c } });
  return { root: root.cert, sign };
}

/** Follows "Get All Subscription Statuses", and version 2 of App Store Server Notifications. */
function mockAppStore({ app, url }: Host, ledger: Ledger) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { root, sign } = appleSigner();
  const originOf = (sale?: Sale) => ({
    bundleId: APP_ID,
    environment: sale?.sandbox ? 'Sandbox' : 'Production',
  });
  const transactionOf = (id: string, sale: Sale) =>
    sign({
      originalTransactionId: id,
      productId: sale.productId ?? PRO_PRODUCT_ID,
      expiresDate: sale.expiresAt,
      appAccountToken: sale.buyerId,
      ...originOf(sale),
      ...sale.extra,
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
    if (sale.error) return response.status(sale.error.status).json(sale.error.body);
    const latest = {
      originalTransactionId: request.params.id,
      status: APPLE_STATUSES[sale.state],
      signedTransactionInfo: transactionOf(request.params.id, sale),
      signedRenewalInfo: sign({ gracePeriodExpiresDate: sale.graceEndsAt }),
    };
    return response.json({ bundleId: APP_ID, data: [{ lastTransactions: [latest] }] });
  });

  const credentials = { bundleId: APP_ID, issuerId: 'issuer', keyId: 'key', privateKey };
  return {
    verifier: appStore(credentials, {
      root,
      production: `${url}/production`,
      sandbox: `${url}/sandbox`,
    }),
    tokenOf: transactionOf,
    notificationOf(id: string, sale?: Sale) {
      const data = {
        ...originOf(sale),
        appAppleId: sale?.sandbox ? undefined : 1234,
        signedTransactionInfo: sale && transactionOf(id, sale),
      };
      return {
        body: { signedPayload: sign({ notificationType: sale ? 'DID_RENEW' : 'TEST', data }) },
      };
    },
  };
}

/** Follows Google's service account grant, `subscriptionsv2.get`, `acknowledge` and Pub/Sub's push. */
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
  app.get('/oauth2/v3/certs', (_request, response) => {
    response.json({ keys: [{ ...publicKey.export({ format: 'jwk' }), kid: 'google' }] });
  });
  app.use(purchases, (request, response, next) =>
    bearerOf(request) === accessToken ? next() : response.sendStatus(401),
  );
  app.get(`${purchases}/subscriptionsv2/tokens/:id`, (request, response) => {
    ledger.lookUps += 1;
    const sale = ledger.sales.get(request.params.id);
    if (!sale) return response.status(400).json({ error: { errors: [{ reason: 'invalid' }] } });
    if (sale.error) return response.status(sale.error.status).json(sale.error.body);
    const expiryTime =
      sale.state === 'pending' ? undefined : new Date(sale.graceEndsAt ?? sale.expiresAt);
    return response.json({
      subscriptionState: `SUBSCRIPTION_STATE_${PLAY_STATES[sale.state]}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
      externalAccountIdentifiers: sale.buyerId && { obfuscatedExternalAccountId: sale.buyerId },
      lineItems: [{ productId: sale.productId ?? PRO_PRODUCT_ID, expiryTime }],
      ...sale.extra,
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
    verifier: playStore(credentials, { api: url, oauth: url, keys: url }),
    tokenOf: (id: string) => id,
    notificationOf(purchaseToken: string, sale?: Sale, claims: object = {}) {
      const kind = sale?.state === 'refunded' ? 'voidedPurchase' : 'subscription';
      const about = sale
        ? { [`${kind}Notification`]: { purchaseToken } }
        : { testNotification: {} };
      const data = btoa(JSON.stringify({ packageName: APP_ID, ...about }));
      const sender = {
        iss: 'https://accounts.google.com',
        aud: APP_ID,
        email: serviceAccountEmail,
        email_verified: true,
        ...claims,
      };
      const token = jwt.sign(sender, privateKey, {
        algorithm: 'RS256',
        keyid: 'google',
        expiresIn: '1h',
      });
      return { body: { message: { data } }, headers: { Authorization: `Bearer ${token}` } };
    },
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
    /** What the store would post about a sale, or, with none, as a test. */
    notificationOf(store: keyof typeof stores, sale?: Sale, senderClaims?: object) {
      const [id = ''] = [...ledger.sales].find(([, sold]) => sold === sale) ?? [];
      return stores[store].notificationOf(id, sale, senderClaims);
    },
    close: host.close,
  };
}
