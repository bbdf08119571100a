import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { samplePet } from '../../../../../packages/core/test/sample-records';
import { openTestData } from '../../../test/test-data';
import { openChat } from './chat';
import { draftOf, questionsOf } from './chat-state';

const clock = { now: () => 1_800_000_000_000, timeZone: () => 'UTC' };

/** Answers with the species that it was sent, and fails where the question says so. */
const api = {
  call: async (_route, { question, pet }) =>
    question.startsWith('fail')
      ? { ok: false, code: 'unreachable', message: 'Offline.' }
      : { ok: true, value: { kind: 'answer', text: `${pet.species}: ${question}` } },
};

async function addPet(records, species) {
  const id = randomUUID();
  await records.write([{ action: 'create', type: 'pet', id, fields: samplePet({ species }) }]);
  return { id, species };
}

async function setUp() {
  const { records, local } = await openTestData();
  return { records, open: () => openChat({ records, local, api, clock, newId: randomUUID }) };
}

const steps = fc.array(
  fc.constantFrom('switch', 'type', 'type failing', 'send', 'send', 'retry', 'edit', 'restart'),
  { minLength: 15, maxLength: 40 },
);

test('whatever is typed stays whole, once, in its own pet’s thread', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const { records, open } = await setUp();
      const pets = [await addPet(records, 'dog'), await addPet(records, 'cat')];
      const typed = new Map(pets.map(({ id }) => [id, []]));
      let chat = await open();
      const answering = [];
      chat.choosePet(pets[0].id);

      for (const [count, step] of [...sequence, 'restart'].entries()) {
        const state = chat.store.getState();
        const petId = state.chosenPetId;
        const [oldest] = questionsOf(state, petId);
        expect(petId).toBe(pets[0].id);

        if (step === 'switch') chat.choosePet(pets.reverse()[0].id);
        if (step.startsWith('type') && draftOf(state, petId).text === '') {
          const text = `${step === 'type' ? 'portion' : 'fail'} ${count}`;
          typed.get(petId).push(text);
          chat.editDraft(petId, { text });
        }
        const asked = step === 'send' ? chat.submitDraft(petId, []) : step === 'retry' && oldest;
        if (asked) answering.push(chat.ask(asked.id, async () => petId));
        if (step === 'edit' && oldest && !state.stages[oldest.id]) chat.takeBack(oldest, petId);
        if (step === 'restart') {
          await Promise.all(answering);
          await vi.waitUntil(() => !chat.saving.getState().busy, { interval: 1, timeout: 20_000 });
          chat = await open();
        }
      }

      for (const { id: petId, species } of pets) {
        const state = chat.store.getState();
        const messages = await records.list('chat', { petId, oldestFirst: true });
        const answered = messages.filter(({ role }) => role === 'user');
        const kept = [draftOf(state, petId), ...questionsOf(state, petId), ...answered];
        expect(kept.flatMap(({ text }) => text || []).sort()).toEqual(typed.get(petId).sort());
        expect(messages.map(({ text }) => text)).toEqual(
          answered.flatMap(({ text }) => [text, `${species}: ${text}`]),
        );
      }
    }),
    { numRuns: 40 },
  );
});

test('what was typed before there was a pet goes to the first one', async () => {
  const { records, open } = await setUp();
  const chat = await open();
  chat.editDraft(null, { text: 'How much?' });
  const { id } = chat.submitDraft(null, []);
  chat.editDraft(null, { text: 'And how often' });

  const pet = await addPet(records, 'cat');
  expect(questionsOf(chat.store.getState(), pet.id)).toMatchObject([{ id }]);
  expect(draftOf(chat.store.getState(), pet.id).text).toBe('And how often');
});

test('an alarm shows in every thread, and a lost connection is forgotten once it is back', async () => {
  const { records, open } = await setUp();
  const [dog, cat] = [await addPet(records, 'dog'), await addPet(records, 'cat')];
  const chat = await open();
  chat.editDraft(cat.id, { text: 'fail' });
  await chat.ask(chat.submitDraft(cat.id, [dog, cat]).id, async () => cat.id);
  chat.editDraft(cat.id, { text: 'she ate a lily' });
  chat.submitDraft(cat.id, [dog, cat]);
  expect(questionsOf(chat.store.getState(), dog.id)).toMatchObject([{ alarm: true }]);

  const failure = () => questionsOf(chat.store.getState(), cat.id)[0].failure;
  expect(failure().code).toBe('unreachable');
  chat.reconnected();
  expect(failure()).toBeNull();
});
