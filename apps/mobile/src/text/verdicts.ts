import type { Finding } from '@pfs/core/food/findings';
import type { Gap, Note, Reason } from '@pfs/core/food/verdict';
import { listOf } from './grammar';

/** A sentence in three parts, of which the middle one is shown in bold. */
export interface Wording {
  before: string;
  bold: string;
  after: string;
}

function sentence(before: string, bold: string, after = ''): Wording {
  return { before, bold, after };
}

const GAPS: Record<Gap, Wording> = {
  'cut-off': sentence('The list looks ', 'cut off', ', so some ingredients may be missing'),
  'missing-print': sentence('Part of the list is ', 'missing from the photo'),
  garbled: sentence('Part of the list ', 'couldn’t be read', '. Check it against the pack.'),
  'unsupported-language': sentence('The list is in a ', 'language', ' that the app can’t check'),
  'model-only': sentence(
    'Only an ',
    'AI model',
    ' could read this list. Check it against the pack.',
  ),
  'food-photo': sentence('A ', 'photo of food', ' can’t show all that is in it'),
  'unconfirmed-source': sentence(
    'This list comes from ',
    'one outside source',
    '. Check that it matches the pack.',
  ),
  'species-unknown': sentence('The label doesn’t say if this is ', 'cat food'),
  'no-taurine': sentence('', 'Taurine', ', which cats need, is not listed'),
  'no-energy': sentence('', 'Calories', ' (kcal/kg) are not listed'),
  'no-protein': sentence('', 'Protein', ' is not listed'),
};

const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];

function ordinal(number: number): string {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${isTeen ? 'th' : (ORDINAL_ENDINGS[number % 10] ?? 'th')}`;
}

function wordFinding(finding: Finding): Wording {
  const place = finding.position === null ? '' : ` (${ordinal(finding.position + 1)} ingredient)`;
  const evidence = `: “${finding.quote}”${place}`;

  switch (finding.code) {
    case 'lists': {
      const advice = finding.hydrolysed
        ? '. Vets prescribe some hydrolysed diets, so ask yours.'
        : '';
      return sentence('Lists ', finding.tag, evidence + advice);
    }
    case 'may-hide':
      return sentence('May hide ', finding.tag, evidence);
    case 'toxic': {
      const harm = finding.level === 'avoid' ? 'toxic to' : 'which may harm';
      return sentence('Lists ', finding.toxin, `, ${harm} ${finding.species}s${evidence}`);
    }
  }
}

function wordCause(reason: Reason): Wording {
  switch (reason.code) {
    case 'lists':
    case 'may-hide':
    case 'toxic':
      return wordFinding(reason);
    case 'wrong-species':
      return sentence('Made for ', `${reason.madeFor}s`);
    case 'no-ingredients':
      return sentence('', 'No ingredients', ' were found to check');
    case 'named-elsewhere':
      return sentence('The pack names ', reason.food, ` outside its list: “${reason.quote}”`);
    case 'unknown-ingredient':
      return sentence('The app ', 'doesn’t know', ` “${reason.quote}”, so check what it is`);
    case 'untranslated-tag':
      return sentence('The list isn’t in English, so ', reason.word, ' may go by another name');
    default:
      return GAPS[reason.code];
  }
}

export function wordReason(reason: Reason): Wording {
  const wording = wordCause(reason);
  if (!reason.inOtherEntry) return wording;
  const verb = reason.code === 'wrong-species' ? 'says it is ' : '';
  return { ...wording, before: `Another catalogue entry ${verb}${wording.before.toLowerCase()}` };
}

export function reasonText(reason: Reason): string {
  const { before, bold, after } = wordReason(reason);
  return before + bold + after;
}

export function noteText(note: Note): string {
  switch (note.code) {
    case 'complementary':
      return 'A complementary food: it isn’t enough as the whole diet.';
    case 'adult-food-for-young':
      return 'Made for adults. A pet under a year old needs food for growth.';
    case 'word-only':
      return note.alsoChecked.length > 0
        ? `“${note.word}” isn’t a food the app knows, so it was checked as that word and as ${listOf(note.alsoChecked)}.`
        : `“${note.word}” isn’t a food the app knows, so only that word was checked.`;
  }
}

/** Says what was looked for. It never says "free of": packs can hold what they don't list. */
export function suitableText(sensitivities: readonly string[]): string {
  return `Not listed: ${[...sensitivities, 'known toxins'].join(', ')}.`;
}
