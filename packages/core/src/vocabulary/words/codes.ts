import { ADDITIVES } from '../terms/additives';
import { termOf } from '../terms/terms';
import { exact, namesTerm, termsOf } from './reading';
import type { Token } from './tokens';

const REACH = 24;
const unit = '\\s*(?:%|(?:[mkμµ]?g|mcg|gr|gram|ml|ppm)(?![a-z]))';
const REST_OF_AN_AMOUNT = new RegExp(`^(?:[.,]\\d{1,2}(?!\\d)|${unit})`, 'i');
const AFTER_A_DOSE = /(?:\d[.,]?\d|vit[^,]*\d)\s*$/i;
const BEFORE_A_DOSE = new RegExp(`^\\W*(?:kg|\\d{3}(?![\\d.,]*${unit}))`, 'i');
const CODE = /^\d{3,4}$/;

/** "UI" beside a vitamin's dose is French for international units. Otherwise it is a Dutch onion. */
export function isInternationalUnit(
  text: string,
  { word, start, end }: Pick<Token, 'word' | 'start' | 'end'>,
): boolean {
  if (word !== 'ui') return false;
  return (
    AFTER_A_DOSE.test(text.slice(Math.max(0, start - REACH), start)) ||
    BEFORE_A_DOSE.test(text.slice(end, end + REACH))
  );
}

function isClass(token: Token): boolean {
  return termsOf(token).some(
    (id) => id === 'additive classes' || (id in ADDITIVES && termOf(id).kind === 'class'),
  );
}

/** As in "preservatives, taurine 490", under a heading that gives the unit. */
function isDoseOf(previous: Token | undefined, { gap }: Token): boolean {
  return previous !== undefined && namesTerm(previous) && !isClass(previous) && gap !== ',';
}

/** After an additive's class, a number without a unit is an E number: "sweeteners (420, 967)". */
export function readBareCodes(text: string, tokens: Token[]): Token[] {
  let followsClass = false;
  return tokens.map((token, index) => {
    if (/[;)\]]/.test(token.gap)) followsClass = false;
    followsClass ||= isClass(token);
    if (!followsClass || !CODE.test(token.word) || isDoseOf(tokens[index - 1], token)) return token;
    if (REST_OF_AN_AMOUNT.test(text.slice(token.end, token.end + REACH))) return token;
    const additive = exact(`e${token.word}`);
    return namesTerm(additive) ? { ...token, ...additive } : token;
  });
}
