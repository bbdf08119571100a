import { DENYING_WITH_AND, type Role } from '../terms/grammar';
import { isFood, termOf } from '../terms/terms';
import { canBeMadeFrom } from './parts';
import { isPart, namesTerm, termsOf } from './reading';
import { followsClosely, hasRole, isAmount, isLink, isUnderstood, type Token } from './tokens';

/** One of the things in "no wheat, soy or corn". */
export interface Member {
  link: 'first' | 'comma' | 'and' | 'or';
  tokens: Token[];
}

/** In words. A denial reaches no further than this, however long the text. */
export const DENIAL_REACH = 40;
const LONGEST_NAME = 6;
const ENDS_A_DENIAL: Role[] = ['instead', 'with', 'contains', 'traces', 'without'];

/** Whether a denial that has reached this word still waits for what it denies. */
function leadsToDenied(token: Token | undefined): boolean {
  return hasRole(token, 'without') || hasRole(token, 'added') || isLink(token);
}

export function isOfASentence(token: Token | undefined): boolean {
  return (
    token?.match === 'exact' &&
    hasRole(token, 'prose') &&
    !namesTerm(token) &&
    !isLink(token) &&
    !hasRole(token, 'added')
  );
}

function linkOf(token: Token, isInDutch: boolean): Member['link'] | null {
  // Only the denial's language tells the Dutch for "or" from the English "of".
  if (isInDutch && token.word === 'of') return 'or';
  if (hasRole(token, 'or') || hasRole(token, 'suchAs')) return 'or';
  const languages = token.senses
    .filter(({ role }) => role === 'and')
    .map(({ language }) => language);
  if (languages.length === 0) return null;
  return languages.some((language) => DENYING_WITH_AND.includes(language)) ? 'or' : 'and';
}

/** Everything that is strung together after the denying word, up to the end of its clause. */
export function membersAfter(tokens: Token[], at: number): Member[] {
  const hasColon = tokens[at + 1]?.gap.startsWith(':') ?? false;
  let member: Member = { link: 'first', tokens: [] };
  const members = [member];
  // "Free from allergens (beef, wheat)" gives examples, but an ingredient's brackets give contents.
  const takesBrackets = hasRole(tokens[at], 'withoutAny') && !describesIngredient(tokens, at);
  const isInDutch = tokens[at]?.senses.some(({ language }) => language === 'nl') ?? false;
  let hasCommas = false;
  for (const [offset, token] of tokens.slice(at + 1, at + DENIAL_REACH).entries()) {
    if (ENDS_A_DENIAL.some((role) => hasRole(token, role))) break;
    const isAwaited = offset === 0 || leadsToDenied(tokens[at + offset]) || isLink(token);
    const runsOn =
      followsClosely(token) ||
      (isAwaited && (offset === 0 ? /^[:%]?[-•]?$/ : /^$/).test(token.gap));
    if (!runsOn) {
      const isMarked =
        /^[-*]?[,;/•·|]$/.test(token.gap) || (token.gap === '-' && !token.lineBreaks);
      const isNextLine = hasColon && !hasCommas && /^-?$/.test(token.gap);
      if (token.lineBreaks > 1 || !(isMarked || isNextLine || (takesBrackets && token.gap === '(')))
        break;
      hasCommas ||= token.gap.endsWith(',');
      member = { link: token.gap === '/' && !hasCommas ? 'or' : 'comma', tokens: [] };
      members.push(member);
    }
    const link = linkOf(token, isInDutch);
    if (link === null) member.tokens.push(token);
    else if (member.tokens.length === 0) member.link = link;
    else members.push((member = { link, tokens: [] }));
  }
  return members;
}

/** As the last words of "chicken by-product meal" and "corn syrup" do, unlike "salt broth". */
function endsName(token: Token, before: Token[]): boolean {
  const isItsSource = (id: string) =>
    termOf(id).mayHide !== undefined || termsOf(token).some((part) => canBeMadeFrom(part, id));
  if (isPart(token)) return before.some(isPart) || before.flatMap(termsOf).some(isItsSource);
  const isOwnName = (id: string) =>
    (isFood(id) || termOf(id).mayHide) && termOf(id).kind !== 'class';
  return !termsOf(token).some(isOwnName);
}

/** The food must come at once: "never frozen chicken" denies only the freezing. */
function endOfDenied({ tokens }: Member, isPastComma: boolean): number {
  return tokens.findIndex((token, index) => {
    if (isAmount(token) || isOfASentence(token)) return true;
    if (!namesTerm(token) || index === 0) return false;
    const before = tokens.slice(0, index);
    const describes = (word: Token) =>
      leadsToDenied(word) || namesTerm(word) || (isPastComma && isUnderstood(word));
    const isItsSource =
      isLink(before.at(-1)) &&
      before.some((word) => isPart(word) || termsOf(word).includes('by-products'));
    const isAnotherName = before.some(namesTerm) && !isItsSource && !endsName(token, before);
    return isAnotherName || !before.every(describes);
  });
}

/** The members up to where a sentence or a recipe takes over. A food with an amount is listed. */
export function deniable(members: Member[]): Member[] {
  let isPastComma = false;
  for (const [index, member] of members.entries()) {
    isPastComma ||= member.link === 'comma';
    const end = endOfDenied(member, isPastComma);
    if (end === -1) continue;
    const isListed = index > 0 && member.tokens.slice(0, end + 1).some(isAmount);
    const cut = isListed ? [] : [{ ...member, tokens: member.tokens.slice(0, end) }];
    return [...members.slice(0, index), ...cut];
  }
  return members;
}

/** "Oats without husks" speaks of the oats, and not of the whole food. */
export function describesIngredient(tokens: Token[], at: number): boolean {
  let start = at;
  while (start > Math.max(0, at - LONGEST_NAME) && followsClosely(tokens[start])) start -= 1;
  const name = tokens.slice(start, at);
  return name.some(namesTerm) && !name.some((token) => hasRole(token, 'prose'));
}
