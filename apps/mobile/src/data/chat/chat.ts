import { isEmergency } from '@pfs/core/assistant/emergency/guard';
import type { Pet } from '@pfs/core/pets/pet';
import { createStore } from 'zustand/vanilla';
import type { LocalStore } from '../household-data';
import {
  draftOf,
  keepSaved,
  loadChatState,
  NO_PET,
  type ChatState,
  type Draft,
  type OpenQuestion,
} from './chat-state';
import { fetchAnswer, NOT_SAVED, type AnswerOptions } from './fetch-answer';

/** `preparing`: the user may yet be asked which pet is meant, or for consent. */
export type Stage = 'preparing' | 'awaited' | undefined;

interface LiveState extends ChatState {
  /** Not saved, so that a restart leaves these questions ready to be sent again. */
  stages: Record<string, Stage>;
}

/** Using a thread also chooses its pet, or a pet that a sync adds could take its place. */
function withDraft(state: ChatState, petId: string | null, change: Partial<Draft>) {
  const { [NO_PET]: adopted, ...others } = state.drafts;
  const draft = { ...draftOf(state, petId), ...change };
  return { chosenPetId: petId, drafts: { ...others, [petId ?? NO_PET]: draft } };
}

/** The chosen pet, and each thread's draft and open questions. They outlast a screen and a restart. */
export async function openChat(options: AnswerOptions & { local: LocalStore }) {
  const { local, records, clock, newId } = options;
  const saved = await loadChatState(options);
  const store = createStore<LiveState>(() => ({ ...saved, stages: {} }));
  const saving = keepSaved(local, store);

  let lastAnswer = Promise.resolve();
  const newest = await records.list('chat', { limit: 1 });
  let lastAt = Math.max(0, ...[...newest, ...saved.questions].map(({ at }) => at));

  /** Keeps the order when the clock is put back, and leaves the next millisecond to the answer. */
  const nextAt = () => (lastAt = Math.max(clock.now(), lastAt + 2));
  const find = (id: string) => store.getState().questions.find((question) => question.id === id);

  function change(id: string, fields: Partial<OpenQuestion> | null, stage?: Stage) {
    store.setState(({ questions, stages }) => ({
      questions: questions.flatMap((one) => {
        if (one.id !== id) return one;
        return fields ? { ...one, ...fields } : [];
      }),
      stages: { ...stages, [id]: stage },
    }));
  }
  const dismiss = (id: string) => change(id, null);

  async function answer(id: string, petId: string): Promise<void> {
    const question = find(id);
    if (!question) return;
    const outcome = await fetchAnswer(options, { ...question, petId }).catch(() => NOT_SAVED);
    if (outcome === 'settled') dismiss(id);
    // An alarm moves to the end of its thread, where it is seen.
    else change(id, outcome === 'alarm' ? { alarm: true, at: nextAt() } : { failure: outcome });
  }

  return {
    store,
    saving,
    dismiss,

    choosePet: (petId: string) => store.setState({ chosenPetId: petId }),

    editDraft(petId: string | null, draft: Partial<Draft>): void {
      store.setState((state) => withDraft(state, petId, draft));
    },

    /** Makes an open question of the draft, and runs the guard on it. Nothing leaves the device. */
    submitDraft(petId: string | null, pets: readonly Pet[]): OpenQuestion | null {
      const draft = draftOf(store.getState(), petId);
      const text = draft.text.trim();
      if (text === '') return null;

      const standing = { alarm: isEmergency(text, pets), notAnEmergency: false, failure: null };
      const question = { ...draft, text, id: newId(), petId, at: nextAt(), ...standing };
      store.setState((state) => ({
        ...withDraft(state, petId, { text: '' }),
        questions: [...state.questions, question],
      }));
      return question;
    },

    /** False if something else is being typed there. */
    takeBack({ id, text, scanId }: OpenQuestion, petId: string | null): boolean {
      if (draftOf(store.getState(), petId).text.trim() !== '') return false;
      store.setState((state) => withDraft(state, petId, { text, scanId }));
      dismiss(id);
      return true;
    },

    overruleAlarm: (id: string) => change(id, { alarm: false, notAnEmergency: true }),

    /** One at a time, so that a follow-up question is sent with the answer before it. */
    async ask(id: string, confirmPet: () => Promise<string | null>): Promise<void> {
      if (!find(id) || store.getState().stages[id]) return;
      change(id, {}, 'preparing');
      const petId = await confirmPet().catch(() => null);
      if (petId === null) return change(id, { at: nextAt(), failure: null });

      change(id, { petId, at: nextAt(), failure: null }, 'awaited');
      return (lastAnswer = lastAnswer.then(() => answer(id, petId)));
    },

    reconnected(): void {
      for (const { id, failure } of store.getState().questions)
        if (failure?.code === 'unreachable') change(id, { failure: null });
    },

    async deleteThread(petId: string) {
      for (const question of store.getState().questions)
        if (question.petId === petId) dismiss(question.id);
      const messages = await records.list('chat', { petId });
      return records.write(messages.map(({ id }) => ({ action: 'delete', type: 'chat', id })));
    },
  };
}

export type Chat = Awaited<ReturnType<typeof openChat>>;
