import { HOUR_MS } from '@pfs/core/values/days';
import type { Context } from '../../http/context';
import { refund, spend, type RateLimit } from '../../http/rate-limit';
import { Refused } from '../../http/refusal';
import type { ModelFailure, ModelResult } from '../../ports/models';

const CAUSES: Record<ModelFailure, string> = {
  refused: 'The AI service declined to answer.',
  busy: 'The AI service is busy. Try again in a minute.',
  exhausted:
    'This server has used up its allowance with the AI service. Its operator must renew it.',
  rejected: 'The AI service doesn’t accept this server’s settings. Its operator must mend them.',
  malformed: 'The AI service sent an answer that couldn’t be read. Try again.',
  timeout: 'The AI service took too long. Try again.',
  unreachable: 'The AI service can’t be reached. Try again later.',
};

/** A provider may charge for a call that fails. */
const ATTEMPTS: RateLimit = {
  name: 'model-attempts',
  uses: 400,
  perMs: HOUR_MS,
  message: 'The AI service has failed many times.',
};

/** Gives the model's value or refuses. Only a call that succeeds counts towards `limit`. */
export async function callModel<Value>(
  context: Context,
  limit: RateLimit,
  userId: string,
  call: () => Promise<ModelResult<Value>>,
): Promise<Value> {
  await spend(context, ATTEMPTS, userId);
  await spend(context, limit, userId);
  const result = await call();
  if (result.ok) return result.value;

  await refund(context, limit, userId);
  const { failure, httpStatus } = result;
  const needsOperator = failure === 'exhausted' || failure === 'rejected';
  context.log[needsOperator ? 'error' : 'warn']({ failure, httpStatus }, 'model call failed');
  throw new Refused('unavailable', CAUSES[failure]);
}
