import type { Language } from '../terms/term';
import { namesTerm } from './reading';
import type { Token } from './tokens';

const REACH = 5;

/** A number belongs to no language, though "40" is a word of "Red 40". */
function languagesOf(token: Token | undefined): Language[] {
  if (token?.match !== 'exact' || /^\d+$/.test(token.word)) return [];
  return token.senses.map(({ language }) => language);
}

function isAttached(token: Token | undefined): boolean {
  return token !== undefined && /^-?$/.test(token.gap) && !token.standsApart;
}

/** A repair into another language than its neighbours' is doubted: "filet mignon" holds no onion. */
function doubtIfOutOfPlace(token: Token, spoken: Language[]): Token {
  const own = token.senses.map(({ language }) => language);
  const fits =
    spoken.length === 0 ||
    [...spoken, ...own].includes('any') ||
    own.some((language) => spoken.includes(language));
  return fits ? token : { ...token, match: 'unsure' };
}

/** Neighbours can't make a plain word of a food while another word nearby speaks its language. */
function chooseSenses(token: Token, spoken: Language[], nearby: Token[]): Token {
  const senses = token.senses.filter(({ language }) => spoken.includes(language));
  const chosen = { ...token, senses };
  const speaksAs = (word: Token, other: Token) =>
    languagesOf(word).some((language) => languagesOf(other).includes(language));
  const isDisputed =
    !namesTerm(chosen) && nearby.some((word) => speaksAs(word, token) && !speaksAs(word, chosen));
  return senses.length === 0 || spoken.includes('any') || isDisputed ? token : chosen;
}

/** Where a word means different things by language, those around it choose. Alone, it means all. */
export function settleLanguages(text: string, tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    const isClear = token.senses.every(({ term }) => term === token.senses[0]?.term);
    if (token.match === 'unsure' || (isClear && token.match !== 'repaired')) return token;

    // English has no accents, so "légumes" are vegetables.
    const abroad = { ...token, senses: token.senses.filter(({ language }) => language !== 'en') };
    const isAccented = /^\p{L}{0,2}é/iu.test(text.slice(token.start, token.end));
    if (token.match === 'exact' && isAccented && namesTerm(abroad)) return abroad;

    const after = tokens[index + 1];
    const spoken = [
      ...(isAttached(token) ? languagesOf(tokens[index - 1]) : []),
      ...(isAttached(after) ? languagesOf(after) : []),
    ];
    return token.match === 'repaired'
      ? doubtIfOutOfPlace(token, spoken)
      : chooseSenses(token, spoken, tokens.slice(Math.max(0, index - REACH), index + REACH + 1));
  });
}
