import { pino, type DestinationStream, type Logger } from 'pino';

/** An error's message is left out: databases and mail servers quote the user's data in theirs. */
function describeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    status: 'status' in error ? error.status : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: describeError(error.cause),
  };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
