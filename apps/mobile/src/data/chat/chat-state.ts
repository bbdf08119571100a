import { idSchema, instantSchema } from '@pfs/core/values/schemas';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HouseholdData, LocalCollection, LocalStore } from '../household-data';

const draftSchema = z.object({ text: z.string(), scanId: idSchema.nullable() });
export type Draft = z.infer<typeof draftSchema>;

/** A question that was sent, and has no answer yet. */
const openQuestionSchema = draftSchema.extend({
  /** Also the id of its message, once it is answered. */
  id: idSchema,
  /** Null if the household had no pet. */
  petId: idSchema.nullable(),
  at: instantSchema,
  alarm: z.boolean(),
  notAnEmergency: z.boolean(),
  failure: z.object({ code: z.string(), message: z.string() }).nullable(),
});
export type OpenQuestion = z.infer<typeof openQuestionSchema>;

/** The key of a draft that was typed before the household had a pet. */
export const NO_PET = 'no-pet';

const chatStateSchema = z.object({
  chosenPetId: idSchema.nullable(),
  drafts: z.record(z.string(), draftSchema),
  questions: z.array(openQuestionSchema),
});
export type ChatState = z.infer<typeof chatStateSchema>;

const CHAT_STATE: LocalCollection<ChatState> = { name: 'chat-state', schema: chatStateSchema };
const KEY = 'all';

export function draftOf({ drafts }: ChatState, petId: string | null): Draft {
  return drafts[petId ?? NO_PET] ?? drafts[NO_PET] ?? { text: '', scanId: null };
}

/** An alarm, and a question from before there was a pet, show in whichever thread is open. */
export function questionsOf({ questions }: ChatState, petId: string | null): OpenQuestion[] {
  return questions.filter((one) => one.petId === petId || one.petId === null || one.alarm);
}

/** Saves the newest state, one write at a time: a write for each key would hold up every read. */
export function keepSaved(
  local: LocalStore,
  store: Pick<StoreApi<ChatState>, 'getState' | 'subscribe'>,
) {
  const saving = createStore(() => ({ busy: false, failed: false }));

  async function save(): Promise<void> {
    const state = store.getState();
    saving.setState({ busy: true });
    const failed = await local.put(CHAT_STATE, KEY, state).then(
      () => false,
      () => true,
    );
    if (state === store.getState()) saving.setState({ busy: false, failed });
    else await save();
  }

  store.subscribe(() => {
    if (!saving.getState().busy) void save();
  });
  return saving;
}

/** What was typed about a deleted pet goes with it. */
export async function loadChatState({
  local,
  records,
}: Pick<HouseholdData, 'local' | 'records'>): Promise<ChatState> {
  const [saved, pets] = await Promise.all([local.get(CHAT_STATE, KEY), records.list('pet')]);
  if (!saved) return { chosenPetId: null, drafts: {}, questions: [] };

  const threads = new Set([NO_PET, ...pets.map(({ id }) => id)]);
  return {
    chosenPetId: saved.chosenPetId,
    drafts: Object.fromEntries(Object.entries(saved.drafts).filter(([key]) => threads.has(key))),
    questions: saved.questions.filter(({ petId }) => threads.has(petId ?? NO_PET)),
  };
}
