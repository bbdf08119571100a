import { getProfile, updateAccount } from '@pfs/core/api/account';
import type { Api } from '../../http/api';
import type { Context } from '../../http/context';
import { readProfile } from './profile';
import { updateUser } from './users';

export function mountAccountRoutes(api: Api, context: Context): void {
  api.mount(getProfile, ({ caller }) => readProfile(context, caller.userId));

  api.mount(updateAccount, async ({ input, caller }) => {
    await updateUser(context.db, caller.userId, input);
    return readProfile(context, caller.userId);
  });
}
