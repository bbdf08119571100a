import { z } from 'zod';
import { idSchema } from '../values/schemas';
import { profileSchema, rosterSchema } from './account';
import { displayNameSchema, householdNameSchema, inviteCodeSchema } from './account-fields';
import { emptySchema, type Route } from './route';

export const MAX_MEMBERS = 6;
export const INVITE_LIFE_HOURS = 48;

export const createHousehold = {
  method: 'POST',
  path: '/api/household',
  access: 'user',
  input: z.object({ name: householdNameSchema, displayName: displayNameSchema.optional() }),
  output: profileSchema,
} satisfies Route;

export const renameHousehold = {
  method: 'PATCH',
  path: '/api/household',
  access: 'member',
  input: z.object({ name: householdNameSchema }),
  output: profileSchema,
} satisfies Route;

/** Replaces the household's code. It is refused while the account's backup is off. */
export const createInvite = {
  method: 'POST',
  path: '/api/household/invite',
  access: 'pro',
  input: emptySchema,
  output: profileSchema,
} satisfies Route;

export const cancelInvite = {
  method: 'DELETE',
  path: '/api/household/invite',
  access: 'member',
  input: emptySchema,
  output: profileSchema,
} satisfies Route;

/** Turns backup on. A user who is in another household leaves it in the same step. */
export const joinHousehold = {
  method: 'POST',
  path: '/api/household/membership',
  access: 'user',
  input: z.object({
    code: inviteCodeSchema,
    displayName: displayNameSchema.optional(),
    shown: rosterSchema.optional(),
  }),
  output: profileSchema,
} satisfies Route;

/** Ownership passes to the longest-standing member. The last one out deletes the household. */
export const leaveHousehold = {
  method: 'DELETE',
  path: '/api/household/membership',
  access: 'member',
  input: z.object({ shown: rosterSchema.optional() }),
  output: profileSchema,
} satisfies Route;

/** For the owner only. It also ends the invite code. */
export const removeMember = {
  method: 'DELETE',
  path: '/api/household/members/:userId',
  access: 'member',
  input: z.object({ userId: idSchema.toLowerCase() }),
  output: profileSchema,
} satisfies Route;

/** What had been deleted in a household when the user left it, each as `type/id`. */
export const getEarlierDeletes = {
  method: 'GET',
  path: '/api/earlier-households/:householdId/deletes',
  access: 'user',
  input: z.object({ householdId: idSchema }),
  output: z.object({ keys: z.array(z.string()) }),
} satisfies Route;
