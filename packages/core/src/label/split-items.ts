import { wordsIn } from '../food/words/language';
import { namesTerm } from '../food/words/reading';
import { hasRole, tokenize } from '../food/words/tokens';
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

/** "Dried", "of which 4% duck" and "12%" describe the ingredient before the comma. */
function describesPrevious(item: string): boolean {
  const outside = maskBrackets(item);
  if (
    hasRole(
      tokenize(outside).find((token) => !hasRole(token, 'of')),
      'including',
    )
  )
    return true;
  if (tokenize(outside).some(namesTerm)) return false;
  const words = wordsIn(outside);
  const treatments = words.filter(
    (word) => hasRole(word, 'treated') || hasRole(word, 'hydrolysed'),
  );
  return treatments.length * 2 >= words.length && words.every(({ match }) => match === 'exact');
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
    const joinsPrevious =
      describesPrevious(item) || (items.length === 1 && items.every(isOnlyAnAdjective));
    if (items.length > 0 && joinsPrevious) items.push(`${items.pop()}, ${item}`);
    else items.push(item);
  }
  return items;
}
