import {
  enquiryOf,
  MEALS_IN_CONTEXT,
  MESSAGES_IN_CONTEXT,
  type Enquiry,
} from '@pfs/core/assistant/enquiry';
import type { Product } from '@pfs/core/food/product';
import type { Stored } from '@pfs/core/sync/record-types';
import type { Clock } from '../ports/device';
import type { Change, Records } from './household-data';

export interface Question {
  text: string;
  pet: Stored<'pet'>;
  scannedFood: Product | null;
}

export async function loadEnquiry(
  records: Records,
  { text, pet, scannedFood }: Question,
  clock: Clock,
): Promise<Enquiry> {
  const [meals, messages] = await Promise.all([
    records.list('meal', { petId: pet.id, limit: MEALS_IN_CONTEXT }),
    records.list('chat', { petId: pet.id, limit: MESSAGES_IN_CONTEXT }),
  ]);
  const when = { now: clock.now(), timeZone: clock.timeZone() };
  return enquiryOf(text, { pet, meals, messages, scannedFood, ...when });
}

/** A question is stored only with its answer, and a millisecond before it to keep their order. */
export function exchangeChanges(
  { text, pet }: Question,
  answer: string,
  at: number,
  newId: () => string,
): Change[] {
  const messages = [
    { petId: pet.id, at: at - 1, role: 'user', text },
    { petId: pet.id, at, role: 'assistant', text: answer },
  ] as const;
  return messages.map((fields) => ({ action: 'create', type: 'chat', id: newId(), fields }));
}

export async function threadDeletionChanges(records: Records, petId: string): Promise<Change[]> {
  const messages = await records.list('chat', { petId });
  return messages.map(({ id }) => ({ action: 'delete', type: 'chat', id }));
}
