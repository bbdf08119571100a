import { randomUUID } from 'node:crypto';
import { askAssistant, reportAnswer } from '@pfs/core/api/assistant';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { sampleEnquiry } from '../../../test/sample-enquiry';
import { ok, startTestServer } from '../../../test/test-server';
import { runCommand } from '../../operator-commands';
import { NO_MODELS } from '../../ports/models';

const ANSWER = { kind: 'answer', text: 'A teaspoonful.' };
const EMERGENCY = sampleEnquiry('she chewed a lily');

const answer = vi.fn();
const server = await startTestServer({ models: { ...NO_MODELS, assistant: { answer } } });
afterAll(() => server.close());
beforeEach(() => void answer.mockReset().mockResolvedValue({ ok: true, value: ANSWER }));

test('answers a member whose household owner has Pro', async () => {
  const { api } = await server.signUpMember(await server.signUpOwner());
  expect(await ok(api.call(askAssistant, sampleEnquiry()))).toEqual(ANSWER);
  expect(answer).toHaveBeenCalledWith(sampleEnquiry(), expect.any(AbortSignal));
});

test('without Pro, gives the emergency reply but no answer', async () => {
  const { api } = await server.signUpOwner({ pro: false });
  expect(await ok(api.call(askAssistant, EMERGENCY))).toEqual({ kind: 'emergency' });
  expect(await api.call(askAssistant, sampleEnquiry())).toMatchObject({ code: 'pro-needed' });
  expect(answer).not.toHaveBeenCalled();
});

test('switched off, gives the emergency reply but no answer', async () => {
  const withoutAssistant = await startTestServer({ models: NO_MODELS });
  onTestFinished(() => withoutAssistant.close());
  const { api } = await withoutAssistant.signUpOwner();
  expect(await ok(api.call(askAssistant, EMERGENCY))).toEqual({ kind: 'emergency' });
  expect(await api.call(askAssistant, sampleEnquiry())).toMatchObject({ code: 'unavailable' });
});

test.each([' ', 'a'.repeat(501)])(
  'refuses an empty or overlong question (%#)',
  async (question) => {
    const { api } = await server.signUpOwner();
    expect(await api.call(askAssistant, sampleEnquiry(question))).toMatchObject({
      code: 'invalid',
    });
  },
);

test('names the cause of a failure, and logs nothing of the question', async () => {
  answer.mockResolvedValue({ ok: false, failure: 'timeout' });
  const { api } = await server.signUpOwner();
  expect(await api.call(askAssistant, sampleEnquiry())).toMatchObject({
    code: 'unavailable',
    message: 'The AI service took too long. Try again.',
  });
  expect(server.logLines.join()).toContain('model call failed');
  expect(server.logLines.join()).not.toMatch(/pumpkin|Duck|teaspoonful/);
});

test('limits each user’s questions, but never the emergency reply', async () => {
  const owner = await server.signUpOwner();
  const member = await server.signUpMember(owner);
  const results = await Promise.all(
    Array.from({ length: 62 }, () => owner.api.call(askAssistant, sampleEnquiry())),
  );

  expect(results.filter(({ code }) => code === 'rate-limited')).toHaveLength(2);
  expect(await ok(owner.api.call(askAssistant, EMERGENCY))).toEqual({ kind: 'emergency' });
  expect(await ok(member.api.call(askAssistant, sampleEnquiry()))).toEqual(ANSWER);
});

test('failed calls don’t count towards the limit', async () => {
  const { api } = await server.signUpOwner();
  answer.mockResolvedValue({ ok: false, failure: 'busy' });
  await Promise.all(Array.from({ length: 60 }, () => api.call(askAssistant, sampleEnquiry())));

  answer.mockResolvedValue({ ok: true, value: ANSWER });
  expect(await ok(api.call(askAssistant, sampleEnquiry()))).toEqual(ANSWER);
});

test('the owner can overrule the guard, and the model is told', async () => {
  const { api } = await server.signUpOwner();
  expect(await ok(api.call(askAssistant, { ...EMERGENCY, notAnEmergency: true }))).toEqual(ANSWER);
  expect(answer.mock.calls[0][0].notAnEmergency).toBe(true);
});

test('the operator lists a reported answer once, with nothing about who sent it', async () => {
  const { api } = await server.signUpOwner({ pro: false });
  const words = { question: 'Raisins?', answer: 'A few are fine.' };
  const report = { answerId: randomUUID(), ...words };
  await ok(api.call(reportAnswer, { ...report, reason: 'wrong' }));
  await ok(api.call(reportAnswer, { ...report, reason: 'unsafe' }));

  expect(JSON.parse(await runCommand(server.databaseUrl, ['answer-reports']))).toEqual({
    reportedAt: new Date(server.clock.now()).toISOString(),
    reason: 'unsafe',
    ...words,
  });
  expect(server.logLines.join()).not.toContain('Raisins');
});

test('a pet’s name raises no alarm, and only the guard is given it', async () => {
  const { api } = await server.signUpOwner();
  const enquiry = sampleEnquiry('I fed Lily at 7, when is the next meal?');
  const namedPets = [{ name: 'Lily', species: 'cat' }];
  expect(await ok(api.call(askAssistant, { ...enquiry, namedPets }))).toEqual(ANSWER);
  expect(answer).toHaveBeenCalledWith(enquiry, expect.any(AbortSignal));
});
