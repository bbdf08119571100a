import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { samplePet } from '../../../packages/core/test/sample-records';
import { openTestData } from './test-data';

/** A device that holds one pet, and these lists of its records by type. */
export async function petWith({ pet: profile = {}, ...lists }) {
  const data = await openTestData();
  const petId = randomUUID();
  const changes = Object.entries(lists).flatMap(([type, records]) =>
    records.map((fields) => ({
      action: 'create',
      type,
      id: type === 'plan' ? petId : randomUUID(),
      fields: { ...fields, petId },
    })),
  );
  const pet = { action: 'create', type: 'pet', id: petId, fields: samplePet(profile) };
  expect(await data.records.write([pet, ...changes])).toBe('saved');
  return { data, pet: await data.records.get('pet', petId) };
}
