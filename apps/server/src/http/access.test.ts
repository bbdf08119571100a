import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { removeMember } from '@pfs/core/api/households';
import { photoPath } from '@pfs/core/api/sync';
import { RECORD_FORMAT } from '@pfs/core/sync/synced-record';
import { afterAll, expect, test } from 'vitest';
import { productOf, SAMPLE_PRODUCTS } from '../../../../dev/samples/products';
import { addPetWithPhoto, TINY_JPEG } from '../../test/pet-with-photo';
import { ok, startTestServer } from '../../test/test-server';

const server = await startTestServer();
afterAll(server.close);

const nameOf = ({ method, path }) => `${method} ${path}`;
const apiDir = new URL('../../../../packages/core/src/api/', import.meta.url);
const apiFiles = readdirSync(apiDir).filter((file) => !file.endsWith('.test.ts'));
const apiModules = await Promise.all(apiFiles.map((file) => import(apiDir + file)));
const declared = apiModules.flatMap(Object.values).filter((value) => value.path && value.access);

const PRIVATE_WORDS = 'Only the household may read this';
const PHOTO = photoPath(':householdId', ':id');
const { barcode, label } = SAMPLE_PRODUCTS.lambKibble;
const wrongCode = { requestId: randomUUID(), code: '000000' };
const pet = {
  species: 'cat',
  weightKg: 4,
  sensitivities: [],
  ageMonths: 30,
  recentMeals: [],
  scannedFood: null,
};

/** An outsider has Pro and a household of their own, which is all that a route may act on. */
const anyone = (outcome) => ({
  noToken: outcome,
  outsider: outcome,
  removed: outcome,
  lapsed: outcome,
});
const users = (outcome) => ({ ...anyone(outcome), noToken: 'signed-out' });
const members = (outcome) => ({ ...users(outcome), removed: 'not-a-member' });
const pro = (outcome) => ({ ...members(outcome), lapsed: 'pro-needed' });

/** What each route gives each caller, and its input, aimed at `home` wherever it can be. */
const ROUTES = {
  'GET /api/health': [anyone('ok')],
  'GET /api/auth/options': [anyone('ok')],
  'POST /api/auth/codes': [anyone('ok'), () => ({ email: 'guest@example.com' })],
  'POST /api/auth/session': [anyone('invalid'), () => wrongCode],
  'POST /api/auth/link': [anyone('invalid'), () => ({ link: '' })],
  'POST /api/auth/sign-outs': [anyone('ok'), () => ({ unsignedToken: '' })],
  'PATCH /api/auth/session': [users('ok')],
  'DELETE /api/auth/session': [users('ok')],
  'POST /api/auth/social/start': [
    anyone('unavailable'),
    () => ({ provider: 'apple', returnTo: 'app' }),
  ],
  'GET /api/auth/social/callback': [anyone('/#social=failed')],
  'POST /api/auth/social/callback': [anyone('/#social=failed')],
  'POST /api/auth/social/finish': [anyone('invalid'), () => ({ code: 'code', secret: 'secret' })],
  'GET /api/account': [users('ok')],
  'PATCH /api/account': [users('ok'), (home) => ({ id: home.ownerId, displayName: 'Renamed' })],
  'GET /api/account/deletion': [users('ok')],
  'POST /api/account/deletion-code': [users('ok')],
  'POST /api/account/deletion': [users('invalid'), () => wrongCode],
  'GET /api/billing/entitlement': [users('ok')],
  'POST /api/billing/notifications/:store': [anyone('unavailable'), () => ({ store: 'app-store' })],
  'POST /api/billing/purchases': [
    users('unavailable'),
    () => ({ store: 'app-store', purchaseToken: 'token' }),
  ],
  'POST /api/monitoring/events': [users('ok'), () => ({ event: 'purchase' })],
  'POST /api/household': [users('ok'), (home) => ({ id: home.id, name: 'New' })],
  'PATCH /api/household': [members('ok'), (home) => ({ id: home.id, name: 'Renamed' })],
  'POST /api/household/invite': [pro('ok')],
  'DELETE /api/household/invite': [members('ok')],
  'GET /api/earlier-households/:householdId/deletes': [
    users('ok'),
    (home) => ({ householdId: home.id }),
  ],
  'POST /api/household/membership': [users('not-found'), () => ({ code: '000000' })],
  'DELETE /api/household/membership': [members('ok')],
  'DELETE /api/household/members/:userId': [
    { ...members('forbidden'), outsider: 'not-found' },
    (home) => ({ userId: home.ownerId }),
  ],
  'POST /api/sync': [
    { ...members('ok'), outsider: 'not-a-member' },
    (home) => ({
      householdId: home.id,
      format: RECORD_FORMAT,
      cursor: null,
      edits: [{ type: 'pet', id: home.petId, authorId: null, cells: null }],
    }),
  ],
  'POST /api/sync/receipts': [users('ok'), () => ({ receipts: [] })],
  'DELETE /api/sync': [
    { ...members('forbidden'), outsider: 'not-a-member' },
    (home) => ({ householdId: home.id }),
  ],
  [`GET ${PHOTO}`]: [{ ...members('ok'), outsider: 'not-found' }],
  [`PUT ${PHOTO}`]: [pro('not-found')],
  'GET /api/catalogue/products': [pro('ok'), () => ({ query: 'lamb' })],
  'GET /api/catalogue/products/:barcode': [pro('ok'), () => ({ barcode })],
  'GET /api/catalogue/alternatives': [pro('ok'), () => ({ species: 'dog', kind: 'dry', fits: [] })],
  'POST /api/catalogue/products/:barcode/reports': [
    users('ok'),
    () => ({ barcode, wrong: 'other' }),
  ],
  'POST /api/catalogue/products/:barcode/entries': [
    pro('ok'),
    () => ({ barcode, product: productOf(SAMPLE_PRODUCTS.lambKibble) }),
  ],
  'POST /api/labels/readings': [
    pro('ok'),
    () => ({ text: label, fromPhoto: false, modelConsent: false }),
  ],
  'POST /api/labels/food-photos': [
    pro('ok'),
    () => ({ jpegBase64: Buffer.from(TINY_JPEG).toString('base64'), modelConsent: true }),
  ],
  'POST /api/assistant/reports': [
    members('ok'),
    () => ({ answerId: randomUUID(), reason: 'wrong', question: 'Why?', answer: 'Because.' }),
  ],
  'POST /api/assistant/questions': [
    pro('unavailable'),
    () => ({ question: 'How much should she eat?', earlier: [], pet }),
  ],
};

async function callRoute(name, token, home) {
  const api = server.client(token);
  const photo = photoPath(home.id, home.photoId);
  const route = declared.find((candidate) => nameOf(candidate) === name);
  if (route) return api.call(route, ROUTES[name][1]?.(home) ?? {});
  if (name === `GET ${PHOTO}`) return api.getBytes(photo);
  if (name === `PUT ${PHOTO}`) return api.putJpeg(photo, TINY_JPEG);

  const [method, path] = name.split(' ');
  const headers = { Authorization: `Bearer ${token}` };
  const response = await fetch(server.url + path, { method, headers, redirect: 'manual' });
  return { code: response.headers.get('location') };
}

function rowsOf({ id, ownerId }) {
  const rows = (table, column, value) =>
    server.db.selectFrom(table).selectAll().where(column, '=', value).execute();
  return Promise.all([
    rows('households', 'id', id),
    rows('users', 'id', ownerId),
    ...['memberships', 'records', 'media'].map((table) => rows(table, 'householdId', id)),
  ]);
}

test('the table holds every mounted route, and every declared route is mounted', () => {
  const mounted = server.endpoints.map(nameOf);
  expect(Object.keys(ROUTES).sort()).toEqual(mounted.sort());
  expect(mounted).toEqual(expect.arrayContaining(declared.map(nameOf)));
});

test.each(Object.keys(ROUTES))('%s', async (name) => {
  const owner = await server.signUpOwner();
  const home = {
    id: owner.householdId,
    ownerId: owner.id,
    ...(await addPetWithPhoto(server, owner, PRIVATE_WORDS)),
  };
  const [removed, lapsed] = [await server.signUpMember(owner), await server.signUpMember(owner)];
  await ok(owner.api.call(removeMember, { userId: removed.id }));
  const before = await rowsOf(home);

  const strangers = {
    noToken: await callRoute(name, null, home),
    outsider: await callRoute(name, (await server.signUpOwner()).token, home),
    removed: await callRoute(name, removed.token, home),
  };
  expect(await rowsOf(home)).toEqual(before);
  expect(JSON.stringify(strangers)).not.toMatch(
    new RegExp(`${PRIVATE_WORDS}|${home.id}|${owner.id}`),
  );

  await server.setPro(owner, false);
  const results = { ...strangers, lapsed: await callRoute(name, lapsed.token, home) };
  const outcomes = Object.entries(results).map(([who, result]) => [
    who,
    result.ok ? 'ok' : result.code,
  ]);
  expect(Object.fromEntries(outcomes)).toEqual(ROUTES[name][0]);
  expect(server.logLines.join()).not.toMatch(
    new RegExp(`eyJ|@example|${barcode}|${home.id}|she eat`),
  );
});
