import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_PHOTO_BYTES, photoPath, syncRecords } from '@pfs/core/api/sync';
import { RECORD_FORMAT } from '@pfs/core/sync/synced-record';
import sharp from 'sharp';
import { afterAll, expect, it, vi } from 'vitest';
import { samplePet } from '../../../../../packages/core/test/sample-records';
import { seedRecords } from '../../../test/seed-records';
import { ok, startTestServer } from '../../../test/test-server';
import { MAX_HOUSEHOLD_PHOTO_GIGABYTES } from './photos';
import { removeUnusedMedia } from './sweep';

const server = await startTestServer();
afterAll(() => server.close());

const picture = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'sienna' } });
const jpeg = await picture().jpeg().toBuffer();

async function petWithPortrait() {
  const owner = await server.signUpOwner();
  const { householdId } = owner;
  const photoId = randomUUID();
  const pet = { type: 'pet', id: randomUUID(), authorId: owner.id, fields: samplePet({ photoId }) };
  await seedRecords(server.db, householdId, [pet], server.clock.now());
  const files = () => readdir(join(server.mediaDir, 'households', householdId)).catch(() => []);
  return { ...owner, owner, pet, photoId, files, path: photoPath(householdId, photoId) };
}

it('stores a photo upright and without its place, for any member', async () => {
  const { owner, api, path, photoId, files } = await petWithPortrait();
  const tagged = picture()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });
  await ok(api.putJpeg(path, await tagged.jpeg().toBuffer()));

  const member = await server.signUpMember(owner);
  const { width, height, exif } = await sharp(await ok(member.api.getBytes(path))).metadata();
  expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
  expect(await files()).toEqual([`${photoId}.jpg`]);
});

it('keeps the first upload under an id', async () => {
  const { api, path } = await petWithPortrait();
  await ok(api.putJpeg(path, jpeg));
  await ok(api.putJpeg(path, await picture(9, 9).jpeg().toBuffer()));
  expect(await sharp(await ok(api.getBytes(path))).metadata()).toMatchObject({ width: 40 });
});

function claimingSides(pixels) {
  const bytes = Buffer.from(jpeg);
  const frameHeader = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(pixels, frameHeader + 5);
  bytes.writeUInt16BE(pixels, frameHeader + 7);
  return bytes;
}

it.each([
  ['nothing', 'invalid', Buffer.alloc(0)],
  [
    'an SVG',
    'invalid',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a PNG', 'invalid', await picture().png().toBuffer()],
  ['half a JPEG', 'invalid', jpeg.subarray(0, jpeg.length / 2)],
  ['too many pixels', 'too-large', claimingSides(30_000)],
  [
    'a large progressive JPEG',
    'too-large',
    await picture(4000, 4000).greyscale().jpeg({ progressive: true }).toBuffer(),
  ],
  ['too many bytes', 'too-large', Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1)],
])('refuses %s as %s', async (_upload, code, bytes) => {
  const { api, path, files } = await petWithPortrait();
  expect(await api.putJpeg(path, bytes)).toMatchObject({ code });
  expect(await files()).toEqual([]);
});

it("refuses another household's photo, one that no record names, and a name that is no id", async () => {
  const { api, path, photoId, householdId } = await petWithPortrait();
  await ok(api.putJpeg(path, jpeg));
  const outsider = await server.signUpOwner();

  const replies = await Promise.all([
    outsider.api.getBytes(path),
    outsider.api.putJpeg(path, jpeg),
    outsider.api.getBytes(photoPath(outsider.householdId, photoId)),
    api.putJpeg(photoPath(householdId, randomUUID()), jpeg),
    api.getBytes(photoPath(householdId, `..%2F${householdId}%2F${photoId}`)),
  ]);
  expect(replies.map(({ code }) => code)).toEqual([...Array(4).fill('not-found'), 'invalid']);
});

it('says that the folder is unavailable, and takes the photo once it is back', async () => {
  const { api, path, files } = await petWithPortrait();
  vi.spyOn(server.context.mediaStore, 'write').mockRejectedValueOnce(new Error('EROFS'));

  expect(await api.putJpeg(path, jpeg)).toMatchObject({ code: 'unavailable' });
  await ok(api.putJpeg(path, jpeg));
  expect(await files()).toHaveLength(1);
});

it("hides a deleted record's photo at once, and removes it even if one sweep fails", async () => {
  const [deleted, kept] = [await petWithPortrait(), await petWithPortrait()];
  for (const { api, path } of [deleted, kept]) await ok(api.putJpeg(path, jpeg));
  const { api, householdId, pet, path } = deleted;
  await ok(
    api.call(syncRecords, {
      format: RECORD_FORMAT,
      householdId,
      cursor: null,
      edits: [{ ...pet, cells: null }],
    }),
  );
  expect(await api.getBytes(path)).toMatchObject({ code: 'not-found' });

  vi.spyOn(server.context.mediaStore, 'remove').mockRejectedValueOnce(new Error('EROFS'));
  await expect(removeUnusedMedia(server.context)).rejects.toThrow('EROFS');
  await removeUnusedMedia(server.context);
  expect(await deleted.files()).toEqual([]);
  expect(await kept.files()).toHaveLength(1);
});

it('takes no photo from a full household, until it has made room', async () => {
  const { api, path, householdId, id: uploaderId } = await petWithPortrait();
  const gigabyte = () => ({ householdId, id: randomUUID(), uploaderId, bytes: 1e9 });
  const photos = Array.from({ length: MAX_HOUSEHOLD_PHOTO_GIGABYTES }, gigabyte);
  await server.db.insertInto('media').values(photos).execute();
  expect((await api.putJpeg(path, jpeg)).message).toContain('fill its 5 GB');

  await removeUnusedMedia(server.context, [householdId]);
  await ok(api.putJpeg(path, jpeg));
});
