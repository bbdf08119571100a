import OpenAI, { APIError } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletionCreateParamsNonStreaming } from 'openai/resources/chat/completions';
import type { ReasoningEffort } from 'openai/resources/shared';
import { z } from 'zod';
import type { ModelFailure, ModelResult } from '../../ports/models';
import { objectIn, withoutThinking } from './read-reply';

type Prompt = Pick<ChatCompletionCreateParamsNonStreaming, 'messages' | 'response_format'>;

export interface ChatEndpoint {
  text: (messages: Prompt['messages'], deadline: AbortSignal) => Promise<ModelResult<string>>;
  json: <Value>(
    messages: Prompt['messages'],
    schema: z.ZodType<Value>,
    deadline: AbortSignal,
  ) => Promise<ModelResult<Value>>;
}

export interface EndpointSettings {
  url: string;
  /** A local server usually needs none. */
  apiKey: string | null;
  model: string;
  /** Left out unless it is set, since models that don't reason refuse it. */
  reasoningEffort?: ReasoningEffort;
}

// Room for a reasoning model, whose thinking counts as output.
const MAX_OUTPUT_TOKENS = 4096;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

const failed = (failure: ModelFailure) => ({ ok: false, failure }) as const;

function readCompletion(body: unknown): ModelResult<string> {
  const choice = completionSchema.safeParse(body).data?.choices[0];
  if (choice?.message.refusal || choice?.finish_reason === 'content_filter')
    return failed('refused');

  const text = withoutThinking(choice?.message.content ?? '');
  // An answer that was cut off may have lost its warning.
  if (!text || choice?.finish_reason === 'length') return failed('malformed');
  return { ok: true, value: text };
}

function failureOf({ status = 0, type, code }: APIError): ModelFailure {
  // OpenAI sends an exhausted quota with the status of a passing limit.
  if (status === 402 || [type, code].includes('insufficient_quota')) return 'exhausted';
  if (status === 429) return 'busy';
  if (code === 'content_filter') return 'refused';
  return [400, 401, 403, 404].includes(status) ? 'rejected' : 'unreachable';
}

function readError(error: unknown): ModelResult<never> {
  if (error instanceof SyntaxError) return failed('malformed');
  if (!(error instanceof APIError)) return failed('unreachable');
  const refusal = error as APIError;
  return { ...failed(failureOf(refusal)), httpStatus: refusal.status };
}

export function chatEndpoint({
  url,
  apiKey,
  model,
  reasoningEffort,
}: EndpointSettings): ChatEndpoint {
  const client = new OpenAI({
    baseURL: url,
    apiKey: apiKey ?? 'none',
    // The client's wait before a retry ignores the deadline.
    maxRetries: 0,
  });

  async function complete(prompt: Prompt, signal: AbortSignal): Promise<ModelResult<string>> {
    try {
      const request = {
        ...prompt,
        model,
        reasoning_effort: reasoningEffort,
        max_completion_tokens: MAX_OUTPUT_TOKENS,
      };
      return readCompletion(await client.chat.completions.create(request, { signal }));
    } catch (error) {
      return signal.aborted ? failed('timeout') : readError(error);
    }
  }

  return {
    text: (messages, deadline) => complete({ messages }, deadline),

    async json(messages, schema, deadline) {
      const format = zodResponseFormat(schema, 'reply');
      const result = await complete({ messages, response_format: format }, deadline);
      if (!result.ok) return result;
      const value = objectIn(result.value, schema);
      return value === null ? failed('malformed') : { ok: true, value };
    },
  };
}
