import { pino, type DestinationStream, type Logger } from 'pino';

/** Where Node, the stores, OAuth providers (`error`) and mail servers name a cause. */
const CAUSE_FIELDS = ['code', 'status', 'error', 'claim', 'responseCode', 'command'];

function codesOf(error: Error): object {
  const fields = CAUSE_FIELDS.map((name): [string, unknown] => [name, Reflect.get(error, name)]);
  const isCode = (value: unknown) =>
    typeof value === 'number' || (typeof value === 'string' && /^[\w -]{1,60}$/.test(value));
  return Object.fromEntries(fields.filter(([, value]) => isCode(value)));
}

/** An error's message is left out: databases and mail servers quote the user's data in theirs. */
function describeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.constructor.name,
    ...codesOf(error),
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: describeError(error.cause),
  };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
