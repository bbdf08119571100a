import type { Context } from '../../http/context';
import { Refused } from '../../http/refusal';
import type { ModelFailure, ModelResult } from '../../ports/models';

const CAUSES: Record<ModelFailure, string> = {
  refused: 'The AI service declined to answer.',
  busy: 'The AI service is busy. Try again in a minute.',
  malformed: 'The AI service sent an answer that couldn’t be read. Try again.',
  timeout: 'The AI service took too long. Try again.',
  unreachable: 'The AI service can’t be reached. Try again later.',
};

export function valueOrRefusal<Value>({ log }: Context, result: ModelResult<Value>): Value {
  if (result.ok) return result.value;
  const { failure, httpStatus } = result;
  log.warn({ failure, httpStatus }, 'model call failed');
  throw new Refused('unavailable', CAUSES[failure]);
}
