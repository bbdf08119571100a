import { DEFAULT_MAX_BODY_BYTES, type Route } from '@pfs/core/api/route';
import express, { type Request, type RequestHandler, type Response } from 'express';
import type { z } from 'zod';
import { Refused } from './refusal';

const MAX_MESSAGE_LENGTH = 300;

function bodyRefusal(error: unknown, maxBytes: number): Refused {
  const type = error instanceof Error && 'type' in error ? error.type : null;
  if (type === 'entity.too.large') {
    const limit = `${Math.floor(maxBytes / 1024)} kB`;
    return new Refused('too-large', `The request is too large. The limit is ${limit}.`);
  }
  const cause = type === 'entity.parse.failed' ? 'is not a JSON object' : 'could not be read';
  return new Refused('invalid', `The request’s body ${cause}.`);
}

function bodyReader(parser: RequestHandler, maxBytes: number) {
  return (request: Request, response: Response) =>
    new Promise<unknown>((resolve, reject) => {
      parser(request, response, (error: unknown) =>
        error ? reject(bodyRefusal(error, maxBytes)) : resolve(request.body),
      );
    });
}

export async function readBytes(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<Buffer> {
  const parser = express.raw({ limit: maxBytes, type: () => true });
  const body = await bodyReader(parser, maxBytes)(request, response);
  return Buffer.isBuffer(body) ? body : Buffer.alloc(0);
}

/** Our own messages are sentences for the user. Zod's have no full stop, and need the field named. */
function describeIssue({ path, message }: z.core.$ZodIssue): string {
  if (message.endsWith('.')) return message;
  const field = path.length > 0 ? `The request’s "${path.join('.')}"` : 'The request';
  return `${field} is not valid. ${message}.`.slice(0, MAX_MESSAGE_LENGTH);
}

export function validate<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new Refused('invalid', result.error.issues.slice(0, 1).map(describeIssue).join());
}

export function inputReader<R extends Route>(route: R) {
  const maxBytes = route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;
  const readBody = bodyReader(express.json({ limit: maxBytes, type: () => true }), maxBytes);

  return async (request: Request, response: Response): Promise<z.output<R['input']>> => {
    const fields = route.method === 'GET' ? request.query : await readBody(request, response);
    if (Array.isArray(fields))
      throw new Refused('invalid', 'The request’s body is not a JSON object.');
    return validate<R['input']>(route.input, { ...(fields ?? {}), ...request.params });
  };
}
