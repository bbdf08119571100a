import { randomUUID } from 'node:crypto';
import { photoPath } from '@pfs/core/api/sync';
import sharp from 'sharp';
import { sampleMeal, samplePet } from '../../../packages/core/test/sample-records';
import { seedRecords } from './seed-records';
import { ok, type TestMember, type TestServer } from './test-server';

export const TINY_JPEG = new Uint8Array(
  await sharp({ create: { width: 8, height: 8, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer(),
);

/** A pet with a portrait, and a meal and a chat message that both say `words`. */
export async function addPetWithPhoto(server: TestServer, author: TestMember, words: string) {
  const { id: authorId, householdId } = author;
  const [petId, photoId, at] = [randomUUID(), randomUUID(), server.clock.now()];
  await seedRecords(
    server.db,
    householdId,
    [
      { type: 'pet', id: petId, authorId, fields: samplePet({ photoId }) },
      { type: 'meal', id: randomUUID(), authorId, fields: sampleMeal(petId, { note: words }) },
      {
        type: 'chat',
        id: randomUUID(),
        authorId,
        fields: { petId, at, role: 'user', text: words },
      },
    ],
    at,
  );
  await ok(author.api.putJpeg(photoPath(householdId, photoId), TINY_JPEG));
  return { petId, photoId };
}
