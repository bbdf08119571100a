import { ANSWER_DEADLINE_MS, askAssistant, reportAnswer } from '@pfs/core/api/assistant';
import { isEmergency } from '@pfs/core/assistant/emergency/guard';
import { DAY_MS, HOUR_MS } from '@pfs/core/values/days';
import type { Api } from '../../http/api';
import type { Context } from '../../http/context';
import { spend, type RateLimit } from '../../http/rate-limit';
import { Refused } from '../../http/refusal';
import { callModel } from './call-model';
import { saveReport } from './reports';

const QUESTIONS: RateLimit = {
  name: 'assistant-questions',
  uses: 60,
  perMs: HOUR_MS,
  message: 'You have asked a lot of questions.',
};

const REPORTS: RateLimit = {
  name: 'answer-reports',
  uses: 30,
  perMs: DAY_MS,
  message: 'You have sent a lot of reports.',
};

export function mountAssistantRoutes(api: Api, context: Context): void {
  api.mount(askAssistant, async ({ input: { namedPets, ...enquiry }, caller }) => {
    if (!enquiry.notAnEmergency && isEmergency(enquiry.question, [enquiry.pet, ...namedPets]))
      return { kind: 'emergency' as const };

    const { assistant } = context.models;
    if (!caller.entitled) throw new Refused('pro-needed', 'The assistant needs Pro.');
    if (!assistant) throw new Refused('unavailable', 'The assistant is unavailable.');
    return callModel(context, QUESTIONS, caller.userId, () =>
      assistant.answer(enquiry, AbortSignal.timeout(ANSWER_DEADLINE_MS)),
    );
  });

  api.mount(reportAnswer, async ({ input, caller: { userId } }) => {
    await spend(context, REPORTS, userId);
    await saveReport(context, userId, input);
    return {};
  });
}
