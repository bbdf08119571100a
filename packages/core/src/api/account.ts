import { z } from 'zod';
import { idSchema, instantSchema } from '../values/schemas';
import { displayNameSchema, emailedCodeSchema } from './account-fields';
import { emptySchema, type Route } from './route';

export const entitlementSchema = z.object({
  active: z.boolean(),
  expiresAt: instantSchema.nullable(),
  source: z.enum(['none', 'app-store', 'play-store', 'operator', 'household-owner']),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const householdSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  members: z.array(z.object({ id: idSchema, displayName: z.string(), joinedAt: instantSchema })),
  invite: z.object({ code: z.string(), expiresAt: instantSchema }).nullable(),
});
export type Household = z.infer<typeof householdSchema>;

/** All that the app knows about the signed-in user. It is cached for offline use. */
export const profileSchema = z.object({
  user: z.object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    /** The account's last setting, which a new device starts with. */
    backupOn: z.boolean(),
  }),
  household: householdSchema.nullable(),
  entitlement: entitlementSchema,
  services: z.object({ assistant: z.boolean(), labelModel: z.boolean(), monitoring: z.boolean() }),
});
export type Profile = z.infer<typeof profileSchema>;

export const getProfile = {
  method: 'GET',
  path: '/api/account',
  access: 'user',
  input: emptySchema,
  output: profileSchema,
} satisfies Route;

export const updateAccount = {
  method: 'PATCH',
  path: '/api/account',
  access: 'user',
  input: z.object({ displayName: displayNameSchema.optional(), backupOn: z.boolean().optional() }),
  output: profileSchema,
} satisfies Route;

/** Emails a code, so that holding an unlocked phone is not enough to delete its account. */
export const requestDeletionCode = {
  method: 'POST',
  path: '/api/account/deletion-code',
  access: 'user',
  input: emptySchema,
  output: z.object({ requestId: idSchema }),
} satisfies Route;

export const deleteAccount = {
  method: 'POST',
  path: '/api/account/deletion',
  access: 'user',
  input: z.object({ requestId: idSchema, code: emailedCodeSchema }),
  output: emptySchema,
} satisfies Route;
