import type { Token } from './tokens';

/** The words between two punctuation marks. */
export interface Clause {
  tokens: Token[];
  /** The clause that its brackets belong to. */
  head: Clause | null;
  /** The clauses in the brackets that follow it. */
  details: Clause[];
  /** The percentage that it states. */
  sharePct: number | null;
}

/** A hyphen after a comma stands for a shared word: "Lammherz, -leber". */
const CLAUSE_BREAK = /,(?!-$)|[;:.!?•()[\]{}]/;
const SHARE = /(?<!\d)(\d{1,3}(?:[.,]\d{1,4})?)\s*%/;

export function isOpeningBracket(character: string): boolean {
  return character === '(' || character === '[' || character === '{';
}

export function isClosingBracket(character: string): boolean {
  return character === ')' || character === ']' || character === '}';
}

function shareIn(text: string): number | null {
  const figure = SHARE.exec(text)?.[1];
  return figure === undefined ? null : Number(figure.replace(',', '.'));
}

export function splitClauses(text: string, tokens: Token[]): Clause[] {
  const clauses: Clause[] = [];
  const heads: (Clause | null)[] = [];
  let current: Clause | null = null;

  for (const token of tokens) {
    for (const mark of token.gap) {
      if (isOpeningBracket(mark)) heads.push(current);
      if (isClosingBracket(mark)) current = heads.pop() ?? null;
    }
    if (current === null || CLAUSE_BREAK.test(token.gap)) {
      current = { tokens: [], head: heads.at(-1) ?? null, details: [], sharePct: null };
      current.head?.details.push(current);
      clauses.push(current);
    }
    current.tokens.push(token);
  }

  clauses.forEach((clause, index) => {
    clause.sharePct = shareIn(
      text.slice(clause.tokens[0]?.start, clauses[index + 1]?.tokens[0]?.start),
    );
  });
  return clauses;
}
