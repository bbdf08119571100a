import { mentionsIn, type Mention } from '../food/mentions';
import type { Role } from '../food/vocabulary/grammar';
import { isFood } from '../food/vocabulary/terms';
import { isPart, termsOf } from '../food/words/reading';
import { hasRole, isLink, says, tokenize, type Token } from '../food/words/tokens';
import { maskBrackets } from './brackets';

const ENDS_A_DENIAL: Role[] = ['instead', 'with', 'contains', 'traces'];

function namesFood(token: Token): boolean {
  return termsOf(token).some(isFood) && !isPart(token);
}

/** Whether a denial that has reached this word still waits for what it denies. */
export function leadsToDenied(token: Token | undefined): boolean {
  return hasRole(token, 'without') || hasRole(token, 'added') || isLink(token);
}

function endsDenial(previous: Token | undefined, token: Token, isPastComma: boolean): boolean {
  if (ENDS_A_DENIAL.some((role) => hasRole(token, role))) return true;
  if (leadsToDenied(previous)) return false;
  // "Never frozen chicken" denies only the freezing.
  return /[:)]/.test(token.gap) || (!isPastComma && token.gap === '' && namesFood(token));
}

/** In a sentence, unlike in an ingredient, "no" denies however long a list follows it. */
export function affirmedMentions(sentence: string): Mention[] {
  const denied = new Set<number>();
  let denial: { isPastComma: boolean } | null = null;
  const tokens = tokenize(sentence);
  for (const [index, token] of tokens.entries()) {
    if (denial && token.gap.includes(',')) denial.isPastComma = true;
    if (denial && endsDenial(tokens[index - 1], token, denial.isPastComma)) denial = null;
    if (hasRole(token, 'without')) denial = { isPastComma: false };
    if (denial) denied.add(token.start);
  }
  return mentionsIn(sentence).filter(({ token }) => !denied.has(token.start));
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

/** Whether the items of a sentence are what the food lacks. */
export function isClaim(items: string[]): boolean {
  return opensWithDenial(items) || endsWithFree(items);
}
