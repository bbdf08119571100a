import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { NO_MODELS } from '../ports/models';
import { readCoreSettings } from './core-settings';
import {
  configuredCatalogue,
  configuredModels,
  configuredMonitor,
  configuredSignIn,
  configuredStores,
} from './services';

const REQUIRED = {
  DATABASE_URL: 'postgres://app@127.0.0.1/pets',
  SECRET: randomBytes(32).toString('base64'),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Pet Food Scanner <codes@example.com>',
};

test('every missing setting is named at once', () => {
  const names = Object.keys(REQUIRED).map((name) => `${name} is not set\\. It must be .*`);
  expect(() => readCoreSettings({ SECRET: ' ' })).toThrow(new RegExp(`^${names.join('\n')}$`));
});

test.each([
  ['DATABASE_URL', 'mysql://app:hunter2@127.0.0.1/pets'],
  ['SECRET', 'hunter2'],
  ['SECRET', 'hunter2'.repeat(10)],
  ['SMTP_URL', 'hunter2'],
  ['MAIL_FROM', 'hunter2'],
  ['PUBLIC_URL', 'hunter2'],
  ['PORT', 'hunter2'],
  ['PROXY_HOPS', '1.5'],
])('a wrong %s is named and not quoted (%#)', (name, value) => {
  expect(() => readCoreSettings({ ...REQUIRED, [name]: value })).toThrow(
    new RegExp(`^${name} must be (?!.*hunter2)`),
  );
});

test('by default it listens on loopback, believes no proxy and sends nothing to an outside service', () => {
  expect(readCoreSettings({ ...REQUIRED, PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    PROXY_HOPS: 0,
  });
  const services = [configuredSignIn, configuredStores, configuredModels, configuredMonitor];
  expect(services.map((configure) => configure(REQUIRED))).toEqual([{}, {}, NO_MODELS, null]);
});

test('a service that is half set up names what it lacks', () => {
  const google = { GOOGLE_CLIENT_ID: 'id', GOOGLE_CLIENT_SECRET: 'secret' };
  expect(() => configuredSignIn({ GOOGLE_CLIENT_ID: 'id' })).toThrow(
    'GOOGLE_CLIENT_SECRET is not set',
  );
  expect(() => configuredSignIn(google)).toThrow('PUBLIC_URL is not set');
  expect(Object.keys(configuredSignIn({ ...google, PUBLIC_URL: 'https://example.com' }))).toEqual([
    'google',
  ]);
});

test('a private key may be on one line', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const oneLine = privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n');
  const withKey = (key) =>
    configuredStores({
      APP_STORE_BUNDLE_ID: 'app',
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_KEY_ID: 'key',
      APP_STORE_PRIVATE_KEY: key,
    });
  expect(Object.keys(withKey(oneLine))).toEqual(['app-store']);
  expect(() => withKey('AuthKey.p8')).toThrow('APP_STORE_PRIVATE_KEY must be a private key');
});

test('the assistant can be switched off while the model still reads labels', () => {
  const model = { MODEL_URL: 'http://127.0.0.1:9/v1', MODEL_NAME: 'model' };
  expect(configuredModels(model).assistant).not.toBeNull();
  expect(configuredModels({ ...model, ASSISTANT_ENABLED: 'False' })).toMatchObject({
    assistant: null,
    labelParser: { parse: expect.any(Function) },
  });
});

test('the catalogue is refreshed in the mail sender’s name, unless that is changed or turned off', () => {
  expect(configuredCatalogue(REQUIRED)).toEqual({
    address: expect.stringMatching(/^https:\/\/static\.openpetfoodfacts\.org\//),
    contact: 'codes@example.com',
  });
  expect(
    configuredCatalogue({ CATALOGUE_URL: 'export.jsonl.gz', CATALOGUE_CONTACT: 'ops@example.com' }),
  ).toEqual({ address: 'export.jsonl.gz', contact: 'ops@example.com' });
  expect(configuredCatalogue({ CATALOGUE_URL: 'Off' })).toBeNull();
  expect(() => configuredCatalogue({ CATALOGUE_URL: 'false' })).toThrow('CATALOGUE_URL must be');
});
