import { ANSWER_DEADLINE_MS, askAssistant } from '@pfs/core/api/assistant';
import {
  enquiryOf,
  MEALS_IN_CONTEXT,
  MEDICINES_IN_CONTEXT,
  MESSAGES_IN_CONTEXT,
  SYMPTOMS_IN_CONTEXT,
} from '@pfs/core/assistant/enquiry';
import { petsNamedIn } from '@pfs/core/assistant/which-pet';
import type { Api } from '../../ports/api';
import type { Clock } from '../../ports/device';
import type { Records } from '../household-data';
import type { OpenQuestion } from './chat-state';

// The server's own timeout names the cause, so it is given time to arrive.
const TIMEOUT_MS = ANSWER_DEADLINE_MS + 3000;

export const NOT_SAVED = { code: 'not-saved', message: 'The answer couldn’t be saved.' };

export interface AnswerOptions {
  records: Records;
  api: Api;
  clock: Clock;
  newId: () => string;
}

type Outcome = 'settled' | 'alarm' | NonNullable<OpenQuestion['failure']>;

/** Asks with the facts of the question's own pet, and saves both to that pet's thread. */
export async function fetchAnswer(
  { records, api, clock, newId }: AnswerOptions,
  { id, petId, at, text, scanId, notAnEmergency }: OpenQuestion & { petId: string },
): Promise<Outcome> {
  const [pets, medicines, scannedFood, meals, symptoms, messages] = await Promise.all([
    records.list('pet'),
    records.list('medicine', { petId, limit: MEDICINES_IN_CONTEXT }),
    scanId === null ? null : records.food(scanId),
    records.list('meal', { petId, limit: MEALS_IN_CONTEXT }),
    records.list('symptom', { petId, limit: SYMPTOMS_IN_CONTEXT }),
    records.list('chat', { petId, limit: MESSAGES_IN_CONTEXT }),
  ]);
  const pet = pets.find((one) => one.id === petId);
  if (!pet) return 'settled';

  const when = { now: clock.now(), timeZone: clock.timeZone() };
  const enquiry = enquiryOf(text, {
    pet,
    meals,
    symptoms,
    messages,
    medicines,
    scannedFood,
    ...when,
  });
  const namedPets = petsNamedIn(text, pets).map(({ name, species }) => ({ name, species }));
  const input = { ...enquiry, notAnEmergency, namedPets };
  const result = await api.call(askAssistant, input, { timeoutMs: TIMEOUT_MS });
  if (!result.ok) return { code: result.code, message: result.message };
  if (result.value.kind === 'emergency') return 'alarm';

  const answer = { petId, at: at + 1, role: 'assistant', text: result.value.text } as const;
  const written = await records.write([
    { action: 'create', type: 'chat', id, fields: { petId, at, role: 'user', text } },
    { action: 'create', type: 'chat', id: newId(), fields: answer },
  ]);
  return written === 'saved' ? 'settled' : NOT_SAVED;
}
