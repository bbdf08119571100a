import type { SocialProvider } from '@pfs/core/api/auth';
import type { Store } from '@pfs/core/api/billing';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { Clock } from '../ports/clock';
import type { IdentityProvider } from '../ports/identity-provider';
import type { Journal } from '../ports/journal';
import type { Mailer } from '../ports/mailer';
import type { MediaStore } from '../ports/media-store';
import type { Models } from '../ports/models';
import type { Monitor } from '../ports/monitor';
import type { PurchaseVerifier } from '../ports/purchase-verifier';
import type { Keys } from './keys';

/** The world outside the server. What is null or left out is reported as unavailable. */
export interface Ports {
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  /** Each gets every revocation, and any one of them is enough after a restore. */
  journals: Journal[];
  identityProviders: Partial<Record<SocialProvider, IdentityProvider>>;
  purchaseVerifiers: Partial<Record<Store, PurchaseVerifier>>;
  models: Models;
  monitor: Monitor | null;
}

/** What every feature is handed. */
export interface Context extends Ports, Database {
  keys: Keys;
  log: Logger;
  /** The origin at which users reach the server. */
  publicUrl: string;
  linkScheme: string;
}
