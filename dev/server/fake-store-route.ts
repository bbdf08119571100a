import { profileSchema } from '@pfs/core/api/account';
import { emptySchema, type Route } from '@pfs/core/api/route';

export const buyFromFakeStore = {
  method: 'POST',
  path: '/api/dev/purchase',
  access: 'user',
  input: emptySchema,
  output: profileSchema,
} satisfies Route;
