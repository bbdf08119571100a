import { z } from 'zod';
import { chatModels } from '../adapters/chat-model/chat-models';
import { posthogMonitor } from '../adapters/posthog-monitor';
import { appleSignIn } from '../adapters/sign-in/apple';
import { googleSignIn } from '../adapters/sign-in/google';
import { appStore } from '../adapters/stores/app-store';
import { playStore } from '../adapters/stores/play-store';
import type { CatalogueSource } from '../features/catalogue/import/refresh';
import type { Ports } from '../http/context';
import { NO_MODELS, type Models } from '../ports/models';
import {
  privateKey,
  readService,
  readSettings,
  text,
  webAddress,
  type Environment,
} from './read-settings';

export function configuredSignIn(environment: Environment): Ports['identityProviders'] {
  const google = readService(environment, { GOOGLE_CLIENT_ID: text, GOOGLE_CLIENT_SECRET: text });
  const apple = readService(environment, {
    APPLE_SERVICES_ID: text,
    APPLE_TEAM_ID: text,
    APPLE_KEY_ID: text,
    APPLE_PRIVATE_KEY: privateKey,
  });
  // A provider sends the user back to the server's public address.
  if (google ?? apple) readSettings(environment, { PUBLIC_URL: webAddress });

  const providers: Ports['identityProviders'] = {};
  if (google) {
    providers.google = googleSignIn({
      clientId: google.GOOGLE_CLIENT_ID,
      clientSecret: google.GOOGLE_CLIENT_SECRET,
    });
  }
  if (apple) {
    providers.apple = appleSignIn({
      servicesId: apple.APPLE_SERVICES_ID,
      teamId: apple.APPLE_TEAM_ID,
      keyId: apple.APPLE_KEY_ID,
      privateKey: apple.APPLE_PRIVATE_KEY,
    });
  }
  return providers;
}

export function configuredStores(environment: Environment): Ports['purchaseVerifiers'] {
  const apple = readService(environment, {
    APP_STORE_BUNDLE_ID: text,
    APP_STORE_ISSUER_ID: text,
    APP_STORE_KEY_ID: text,
    APP_STORE_PRIVATE_KEY: privateKey,
  });
  const google = readService(environment, {
    PLAY_PACKAGE_NAME: text,
    PLAY_SERVICE_ACCOUNT_EMAIL: text,
    PLAY_PRIVATE_KEY: privateKey,
  });

  const stores: Ports['purchaseVerifiers'] = {};
  if (apple) {
    stores['app-store'] = appStore({
      bundleId: apple.APP_STORE_BUNDLE_ID,
      issuerId: apple.APP_STORE_ISSUER_ID,
      keyId: apple.APP_STORE_KEY_ID,
      privateKey: apple.APP_STORE_PRIVATE_KEY,
    });
  }
  if (google) {
    stores['play-store'] = playStore({
      packageName: google.PLAY_PACKAGE_NAME,
      serviceAccountEmail: google.PLAY_SERVICE_ACCOUNT_EMAIL,
      privateKey: google.PLAY_PRIVATE_KEY,
    });
  }
  return stores;
}

const EFFORTS = ['none', 'minimal', 'low', 'medium', 'high'] as const;

export function configuredModels(environment: Environment, withoutModel = NO_MODELS): Models {
  const { ASSISTANT_ENABLED } = readSettings(environment, {
    ASSISTANT_ENABLED: z.stringbool('must be true or false').default(true),
  });
  const settings = readService(environment, {
    MODEL_URL: webAddress,
    MODEL_NAME: text,
    MODEL_API_KEY: text.optional(),
    MODEL_VISION_NAME: text.optional(),
    MODEL_REASONING_EFFORT: z
      .string()
      .toLowerCase()
      .pipe(z.enum(EFFORTS, `must be one of ${EFFORTS.join(', ')}`))
      .optional(),
  });

  const models = settings
    ? chatModels({
        url: settings.MODEL_URL,
        model: settings.MODEL_NAME,
        apiKey: settings.MODEL_API_KEY ?? null,
        visionModel: settings.MODEL_VISION_NAME ?? null,
        reasoningEffort: settings.MODEL_REASONING_EFFORT,
      })
    : withoutModel;
  return ASSISTANT_ENABLED ? models : { ...models, assistant: null };
}

export function configuredMonitor(environment: Environment): Ports['monitor'] {
  const settings = readService(environment, {
    POSTHOG_KEY: text,
    POSTHOG_HOST: webAddress.default('https://us.i.posthog.com'),
  });
  return settings && posthogMonitor({ key: settings.POSTHOG_KEY, host: settings.POSTHOG_HOST });
}

const OPEN_PET_FOOD_FACTS =
  'https://static.openpetfoodfacts.org/data/openpetfoodfacts-products.jsonl.gz';

/** Also takes an address with a name before it, as `MAIL_FROM` has. */
const emailAddress = z
  .string('must be an email address')
  .transform((given) => /[\w.+-]+@[\w.-]+/.exec(given)?.[0])
  .pipe(z.string('must be an email address'));

export function configuredCatalogue(environment: Environment): CatalogueSource | null {
  const { CATALOGUE_URL: address } = readSettings(environment, {
    CATALOGUE_URL: z
      .string()
      .regex(/^off$|^https?:\/\/|\.jsonl(\.gz)?$/i, 'must be the URL or path of an export, or off')
      .default(OPEN_PET_FOOD_FACTS),
  });
  if (address.toLowerCase() === 'off') return null;

  const { CATALOGUE_CONTACT: contact } = readSettings(environment, {
    CATALOGUE_CONTACT: emailAddress.prefault(environment.MAIL_FROM ?? ''),
  });
  return { address, contact };
}
