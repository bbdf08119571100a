import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

type Shape = Record<string, z.ZodType>;

/** Throws with a line that names each setting that is missing or wrong. No value is ever quoted. */
export function readSettings<Settings extends Shape>(environment: Environment, shape: Settings) {
  const given = Object.fromEntries(
    Object.keys(shape).map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const result = z.object(shape).safeParse(given);
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return given[name] ? `${name} ${message}.` : `${name} is not set. It ${message}.`;
  });
  throw new Error(faults.join('\n'));
}

/** The settings of an optional service: null when none is set, and all are needed when any is. */
export function readService<Settings extends Shape>(environment: Environment, shape: Settings) {
  const wanted = Object.keys(shape).some((name) => environment[name]?.trim());
  return wanted ? readSettings(environment, shape) : null;
}

export const text = z.string('is needed with the other settings of its service');

export const webAddress = z.url({
  protocol: /^https?$/,
  error: 'must be an address that starts with https://',
});

export function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

const NOT_A_KEY = 'must be a private key in PEM form';

/** Hosts and Google's key files often hold a key on one line, with `\n` for each break. */
export const privateKey = z.string(NOT_A_KEY).transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue(NOT_A_KEY);
    return z.NEVER;
  }
});
