import { isWithin, termOf } from '../../vocabulary/terms/terms';
import { isPart, namesTerm, termsOf } from '../../vocabulary/words/reading';
import type { Word } from '../../vocabulary/words/stances';
import { hasRole, isLink } from '../../vocabulary/words/tokens';
import { withoutCaption } from './captions';
import { followsAmount, splitItems, startsAnotherFood } from './items';
import type { Passage } from './passages';
import { cutPiece, type Piece } from './pieces';

const NAME_REACH = 6;
/** In English these end a name, so that another term right after one opens the next. */
const LAST_WORDS =
  /(?:^| )(?:salt|vinegar|supplement|oil|meal|flour|gum|taurine|sul(?:f|ph)ate|chloride|carbonate)$/;

/** The "L" of "L-lysine" is no French article. */
function joinsNames(word: Word): boolean {
  return word.isInBrackets || (isLink(word) && !/^[dl]$/.test(word.word));
}

/** Neither the French "sulfate ferreux" nor "algal oil Schizochytrium" is two names. */
function isEnglishName({ senses, word }: Word): boolean {
  return senses.some(({ language }) => language === 'en') || word.startsWith('vitamin');
}

function followsWholeName(previous: Word | undefined, name: Word[]): boolean {
  const term = name.find(namesTerm);
  if (!term || name[0]?.gap !== '' || !LAST_WORDS.test(previous?.word ?? '')) return false;
  const isItsOwn = termsOf(term).some((id) => !termOf(id).kind && !isWithin(id, 'fibre'));
  return isItsOwn && isEnglishName(term) && !name.slice(0, name.indexOf(term) + 1).some(joinsNames);
}

/** EU labels are made of these, in every language, and none is the end of another name. */
function isCategory(id: string): boolean {
  return id === 'minerals' || (termOf(id).kind === 'category' && id !== 'grains');
}

/** "Huiles et graisses (colza) substances minérales". */
function opensCategory(previous: Word | undefined, [word, next]: Word[]): boolean {
  if (!previous || word?.match !== 'exact' || word.senses.some(({ role }) => role)) return false;
  const ids = termsOf(namesTerm(word) || next?.gap !== '' ? word : next);
  if (/^%?[)\]]$/.test(word.gap)) return ids.some(isCategory) || ids.includes('grains');
  const isOther = (id: string) => isCategory(id) && !ids.includes(id);
  return word.gap === '' && ids.some(isCategory) && termsOf(previous).some(isOther);
}

function lostItsComma(word: Word, at: number, words: Word[]): boolean {
  const name = words.slice(at, at + NAME_REACH);
  return (
    (isPart(words[at - 1]) && isEnglishName(word) && startsAnotherFood(words[at - 1], word)) ||
    followsWholeName(words[at - 1], name) ||
    opensCategory(words[at - 1], name) ||
    (followsAmount(words[at - 1], word) && name.some(namesTerm))
  );
}

/** OCR misses so many commas that any two foods side by side are taken for two ingredients. */
function mayHaveLostItsComma(word: Word, at: number, words: Word[]): boolean {
  const next = words[at + 1];
  const opening = hasRole(word, 'and') && next ? { ...next, gap: word.gap } : word;
  const name = words.slice(at, at + NAME_REACH);
  return (
    lostItsComma(word, at, words) ||
    startsAnotherFood(words[at - 1], word) ||
    (followsAmount(words[at - 1], opening) &&
      name.some((part) => namesTerm(part) || part.isInBrackets))
  );
}

function restoreCommaAtLineEnd(piece: Piece, at: number, pieces: Piece[]): Piece {
  const name = pieces[at + 1]?.words.slice(0, NAME_REACH) ?? [];
  const isLost = piece.mark === 'line' && followsWholeName(piece.words.at(-1), name);
  return isLost ? { ...piece, mark: 'comma' } : piece;
}

/** Cuts wherever a comma seems to be missing: "sea salt taurine". */
export function restoreCommas(pieces: Piece[], isMissing = mayHaveLostItsComma): Piece[] {
  return pieces.map(restoreCommaAtLineEnd).flatMap((piece) => cutPiece(piece, isMissing));
}

/** Typed text loses commas too, but is cut only where one name has plainly ended. */
export function withLostCommas(passage: Passage): Passage {
  if (passage.kind !== 'list' || passage.section === 'analysis') return passage;
  const typed = withoutCaption(passage.pieces);
  const pieces = restoreCommas(typed, lostItsComma);
  const isAsTyped = pieces.every(({ mark }, at) => mark === typed[at]?.mark);
  return isAsTyped ? passage : { ...passage, items: splitItems(pieces) };
}
