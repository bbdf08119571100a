import { DEFAULT_MAX_BODY_BYTES } from '@pfs/core/api/route';
import { Refused } from './refusal';

/** Over twice what the app's largest sync holds. Parsed, a value takes up to 30 times its text. */
export const MAX_JSON_VALUES = 200_000;
const MAX_DEPTH = 64;

const utf8 = new TextDecoder();

/** Checked before parsing, which is what takes the memory. */
function checkShape(json: string): void {
  let [values, depth, isInString] = [0, 0, false];
  for (let at = 0; at < json.length; at++) {
    const char = json[at];
    if (char === '"') isInString = !isInString;
    else if (char === '\\') at += 1;
    if (isInString) continue;

    const opens = char === '[' || char === '{';
    if (opens) depth += 1;
    else if (char === ']' || char === '}') depth -= 1;
    if (opens || char === ',') values += 1;
    if (values > MAX_JSON_VALUES || depth > MAX_DEPTH) {
      const limit = `${MAX_JSON_VALUES.toLocaleString('en')} values, nested ${MAX_DEPTH} deep`;
      throw new Refused('too-large', `The request is too large. The limit is ${limit}.`);
    }
  }
}

const notAnObject = () => new Refused('invalid', 'The request’s body is not a JSON object.');

/** No body is an object with no fields. */
export function parseJsonObject(body: Buffer): object {
  const json = utf8.decode(body).trimStart() || '{}';
  if (!json.startsWith('{')) throw notAnObject();
  if (body.length > DEFAULT_MAX_BODY_BYTES) checkShape(json);
  try {
    return JSON.parse(json) as object;
  } catch {
    throw notAnObject();
  }
}
