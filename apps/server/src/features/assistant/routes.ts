import { ANSWER_DEADLINE_MS, askAssistant } from '@pfs/core/api/assistant';
import { isEmergency } from '@pfs/core/assistant/emergency/guard';
import { HOUR_MS } from '@pfs/core/values/days';
import type { Api } from '../../http/api';
import type { Context } from '../../http/context';
import { spend, type RateLimit } from '../../http/rate-limit';
import { Refused } from '../../http/refusal';
import { valueOrRefusal } from './model-result';

const QUESTIONS: RateLimit = {
  name: 'assistant-questions',
  uses: 60,
  perMs: HOUR_MS,
  message: 'You have asked a lot of questions.',
};

export function mountAssistantRoutes(api: Api, context: Context): void {
  api.mount(askAssistant, async ({ input, caller }) => {
    if (isEmergency(input.question, [input.pet])) return { kind: 'emergency' as const };

    const { assistant } = context.models;
    if (!caller.entitled) throw new Refused('pro-needed', 'The assistant needs Pro.');
    if (!assistant) throw new Refused('unavailable', 'The assistant is unavailable.');
    await spend(context, QUESTIONS, caller.userId);

    const result = await assistant.answer(input, AbortSignal.timeout(ANSWER_DEADLINE_MS));
    return valueOrRefusal(context, result);
  });
}
