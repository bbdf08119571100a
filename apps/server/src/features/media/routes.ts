import { MAX_PHOTO_BYTES, photoPath } from '@pfs/core/api/sync';
import { DAY_MS } from '@pfs/core/values/days';
import { idSchema } from '@pfs/core/values/schemas';
import type { Request } from 'express';
import { z } from 'zod';
import type { Member } from '../../http/access';
import type { Api } from '../../http/api';
import type { Context } from '../../http/context';
import { spend, type RateLimit } from '../../http/rate-limit';
import { readBytes, validate } from '../../http/read-input';
import type { PhotoKey } from './photo-key';
import { noSuchPhoto, readPhoto, storePhoto } from './photos';

const UPLOADS: RateLimit = {
  name: 'photo-uploads',
  uses: 2000,
  perMs: DAY_MS,
  message: 'Too many photos were uploaded today.',
};

const path = photoPath(':householdId', ':id');
const photoKeySchema = z.object({ householdId: idSchema, id: idSchema.lowercase() });

function photoIn(request: Request, caller: Member): PhotoKey {
  const photo = validate(photoKeySchema, request.params);
  if (photo.householdId !== caller.householdId) throw noSuchPhoto();
  return photo;
}

export function mountMediaRoutes(api: Api, context: Context): void {
  const upload = { method: 'PUT', path, access: 'pro', maxBodyBytes: MAX_PHOTO_BYTES } as const;
  api.mountRaw(upload, async ({ caller, request, response }) => {
    const photo = photoIn(request, caller);
    await spend(context, UPLOADS, caller.userId);
    const bytes = await readBytes(request, response, MAX_PHOTO_BYTES);
    await storePhoto(context, photo, { userId: caller.userId, bytes });
    response.status(204).end();
  });

  api.mountRaw({ method: 'GET', path, access: 'member' }, async ({ caller, request, response }) => {
    const bytes = await readPhoto(context, photoIn(request, caller));
    // The app keeps its own copy, which it can erase. One in an HTTP cache would outlast the account.
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    response.type('jpeg').end(bytes);
  });
}
