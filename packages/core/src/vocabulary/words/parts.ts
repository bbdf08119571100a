import { NAMING_ONLY_SOME, ROMANCE_LANGUAGES } from '../terms/grammar';
import { couldHide, isWithin, termOf } from '../terms/terms';
import { exact, isEnglishWord, isPart, termsOf } from './reading';
import { hasRole, isAmount, type Token } from './tokens';

const REACH = 5;
export const FLAVOURINGS = ['flavouring', 'natural flavouring'];
const SOURCE_GROUPS = ['animals', 'plants', 'egg', 'dairy', 'sugar'];
/** Nothing but a flavour is made from these, so in "fish oil lecithin" a comma is missing. */
const END_PRODUCTS = ['oil', 'fat'];

/** Liver must come from an animal and flour from a plant, but oil can come from any food. */
export function canBeMadeFrom(partId: string, sourceId: string): boolean {
  const [origin] = termOf(partId).parents ?? [];
  if (origin === undefined) return SOURCE_GROUPS.some((id) => isWithin(sourceId, id));
  return sourceId !== origin && isWithin(sourceId, origin) && termOf(sourceId).kind !== 'part';
}

export function sureTermsOf(token: Token | undefined): string[] {
  return token && token.match !== 'unsure' ? termsOf(token) : [];
}

/** "Beef flavour" tells what a flavouring is made from, but only how meat tastes. */
export function givesOnlyTasteOf(id: string, token: Token | undefined): boolean {
  const isFlavour = (other: string) => FLAVOURINGS.includes(other);
  return !isFlavour(id) && (hasRole(token, 'flavoured') || sureTermsOf(token).some(isFlavour));
}

export function namesOnlySome(token: Token): boolean {
  return NAMING_ONLY_SOME.some((role) => hasRole(token, role));
}

/** "Heart", and "vegetable oils" too. */
function endsWithPart(token: Token | undefined): boolean {
  return isPart(token) || isPart(exact(token?.word.split(' ').at(-1) ?? ''));
}

function isConjunction(token: Token): boolean {
  return hasRole(token, 'and') || hasRole(token, 'or');
}

/**
 * Walks outwards from a part, and gives how far its source is, or -1. "And" or a slash is crossed
 * only between parts: "beef heart and liver". "With" never is, since the liver in "beef with
 * liver" may be any animal's.
 */
function distanceToSource(partId: string, part: Token, outwards: Token[]): number {
  for (const [index, token] of outwards.entries()) {
    const followsPart = token.start > part.start;
    const later = followsPart ? token : (outwards[index - 1] ?? part);
    if ((/[/\\|]/.test(later.gap) || later.standsApart) && !isPart(token)) break;

    const ids = sureTermsOf(token).filter((id) => id !== 'by-products');
    if (ids.some((id) => canBeMadeFrom(partId, id))) return index;
    if (hasRole(token, 'with') || isAmount(token) || givesOnlyTasteOf(partId, token)) break;
    if (isConjunction(token) && !(followsPart ? isPart : endsWithPart)(outwards[index + 1])) break;
    const isOtherWord =
      token.match === 'unknown' && token.start !== part.start && !/^[a-z]{1,2}$/.test(token.word);
    if (isOtherWord || (ids.length > 0 && !isPart(token))) break;
  }
  return -1;
}

/** "Chicken liver meal". The "volaille" of "graisse de volaille hydrolysat" is already taken. */
function hasSourceBefore(partId: string, part: Token, outwards: Token[]): boolean {
  const distance = distanceToSource(partId, part, outwards);
  const source = outwards[distance];
  if (!source) return false;
  const between = outwards.slice(0, distance);
  if (source.start === part.start || part.gap !== '' || between.some(isConjunction)) return true;

  const isRomance = source.senses.every(({ language }) => ROMANCE_LANGUAGES.includes(language));
  const isTaken = isRomance && hasRole(outwards[distance + 1], 'of');
  const followsEndProduct = between.flatMap(termsOf).some((id) => END_PRODUCTS.includes(id));
  return !isTaken && (!followsEndProduct || FLAVOURINGS.includes(partId));
}

/** "Foie de porc", "graisse bovine" and a terse "Leber Rind", but not "fat rice". */
function hasSourceAfter(partId: string, part: Token, outwards: Token[]): boolean {
  const distance = distanceToSource(partId, part, outwards);
  const [source, next] = [outwards[distance], outwards[distance + 1]];
  if (!source || (source.start > part.start && givesOnlyTasteOf(partId, next))) return false;
  const words = [part, ...outwards.slice(0, distance + 1)];
  const leavesRoom =
    hasRole(next, 'others') || (hasRole(next, 'and') && hasRole(outwards[distance + 2], 'others'));
  if (leavesRoom || words.slice(1, -1).some(namesOnlySome)) return false;

  const opensAnotherName = (token: Token, at: number) =>
    isPart(token) &&
    token.gap === '' &&
    isPart(words[at - 1]) &&
    token.start !== words[at - 1]?.start;
  if (words.some((token) => hasRole(token, 'of')))
    return isEnglishWord(source) || !words.some(opensAnotherName);
  if (source.start === part.start || source.gap === '-') return true;

  const isOnlyEnglish = (token: Token) => token.senses.every(({ language }) => language === 'en');
  const isInEnglish = [part, source].every(isEnglishWord) && [part, source].some(isOnlyEnglish);
  const isUsual =
    couldHide(partId, 'plants') ||
    termsOf(source).some((id) => id === 'plants' || isWithin(id, 'animals'));
  return (isUsual || FLAVOURINGS.includes(partId)) && !isInEnglish && !isPart(next);
}

/** Whether a food beside the part at this place says what it is made from. */
export function hasSourceBeside(partId: string, tokens: Token[], at: number): boolean {
  const part = tokens[at];
  if (!part) return false;
  return (
    hasSourceBefore(partId, part, tokens.slice(Math.max(0, at - REACH), at).reverse()) ||
    hasSourceAfter(partId, part, tokens.slice(at + 1, at + 1 + REACH))
  );
}
