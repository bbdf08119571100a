import { mentionsIn, type Mention } from '../../vocabulary/mentions';
import { DENYING_WITH_AND, type Role } from '../../vocabulary/terms/grammar';
import { isFood, termOf } from '../../vocabulary/terms/terms';
import { isZeroShare } from '../../vocabulary/words/denials';
import { hedgeOn } from '../../vocabulary/words/hedges';
import type { Sense } from '../../vocabulary/words/lexicon';
import { isPart, termsOf } from '../../vocabulary/words/reading';
import { hasRole, isLink, says, tokenize, type Token } from '../../vocabulary/words/tokens';
import { maskBrackets } from './brackets';

interface Denial {
  /** From "no" to the first comma. */
  opening: Token[];
  rest: Token[];
  isAnnounced: boolean;
}

const ENDS_A_DENIAL: Role[] = ['instead', 'with', 'contains', 'traces'];

function namesFood(token: Token): boolean {
  return termsOf(token).some(isFood) && !isPart(token);
}

/** Whether a denial that has reached this word still waits for what it denies. */
export function leadsToDenied(token: Token | undefined): boolean {
  return hasRole(token, 'without') || hasRole(token, 'added') || isLink(token);
}

function startsItem(previous: Token | undefined, { gap, start }: Token): boolean {
  const isDash = gap === '-' && start - (previous?.end ?? 0) > gap.length;
  return isDash || /[,;•·|]/.test(gap);
}

function endsDenial(previous: Token | undefined, token: Token, isPastComma: boolean): boolean {
  if (token.gap === '.' || ENDS_A_DENIAL.some((role) => hasRole(token, role))) return true;
  if (leadsToDenied(previous)) return false;
  // "Never frozen chicken" denies only the freezing.
  return /[:)]/.test(token.gap) || (!isPastComma && token.gap === '' && namesFood(token));
}

/** In a sentence, unlike in an ingredient, a denial runs on for as long as its list does. */
function findDenials(tokens: Token[]): Denial[] {
  const denials: Denial[] = [];
  let open: Denial | null = null;
  for (const [index, token] of tokens.entries()) {
    const isPastComma = startsItem(tokens[index - 1], token) || (open?.rest.length ?? 0) > 0;
    if (hasRole(token, 'without') && hedgeOn(tokens, index).length === 0) {
      open = { opening: [token], rest: [], isAnnounced: announcesList(tokens, index) };
      denials.push(open);
    } else if (open && !endsDenial(tokens[index - 1], token, isPastComma)) {
      (isPastComma ? open.rest : open.opening).push(token);
    } else {
      open = null;
    }
  }
  return denials;
}

/** "Free from", "contains no", "made without" and "without:". */
function announcesList(tokens: Token[], at: number): boolean {
  return (
    hasRole(tokens[at], 'withoutAny') ||
    hasRole(tokens[at - 1], 'contains') ||
    (tokens[at + 1]?.gap.startsWith(':') ?? false)
  );
}

/** "No added sugar, chicken, barley" may be a boast and then a recipe. "No corn, soy" may not. */
function coversItsList({ opening, rest, isAnnounced }: Denial): boolean {
  const isOneFood = (token: Token) =>
    namesFood(token) && termsOf(token).every((id) => !termOf(id).mayHide);
  const closesList = ({ role, language }: Sense) =>
    role === 'or' || (role === 'and' && DENYING_WITH_AND.includes(language));
  const namesOnlyFoods =
    opening.some(isOneFood) && !rest.some((token) => isPart(token) || /^\d/.test(token.word));
  return isAnnounced || namesOnlyFoods || rest.some(({ senses }) => senses.some(closesList));
}

/** What a sentence names, apart from what it plainly denies. */
export function affirmedMentions(sentence: string): Mention[] {
  const denied = new Set(
    findDenials(tokenize(sentence))
      .flatMap((denial) => [...denial.opening, ...(coversItsList(denial) ? denial.rest : [])])
      .map(({ start }) => start),
  );
  return mentionsIn(sentence).filter(({ token }) => !denied.has(token.start));
}

/** What follows a denial that may or may not reach it. */
export function mentionsLeftOpen(sentence: string): Mention[] {
  const leftOpen = new Set(
    findDenials(tokenize(sentence))
      .flatMap((denial) => (coversItsList(denial) ? [] : denial.rest))
      .map(({ start }) => start),
  );
  return mentionsIn(sentence).filter(({ token }) => leftOpen.has(token.start));
}

/** After "no added sugar", words such as "chicken fat" and "rice 4%" show that a recipe goes on. */
function readsAsRecipe(items: string[]): boolean {
  if (items.some((item) => says(item, 'or'))) return false;
  return items.some(
    (item) => item.includes('%') || mentionsIn(item).some(({ status }) => status === 'sourced'),
  );
}

/** "No wheat, soy or corn" and "A lamb recipe without wheat, soy or corn". */
function opensWithDenial(items: string[]): boolean {
  const at = items.findIndex((item) => says(maskBrackets(item), 'without'));
  const [opening, ...following] = at === -1 ? [] : items.slice(at);
  if (opening === undefined || items.slice(0, at).flatMap(mentionsIn).length > 0) return false;

  const tokens = tokenize(opening);
  const start = tokens.find((token) => hasRole(token, 'without'))?.start ?? 0;
  const isAside = ({ token }: Mention) => token.start < start && says(opening, 'prose');
  if (!affirmedMentions(opening).every(isAside)) return false;
  return (
    tokens.some((token) => token.start > start && namesFood(token)) || !readsAsRecipe(following)
  );
}

/** "Wheat, soy and corn free". */
function endsWithFree(items: string[]): boolean {
  const last = maskBrackets(items.at(-1) ?? '');
  return says(last, 'and') && hasRole(tokenize(last).at(-1), 'free') && !readsAsRecipe(items);
}

/** "0% wheat, 0% soy" and "0% wheat, soy or corn". */
function givesZeroShares(items: string[]): boolean {
  const areZero = items.map((item) => isZeroShare(tokenize(item), 0));
  if (!areZero[0]) return false;
  const isOneDenial = says(items.at(-1) ?? '', 'or') && !items.flatMap(tokenize).some(isPart);
  return isOneDenial || areZero.every(Boolean);
}

/** Whether the items of a sentence are what the food lacks. */
export function isClaim(items: string[]): boolean {
  return opensWithDenial(items) || endsWithFree(items) || givesZeroShares(items);
}
