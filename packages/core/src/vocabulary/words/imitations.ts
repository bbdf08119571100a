import { IMITATED_DAIRY } from '../terms/meats';
import { allNames } from '../terms/term';
import { isWithin } from '../terms/terms';
import { fold } from './fold';
import { sureTermsOf } from './parts';
import { followsClosely, hasRole, type Token } from './tokens';

const IMITATED = new Set(allNames(IMITATED_DAIRY).map(fold));
const MADE_FROM = ['nuts', 'legumes', 'grains', 'seeds', 'coconut', 'sesame', 'sunflower'];

function canImitate(token: Token | undefined): boolean {
  return sureTermsOf(token).some((id) => MADE_FROM.some((plant) => isWithin(id, plant)));
}

/**
 * "Cashew milk" and "crème de riz" are likely of the plant alone. They could also be a dish with
 * milk, or two names without their comma, so dairy stays possible.
 */
export function mayBeImitation(tokens: Token[], at: number): boolean {
  const [before, token, link, after] = [-1, 0, 1, 2].map((step) => tokens[at + step]);
  if (!token || !IMITATED.has(token.word)) return false;
  const endsName = link === undefined || /^\d/.test(link.word);
  const followsPlural = before?.word.endsWith('s') === true && before.start < token.start;
  const followsPlant = canImitate(before) && followsClosely(token) && !followsPlural;
  return (followsPlant && endsName) || (hasRole(link, 'of') && canImitate(after));
}
