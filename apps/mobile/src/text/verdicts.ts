import type { Finding } from '@pfs/core/food/findings';
import type { LimitCheck } from '@pfs/core/food/limits';
import type { Gap, Reason } from '@pfs/core/food/reasons';
import type { Note } from '@pfs/core/food/verdict';
import { capitalised } from './grammar';
import { limitOutcomeText } from './limits';

/** A sentence in three parts, of which the middle one is shown in bold. */
export interface Wording {
  before: string;
  bold: string;
  after: string;
  /** Stands for `after` where there is little room. By default that is cut before its evidence. */
  briefly?: string;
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
  'in-store-barcode': sentence(
    'Shops give ',
    'barcodes like this',
    ' to different foods. Check that the list matches the pack.',
  ),
  'needs-update': sentence('', 'Update the app', ' to check this in full'),
  'not-for-growth': sentence(
    'Made for ',
    'adults',
    '. A growing, pregnant or nursing pet needs food for growth.',
  ),
  'species-unknown': sentence('The label doesn’t say if this is ', 'cat food'),
  'no-taurine': sentence('', 'Taurine', ', which cats need, is not listed'),
  'no-energy': sentence('', 'Calories', ' are not listed'),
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
      return sentence(
        finding.isTrace ? 'May hold a trace of ' : 'May hide ',
        finding.tag,
        evidence,
      );
    case 'toxic': {
      const harm = finding.level === 'avoid' ? 'toxic to' : 'which may harm';
      return sentence('Lists ', finding.toxin, `, ${harm} ${finding.species}s${evidence}`);
    }
  }
}

export function wordLimit(check: LimitCheck): Wording {
  const { limit, outcome } = check;
  const past = limit.side === 'ceiling' ? 'over' : 'under';
  return {
    ...sentence('', capitalised(limit.nutrient), ` ${limitOutcomeText(check)}`),
    briefly: {
      within: ' within the limit',
      past: ` ${past} the limit`,
      'cannot-tell': ` may be ${past} the limit`,
    }[outcome],
  };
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
    case 'limit':
      return wordLimit(reason);
    case 'unknown-tag':
      return sentence(
        'The app doesn’t know ',
        reason.tag,
        ', so it may be listed under another name',
      );
    default:
      return GAPS[reason.code];
  }
}

const OTHERS = {
  'other-entry': 'Another catalogue entry',
  'other-source': 'Another source for this food',
};

export function wordReason(reason: Reason): Wording {
  const wording = wordCause(reason);
  if (!reason.from) return wording;
  const verb = reason.code === 'wrong-species' ? 'says it is ' : '';
  return { ...wording, before: `${OTHERS[reason.from]} ${verb}${wording.before.toLowerCase()}` };
}

export function plainText({ before, bold, after }: Wording): string {
  return before + bold + after;
}

export function briefText({ before, bold, after, briefly }: Wording): string {
  return before + bold + (briefly ?? after.replace(/[:.]( .*)?$/s, ''));
}

export function reasonText(reason: Reason): string {
  return plainText(wordReason(reason));
}

export function noteText(note: Note): string {
  switch (note.code) {
    case 'relative':
      return `“${note.quote}” is closely related to ${note.tag}, and some pets react to both.`;
    case 'complementary':
      return 'A complementary food: it isn’t enough as the whole diet.';
  }
}
