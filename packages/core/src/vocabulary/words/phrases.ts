import { isFood, isWithin, termOf } from '../terms/terms';
import { inflect, lexicon, stemOf, type Phrase } from './lexicon';
import { exact, namesTerm, termsOf, type Reading } from './reading';
import type { Token } from './tokens';

/** A name runs on across a hyphen, an apostrophe, a footnote's mark or a number sign. */
const JOINING_GAP = /^[*†°^“”"]{0,3}[-‐‑–'’`#]?$/;
const LONGEST_ABBREVIATION = 2;

function runsOn(previous: Token | undefined, { gap }: Token): boolean {
  return gap === '.' ? (previous?.word.length ?? 0) <= LONGEST_ABBREVIATION : JOINING_GAP.test(gap);
}

function isAnd({ senses }: Reading): boolean {
  return senses.some(({ role }) => role === 'and');
}

/** Stems are crude, so a food must be the very word: "chicken peas" are no chick peas. */
function spellsWord(token: Token, { words, stems, sense }: Phrase, offset: number): boolean {
  const word = words[offset] ?? '';
  const { language } = sense;
  if (token.word === word) return true;
  // OCR loses one of a pair of letters, and the rest of the name vouches for it: "pomme de tere".
  if (token.match === 'unknown' && token.word === word.replace(/([a-z])\1/, '$1')) return true;
  // The "e" that ends "vitamin E" is no Italian "and".
  const isSameLink = () => offset < words.length - 1 && isAnd(token) && isAnd(exact(word));
  if (token.word[0] !== word[0]) return isSameLink();
  // An English plural ends a name: "minerals oils" holds no mineral oil. A vague term loses nothing.
  const isVague = sense.term !== undefined && termOf(sense.term).mayHide !== undefined;
  const mayBePlural = language !== 'en' || isVague || !namesTerm(exact(words[offset + 1] ?? ''));
  if (token.word === `${word}s`) return mayBePlural || !namesTerm(token);
  if (stemOf(token.word) !== stems[offset]) return isSameLink();
  return (
    !termsOf(token).some(isFood) ||
    inflect(word, { language }).includes(token.word) ||
    inflect(token.word, { language }).includes(word) ||
    (language !== 'en' && termsOf(token).join() === termsOf(exact(word)).join())
  );
}

/** "Rice milk" holds no milk, but "rice - milk" is a list of two. */
function hidesAnItem(parts: Token[], { sense: { term } }: Phrase): boolean {
  const isLost = (id: string) => isFood(id) && !(term && (isWithin(term, id) || id === 'animal'));
  return (
    parts.slice(1).some(({ standsApart }) => standsApart) && parts.flatMap(termsOf).some(isLost)
  );
}

function spellsPhrase(tokens: Token[], from: number, phrase: Phrase): boolean {
  const isSpelt = phrase.words.every((_, offset) => {
    const token = tokens[from + offset];
    if (!token || (offset > 0 && !runsOn(tokens[from + offset - 1], token))) return false;
    return spellsWord(token, phrase, offset);
  });
  return isSpelt && !hidesAnItem(tokens.slice(from, from + phrase.words.length), phrase);
}

/** Makes one token of each name of several words. The longest name wins. */
export function joinPhrases(tokens: Token[]): Token[] {
  let next = 0;
  return tokens.flatMap((token, index): Token | Token[] => {
    if (index < next) return [];
    const candidates = lexicon().phrases.get(stemOf(token.word)) ?? [];
    const phrases = candidates.filter((phrase) => spellsPhrase(tokens, index, phrase));
    const length = phrases[0]?.stems.length;
    if (length === undefined) return token;

    next = index + length;
    const parts = tokens.slice(index, next);
    return [
      {
        ...token,
        word: parts.map(({ word }) => word).join(' '),
        end: parts.at(-1)?.end ?? token.end,
        senses: phrases.filter(({ stems }) => stems.length === length).map(({ sense }) => sense),
        match: parts.every(({ match }) => match === 'exact') ? 'exact' : 'repaired',
      },
    ];
  });
}
