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
  hasCloudCopy: z.boolean().default(false),
  /** How many of its records have ever gone with their authors' accounts. */
  erasedRecords: z.int().default(0),
});
export type Household = z.infer<typeof householdSchema>;

/** Who a confirmation said was in the household. The server refuses if that has changed since. */
export const rosterSchema = z
  .object({ householdId: idSchema, memberIds: z.array(idSchema) })
  .nullable();
export type Roster = z.infer<typeof rosterSchema>;

export function rosterOf(household: Pick<Household, 'id' | 'members'> | null): Roster {
  return (
    household && { householdId: household.id, memberIds: household.members.map(({ id }) => id) }
  );
}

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
  /** The name of the household whose owner removed the user, until they are in another. */
  removedFrom: z.string().nullable().default(null),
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

/** What other people's cloud copies lose with the account. `entries` are pets' other records. */
const lossesSchema = z.object({
  meals: z.int(),
  entries: z.int(),
  scans: z.int(),
  photos: z.int(),
});
export type Losses = z.infer<typeof lossesSchema>;

const deletionFactsSchema = z.object({ roster: rosterSchema, losses: lossesSchema });
export type DeletionFacts = z.infer<typeof deletionFactsSchema>;

export const previewDeletion = {
  method: 'GET',
  path: '/api/account/deletion',
  access: 'user',
  input: emptySchema,
  output: z.object({ profile: profileSchema, losses: lossesSchema, dosesKept: z.int() }),
} satisfies Route;
export type DeletionPreview = z.infer<typeof previewDeletion.output>;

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
  input: z.object({
    requestId: idSchema,
    code: emailedCodeSchema,
    /** Leaves what the user logged for pets with the others, under no name. */
    leaveRecords: z.boolean().default(false),
    shown: deletionFactsSchema.optional(),
  }),
  output: emptySchema,
} satisfies Route;
