import { FOODS, termOf } from '../terms/terms';
import {
  deniable,
  DENIAL_REACH,
  describesIngredient,
  isOfASentence,
  membersAfter,
  type Member,
} from './denial-reach';
import { isPart, namesFood, namesTerm, termsOf } from './reading';
import { followsClosely, hasRole, isAmount, isUnderstood, type Token } from './tokens';

/** What a word such as "no" or "free" says of the words round it. */
export interface Denial {
  denied: Token[];
  /** The denial may or may not reach these. */
  unclear: Token[];
}

/** "0%", but not the end of "4,0%". */
export function isZeroShare(tokens: Token[], at: number): boolean {
  if (tokens[at]?.word !== '0' || tokens[at + 1]?.gap !== '%') return false;
  return tokens[at].gap !== '' || !/\d$/.test(tokens[at - 1]?.word ?? '');
}

function tokensOf(members: Member[]): Token[] {
  return members.flatMap(({ tokens }) => tokens);
}

/** "No corn, soy" and "free from sugar, soy" deny a list. "No added sugar, soy" may open a recipe. */
function coversWholeList(tokens: Token[], at: number, members: Member[]): boolean {
  const isAnnounced =
    hasRole(tokens[at], 'withoutAny') ||
    hasRole(tokens[at - 1], 'contains') ||
    (tokens[at + 1]?.gap.startsWith(':') ?? false);
  const opensWithOneFood = tokensOf(members.slice(0, 1)).some(
    (token) => namesFood(token) && termsOf(token).every((id) => !termOf(id).mayHide),
  );
  const rest = tokensOf(members.slice(1));
  const isPlain = rest.every((token) => isUnderstood(token) && !isPart(token) && !isAmount(token));

  if (describesIngredient(tokens, at))
    return isAnnounced && opensWithOneFood && isPlain && members.at(-1)?.link === 'and';
  if (tokens[at]?.isInBrackets) return isAnnounced && isPlain;
  return isAnnounced || (opensWithOneFood && isPlain);
}

/** "No wheat", "without wheat and soy", "no corn, wheat or soy". */
function denialAfter(tokens: Token[], at: number): Denial {
  const strung = membersAfter(tokens, at);
  const members = deniable(strung);
  if (coversWholeList(tokens, at, strung)) return { denied: tokensOf(members), unclear: [] };

  const first = members[0]?.tokens ?? [];
  const opensWithFood = first.flatMap(termsOf).some((id) => id in FOODS || termOf(id).toxic);
  // In "turkey without bones or chicken", the chicken is the turkey's alternative.
  if (!opensWithFood && describesIngredient(tokens, at)) return { denied: first, unclear: [] };

  const links = members.map(({ link }) => link);
  // In "oats without gluten and chicken", the chicken may be the next ingredient.
  if (links[1] === 'and' && describesIngredient(tokens, at))
    return { denied: first, unclear: tokensOf(members.slice(1, 2)) };

  const beforeComma = links.includes('comma') ? links.indexOf('comma') : links.length;
  const bound = opensWithFood || first.every(isUnderstood) ? beforeComma : 1;
  const count = Math.max(bound, links.lastIndexOf('or') + 1);
  const rest = tokensOf(strung.slice(count));
  // In "rice (no wheat, chicken)", the chicken may be absent or listed.
  const isUnclear = /[([{]$/.test(tokens[at]?.gap ?? '') && !rest.some(isAmount);
  return { denied: tokensOf(members.slice(0, count)), unclear: isUnclear ? rest : [] };
}

/** "Non-pork liver" is still liver. */
function denialInAWord(tokens: Token[], at: number): Denial | null {
  const [next, rest] = [tokens[at + 1], tokens[at + 2]];
  const isAPrefix =
    next?.gap === '-' && followsClosely(next) && rest?.gap === '' && namesTerm(rest);
  return isAPrefix ? { denied: [next], unclear: [] } : null;
}

/** "0% beef" and "0% beef, egg or soy", though the zero may be a cropped "40%". */
function givenNoShare(tokens: Token[], at: number): Token[] {
  const members = deniable(membersAfter(tokens, at));
  const isOneList = members.at(-1)?.link === 'or' && !tokensOf(members).some(isPart);
  return tokensOf(isOneList ? members : members.slice(0, 1));
}

/** "Wheat, soy and egg free" denies its wheat only as a sentence of its own. */
function startOfDeniedList(tokens: Token[], beforeAnd: number): number {
  const followsAFood = (at: number) =>
    /^-?,$/.test(tokens[at]?.gap ?? '') && namesTerm(tokens[at - 1]);
  let start = beforeAnd;
  while (start > beforeAnd - DENIAL_REACH && followsAFood(start)) start -= 1;

  const [previous, first] = [tokens[start - 1], tokens[start]];
  if (!first || first.isInBrackets) return beforeAnd;
  const followsOtherPrint = previous?.start === first.start || isOfASentence(previous);
  return !previous || followsOtherPrint || /[.!]$/.test(first.gap) ? start : beforeAnd;
}

/** "Wheat-free", and "wheat and soy free", but not the chicken in "chicken and gluten-free oats". */
function deniedBefore(tokens: Token[], at: number): Token[] {
  const [first, link, last, free, next] = [-3, -2, -1, 0, 1].map((offset) => tokens[at + offset]);
  if (!last || !followsClosely(free) || free?.match !== 'exact') return [];
  const mayStartAnotherName =
    free.gap === '' &&
    free.start !== last.start &&
    (next?.match === 'unknown' || next?.gap === '-');
  if (followsClosely(next) && !next?.lineBreaks) return mayStartAnotherName ? [] : [last];
  if (!first || !hasRole(link, 'and')) return [last];
  return [...tokens.slice(startOfDeniedList(tokens, at - 3), at - 2), last];
}

/** What the word at this place says is absent, if it is a word that denies. */
export function denialAt(tokens: Token[], at: number): Denial | null {
  if (hasRole(tokens[at], 'without')) return denialInAWord(tokens, at) ?? denialAfter(tokens, at);
  if (hasRole(tokens[at], 'free')) return { denied: deniedBefore(tokens, at), unclear: [] };
  return isZeroShare(tokens, at) ? { denied: [], unclear: givenNoShare(tokens, at) } : null;
}
