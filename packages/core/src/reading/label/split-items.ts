import { wordsIn } from '../../vocabulary/words/language';
import { namesTerm } from '../../vocabulary/words/reading';
import { hasRole, tokenize, type Token } from '../../vocabulary/words/tokens';
import { maskBrackets, splitOutsideBrackets } from './brackets';

/** A comma between digits is a decimal mark. */
const COMMA = /(?<!\d),|,(?!\d)/g;
const SEMICOLON = /;/g;
const LINE = /\n+/g;
const ANY_MARK = new RegExp(`${COMMA.source}|[;•·●▪、]| \\| `, 'g');
const ANY_MARK_OR_LINE = new RegExp(`${ANY_MARK.source}|\\n`, 'g');
const DASH = /(?<=\S) [-/]\s/g;
const AFTER_A_SHARE = /(?<=%) (?=\p{L})/gu;
const BEFORE_A_SHARE = /(?<=[\p{L}_]) (?=\d[\d.,]{0,5} ?%)/gu;
/** "Lammherz, -leber" shares the first half of a compound. */
const SHARES_A_WORD = /^ -\p{L}/u;
const E_NUMBER = /^e\d{3}/;
const LEADING_CLUTTER = /^(?:[\s.:*"'•·+&-]|(?:and|und|et|en|y) |\d{1,2}[.)] (?=\p{L}))+/iu;

function count(masked: string, pattern: RegExp): number {
  return masked.match(pattern)?.length ?? 0;
}

function separatorOf(list: string): RegExp {
  const masked = maskBrackets(list);
  const commas = count(masked, COMMA);
  const semicolons = count(masked, SEMICOLON);
  const marks = count(masked, ANY_MARK);

  if (semicolons >= 3 && semicolons * 2 >= commas) return SEMICOLON;
  if (count(masked, DASH) > Math.max(marks + 1, count(masked, LINE) + 1)) return DASH;
  if (marks * 2 < count(masked, LINE) && !masked.includes(',\n')) return ANY_MARK_OR_LINE;
  if (marks > 0) return ANY_MARK;

  if (count(masked, /%/g) < 2) return ANY_MARK;
  return /^\d/.test(list) ? BEFORE_A_SHARE : AFTER_A_SHARE;
}

function isTreatment(word: Token | undefined): boolean {
  return hasRole(word, 'treated') || hasRole(word, 'hydrolysed');
}

/** "Dried", "of which 4% duck" and "12%" describe the ingredient before the comma. */
function describesPrevious(item: string): boolean {
  const tokens = tokenize(maskBrackets(item));
  const opening = tokens.find((token) => !hasRole(token, 'of'));
  if (hasRole(opening, 'including')) return true;
  if (tokens.some((token) => namesTerm(token) || E_NUMBER.test(token.word))) return false;

  // "Dried salon" ends in a misread food, which must stay in sight as an ingredient.
  const last = tokens.filter(({ word }) => /\p{L}/u.test(word)).at(-1);
  const words = wordsIn(maskBrackets(item));
  const treatments = words.filter(isTreatment);
  const isKnown = words.every(({ match }) => match === 'exact');
  return (
    words.length === 0 || (isKnown && isTreatment(last) && treatments.length * 2 >= words.length)
  );
}

/** As at the start of "Boneless, skinless turkey". */
function isOnlyAnAdjective(item: string): boolean {
  const [word, more] = tokenize(item);
  return (
    !more &&
    word?.match === 'exact' &&
    word.senses.every(({ term, role }) => !term && role !== 'prose' && role !== 'foreign')
  );
}

function isFootnote(text: string): boolean {
  return (
    text.trimStart().startsWith('*') &&
    tokenize(text).every((token) => token.match === 'exact' && !namesTerm(token))
  );
}

export function trimItem(item: string): string {
  const text = item.replace(/\s+/g, ' ').replace(LEADING_CLUTTER, '');
  let end = text.length;
  while (end > 0 && ' .,;:-"…'.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

/** Splits a list into its top-level ingredients, by whatever this list uses to separate them. */
export function splitItems(list: string): string[] {
  const items: string[] = [];
  for (const { text } of splitOutsideBrackets(list, separatorOf(list))) {
    const item = trimItem(text);
    if (!/[\p{L}\d]/u.test(item) || isFootnote(text)) continue;
    const hyphen = SHARES_A_WORD.test(text) ? '-' : '';
    const joinsPrevious =
      hyphen !== '' ||
      describesPrevious(item) ||
      (items.length === 1 && items.every(isOnlyAnAdjective));
    if (items.length > 0 && joinsPrevious) items.push(`${items.pop()}, ${hyphen}${item}`);
    else items.push(item);
  }
  return items;
}
