import OpenAI, { APIError, RateLimitError } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletionCreateParamsNonStreaming } from 'openai/resources/chat/completions';
import { z } from 'zod';
import type { ModelFailure, ModelResult } from '../../ports/models';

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

  const text = choice?.message.content?.trim();
  // An answer that was cut off may have lost its warning.
  if (!text || choice?.finish_reason === 'length') return failed('malformed');
  return { ok: true, value: text };
}

function readError(error: unknown): ModelResult<never> {
  if (error instanceof RateLimitError) return failed('busy');
  if (error instanceof SyntaxError) return failed('malformed');
  const status: unknown = error instanceof APIError && error.status;
  return { ...failed('unreachable'), ...(typeof status === 'number' && { httpStatus: status }) };
}

/** Some servers ignore the requested format and wrap the object in a code fence. */
function readJson<Value>(text: string, schema: z.ZodType<Value>): ModelResult<Value> {
  try {
    return { ok: true, value: schema.parse(JSON.parse(text.replace(/^```(json)?|```$/g, ''))) };
  } catch {
    return failed('malformed');
  }
}

export function chatEndpoint({ url, apiKey, model }: EndpointSettings): ChatEndpoint {
  const client = new OpenAI({
    baseURL: url,
    apiKey: apiKey ?? 'none',
    // The client's wait before a retry ignores the deadline.
    maxRetries: 0,
  });

  async function complete(prompt: Prompt, signal: AbortSignal): Promise<ModelResult<string>> {
    try {
      const request = { ...prompt, model, max_completion_tokens: MAX_OUTPUT_TOKENS };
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
      return result.ok ? readJson(result.value, schema) : result;
    },
  };
}
