import { z } from 'zod';
import { readSettings, webAddress, wholeNumber, type Environment } from './read-settings';

const WEAK_SECRET = 'must be 32 or more random characters, such as from `openssl rand -hex 32`';
const NO_SENDER = 'must be the sender of sign-in codes, such as codes@example.com';

export const DATABASE_URL = z
  .string('must be an address such as postgres://USER:PASSWORD@HOST/DATABASE')
  .regex(/^postgres(ql)?:\/\//);

export function readCoreSettings(environment: Environment) {
  return readSettings(environment, {
    DATABASE_URL,
    SECRET: z
      .string(WEAK_SECRET)
      .refine((secret) => secret.length >= 32 && new Set(secret).size >= 10, WEAK_SECRET),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: 'must be an address such as smtps://USER:PASSWORD@HOST',
    }),
    MAIL_FROM: z.string(NO_SENDER).includes('@', NO_SENDER),
    PUBLIC_URL: webAddress.transform((address) => new URL(address).origin).optional(),
    MEDIA_DIR: z.string().default('.data/media'),
    JOURNAL_DIR: z.string().default('.data/journal'),
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65_535).default(3000),
    PROXY_HOPS: wholeNumber(0, 10).default(0),
    DATABASE_POOL_SIZE: wholeNumber(2, 500).default(10),
    REQUESTS_PER_MINUTE: wholeNumber(60, 1_000_000_000).default(1200),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
      .default('info'),
  });
}
