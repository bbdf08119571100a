import { DEFAULT_MAX_BODY_BYTES, type Route } from '@pfs/core/api/route';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import { parseJsonObject } from './parse-json';
import { Refused } from './refusal';

const MAX_MESSAGE_LENGTH = 300;

const unreadable = () => new Refused('invalid', 'The request’s body could not be read.');

function bodyRefusal(error: unknown, maxBytes: number): Refused {
  const type = error instanceof Error && 'type' in error ? error.type : null;
  if (type !== 'entity.too.large') return unreadable();
  const limit = `${Math.floor(maxBytes / 1024)} kB`;
  return new Refused('too-large', `The request is too large. The limit is ${limit}.`);
}

/** Infinity for a chunked or compressed body, whose size can't be known before it is read. */
export function bodyBytesOf({ headers }: Request): number {
  if (headers['transfer-encoding'] ?? headers['content-encoding']) return Infinity;
  return Number(headers['content-length'] ?? 0);
}

/** For a body that needs no limit and no decoding, on which express would spend a tenth of a sync. */
function collect(request: Request): Promise<Buffer> {
  const chunks: Buffer[] = [];
  return new Promise((resolve, reject) => {
    request
      .on('data', (chunk: Buffer) => chunks.push(chunk))
      .on('end', () => resolve((request.body = Buffer.concat(chunks.splice(0)))))
      .on('error', () => reject(unreadable()));
  });
}

/** Leaves them as `request.body` too, and gives those if they have been read before. */
export function readBytes(request: Request, response: Response, maxBytes: number): Promise<Buffer> {
  if (request.readable && bodyBytesOf(request) <= maxBytes) return collect(request);
  return new Promise((resolve, reject) => {
    express.raw({ limit: maxBytes, type: () => true })(request, response, (error: unknown) => {
      if (error) reject(bodyRefusal(error, maxBytes));
      else resolve(Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0));
    });
  });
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

export function readBody(
  route: Route,
  request: Request,
  response: Response,
): Promise<Buffer> | null {
  const maxBytes = route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;
  return route.method === 'GET' ? null : readBytes(request, response, maxBytes);
}

export function inputOf<R extends Route>(
  route: R,
  request: Request,
  body: Buffer | null,
): z.output<R['input']> {
  const fields = body ? parseJsonObject(body) : request.query;
  return validate<R['input']>(route.input, { ...fields, ...request.params });
}
