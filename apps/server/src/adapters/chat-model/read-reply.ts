import type { z } from 'zod';

const THINKING_TAG = '(?:think|thinking|thought|reasoning)';
/** Some chat templates open the tag in the prompt, so that a reply holds only its end. */
const UP_TO_END_OF_THINKING = new RegExp(`^.*[<[]/${THINKING_TAG}[>\\]]`, 'is');
const START_OF_THINKING = new RegExp(`[<[]${THINKING_TAG}[>\\]]`, 'i');

/** Empty if the model never stopped thinking. */
export function withoutThinking(reply: string): string {
  const rest = reply.replace(UP_TO_END_OF_THINKING, '');
  return START_OF_THINKING.test(rest) ? '' : rest.trim();
}

/** The marker as models really write it: in brackets, as a heading or a sentence, or shouted. */
const MARKERS = [
  /\[\W{0,3}emergency\W{0,3}\]/i,
  /^\W*emergency *([.!:\n–—]|- |$)/i,
  /(?<![Nn][Oo][Tt] [Aa][Nn] |[Nn][Oo][Nn]?[ -])\bEMERGENCY\b/,
];

export function callsForEmergencyReply(answer: string): boolean {
  return MARKERS.some((marker) => marker.test(answer));
}

/** Some servers ignore the requested format, and put a code fence or a sentence round the object. */
export function objectIn<Value>(reply: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1)));
  } catch {
    return null;
  }
}
