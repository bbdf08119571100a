import { DENYING_WITH_AND, type Role } from '../terms/grammar';
import { FOODS, isFood, termOf } from '../terms/terms';
import { isPart, namesTerm, termsOf } from './reading';
import { hasRole, isAmount, isLink, isUnderstood, type Token } from './tokens';

/** What a word such as "no" or "free" says of the words round it. */
export interface Denial {
  denied: Token[];
  /** The denial may or may not reach these. */
  unclear: Token[];
}

/** One of the things in "no wheat, soy or corn". */
interface Member {
  link: 'first' | 'comma' | 'and' | 'or';
  tokens: Token[];
}

/** In words. A denial reaches no further than this, however long the text. */
export const DENIAL_REACH = 40;
const LONGEST_NAME = 6;
const ENDS_A_DENIAL: Role[] = ['instead', 'with', 'contains', 'traces', 'without'];

export function followsClosely(token: Token | undefined): boolean {
  return token !== undefined && !token.standsApart && /^[-‐‑–'’]?$/.test(token.gap);
}

/** Whether a denial that has reached this word still waits for what it denies. */
function leadsToDenied(token: Token | undefined): boolean {
  return hasRole(token, 'without') || hasRole(token, 'added') || isLink(token);
}

export function namesFood(token: Token): boolean {
  return termsOf(token).some(isFood) && !isPart(token);
}

function isOfASentence(token: Token | undefined): boolean {
  return (
    token?.match === 'exact' &&
    hasRole(token, 'prose') &&
    !namesTerm(token) &&
    !isLink(token) &&
    !hasRole(token, 'added')
  );
}

/** "0%", but not the end of "4,0%". */
export function isZeroShare(tokens: Token[], at: number): boolean {
  if (tokens[at]?.word !== '0' || tokens[at + 1]?.gap !== '%') return false;
  return tokens[at].gap !== '' || !/\d$/.test(tokens[at - 1]?.word ?? '');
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
function membersAfter(tokens: Token[], at: number): Member[] {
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

/** As the last words of "chicken by-product meal" and "corn syrup" do. */
function endsName(token: Token): boolean {
  const isOwnName = (id: string) =>
    (isFood(id) || termOf(id).mayHide) && termOf(id).kind !== 'class';
  return isPart(token) || !termsOf(token).some(isOwnName);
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
    const isAnotherName = before.some(namesTerm) && !isItsSource && !endsName(token);
    return isAnotherName || !before.every(describes);
  });
}

/** The members up to where a sentence or a recipe takes over. A food with an amount is listed. */
function deniable(members: Member[]): Member[] {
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
function describesIngredient(tokens: Token[], at: number): boolean {
  let start = at;
  while (start > Math.max(0, at - LONGEST_NAME) && followsClosely(tokens[start])) start -= 1;
  const name = tokens.slice(start, at);
  return name.some(namesTerm) && !name.some((token) => hasRole(token, 'prose'));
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
  const beforeComma = links.includes('comma') ? links.indexOf('comma') : links.length;
  const bound = opensWithFood || first.every(isUnderstood) ? beforeComma : 1;
  const count = Math.max(bound, links.lastIndexOf('or') + 1);
  const rest = tokensOf(strung.slice(count));
  // In "rice (no wheat, chicken)", the chicken may be absent or listed.
  const isUnclear = /[([{]$/.test(tokens[at]?.gap ?? '') && !rest.some(isAmount);
  return { denied: tokensOf(members.slice(0, count)), unclear: isUnclear ? rest : [] };
}

/** "0% beef" and "0% beef, egg or soy", though the zero may be a cropped "40%". */
function givenNoShare(tokens: Token[], at: number): Token[] {
  const members = deniable(membersAfter(tokens, at));
  const isOneList = members.at(-1)?.link === 'or' && !tokensOf(members).some(isPart);
  return tokensOf(isOneList ? members : members.slice(0, 1));
}

/** "Wheat-free", and "wheat and soy free", but not the chicken in "chicken and gluten-free oats". */
function deniedBefore(tokens: Token[], at: number): Token[] {
  const [first, link, last, free, next] = [-3, -2, -1, 0, 1].map((offset) => tokens[at + offset]);
  if (!last || !followsClosely(free) || free?.match !== 'exact') return [];
  const mayStartAnotherName =
    free.gap === '' &&
    free.start !== last.start &&
    (next?.match === 'unknown' || next?.gap === '-');
  if (followsClosely(next) && !hasRole(next, 'prose')) return mayStartAnotherName ? [] : [last];
  if (!first || !hasRole(link, 'and')) return [last];

  // "Wheat, soy and egg free" denies all three only as a sentence of its own.
  let start = at - 3;
  while (
    start > at - DENIAL_REACH &&
    /^-?,$/.test(tokens[start]?.gap ?? '') &&
    namesTerm(tokens[start - 1])
  )
    start -= 1;
  const opensSentence =
    start === 0 ||
    tokens[start - 1]?.start === tokens[start]?.start ||
    isOfASentence(tokens[start - 1]) ||
    /[.!]$/.test(tokens[start]?.gap ?? '');
  return [
    ...tokens.slice(opensSentence && !tokens[at]?.isInBrackets ? start : at - 3, at - 2),
    last,
  ];
}

/** What the word at this place says is absent, if it is a word that denies. */
export function denialAt(tokens: Token[], at: number): Denial | null {
  if (hasRole(tokens[at], 'without')) return denialAfter(tokens, at);
  if (hasRole(tokens[at], 'free')) return { denied: deniedBefore(tokens, at), unclear: [] };
  return isZeroShare(tokens, at) ? { denied: [], unclear: givenNoShare(tokens, at) } : null;
}
