import { isFood, termOf } from './terms/terms';
import { splitClauses, type Clause } from './words/clauses';
import { findDenied } from './words/denials';
import { findUncertain } from './words/hedges';
import { wordsIn } from './words/language';
import { hasNamedSource } from './words/named-sources';
import { isPart, namesTerm, termsOf } from './words/reading';
import { remember } from './words/remember';
import { rivalsOf } from './words/rivals';
import { splitIntoRuns } from './words/runs';
import { hasRole, isLink, tokenize, type Token } from './words/tokens';

/** A term of the vocabulary as one ingredient uses it. */
export interface Mention {
  id: string;
  /**
   * - `named`: it is there.
   * - `vague`: it is there, and its source isn't given.
   * - `sourced`: it only describes another food, as "meal" does in "chicken meal".
   * - `possible`: a trace, an unclear denial, or a word too garbled to be sure of.
   */
  status: 'named' | 'vague' | 'sourced' | 'possible';
  hydrolysed: boolean;
  /** The whole ingredient, or of a long one the part around the term. */
  quote: string;
  token: Token;
}

const LONGEST_QUOTE = 70;

function quoteAround(text: string, { tokens }: Clause, token: Token): string {
  if (text.length <= LONGEST_QUOTE) return text.trim();
  const clause = text.slice(tokens[0]?.start, tokens.at(-1)?.end);
  return clause.length <= LONGEST_QUOTE ? clause : text.slice(token.start, token.end);
}

function statusOf(id: string, clause: Clause, at: number): Mention['status'] {
  const { mayHide, kind } = termOf(id);
  if (!mayHide && kind !== 'part') return 'named';
  return hasNamedSource(id, clause, at) ? 'sourced' : 'vague';
}

/** A repair is only the likeliest reading, so the others stay possible. */
function rivalMentions(text: string, clause: Clause, token: Token): Mention[] {
  const isWholeIngredient = clause.head === null && clause.tokens.length === 1;
  if (token.match === 'unknown' && !isWholeIngredient) return [];
  return rivalsOf(token, text.slice(token.start, token.end)).map((id) => ({
    id,
    status: 'possible',
    hydrolysed: false,
    quote: quoteAround(text, clause, token),
    token,
  }));
}

/** Everything that an ingredient names, apart from what it denies ("wheat-free"). */
export const mentionsIn = remember((text): Mention[] => {
  const tokens = tokenize(text);
  const denied = findDenied(tokens);
  const uncertain = findUncertain(tokens);
  const affirmed = tokens.map((token): Token => {
    if (uncertain.has(token)) return { ...token, match: 'unsure' };
    return denied.has(token) ? { ...token, senses: [] } : token;
  });

  return splitClauses(text, affirmed).flatMap((clause) => {
    const note = clause.details[0]?.tokens ?? [];
    const hydrolysed = [...clause.tokens, ...note.slice(0, 1)].some((token) =>
      hasRole(token, 'hydrolysed'),
    );

    const mentions = clause.tokens.flatMap((token, at) =>
      termsOf(token).flatMap((id): Mention[] => {
        const status = token.match === 'unsure' ? 'possible' : statusOf(id, clause, at);
        const mention = { id, status, hydrolysed, quote: quoteAround(text, clause, token), token };
        const { usually } = termOf(id);
        return usually && status === 'vague'
          ? [mention, { ...mention, id: usually, status: 'named' }]
          : [mention];
      }),
    );
    return [...mentions, ...clause.tokens.flatMap((token) => rivalMentions(text, clause, token))];
  });
});

export function isPresent({ status }: Mention): boolean {
  return status === 'named' || status === 'vague';
}

export function foodsIn(text: string): string[] {
  return mentionsIn(text)
    .filter((mention) => isPresent(mention) && isFood(mention.id))
    .map(({ id }) => id);
}

export function isRecognised(ingredient: string): boolean {
  return mentionsIn(ingredient).some(isPresent);
}

/** Words that name nothing known and deny nothing: a rare food, or "Salon" for "Salmon". */
export const isUnknownFood = remember((ingredient): boolean => {
  const isSure = (token: Token) =>
    token.match !== 'unsure' && (namesTerm(token) || hasRole(token, 'without'));
  return wordsIn(ingredient).length > 0 && !tokenize(ingredient).some(isSure);
});

/** As above, or an unknown food beside known ones: "capybara liver", "meats (lamb, capybara)". */
export const holdsUnknownFood = remember((ingredient): boolean => {
  const names = splitClauses(ingredient, tokenize(ingredient)).flatMap(({ tokens }) =>
    splitIntoRuns(tokens, (_, next) => !isLink(next) || hasRole(next, 'of')),
  );
  const isStrange = ({ match, word }: Token) => match === 'unknown' && /^\p{L}{4,}$/u.test(word);
  const explains = (token: Token) => namesTerm(token) && !isPart(token);
  return (
    isUnknownFood(ingredient) || names.some((name) => name.some(isStrange) && !name.some(explains))
  );
});

export function namesTaurine(text: string): boolean {
  return mentionsIn(text).some((mention) => mention.id === 'taurine' && isPresent(mention));
}
