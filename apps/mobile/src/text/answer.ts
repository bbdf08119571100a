import type { PetVerdict } from '@pfs/core/food/pet-verdicts';
import { isRisk, type Reason } from '@pfs/core/food/reasons';
import { isNotFood } from '@pfs/core/vocabulary/tag-kinds';
import { listOf } from './grammar';
import { VERDICT_NAMES } from './verdict-levels';
import {
  briefText,
  noteText,
  plainText,
  reasonText,
  wordLimit,
  wordReason,
  type Wording,
} from './verdicts';

const ABOUT_TRACES =
  'Flavourings are used in small amounts. The maker can say what this one is from.';

export interface Answer {
  /** What the food means for this pet's own sensitivities and limits. */
  lines: Wording[];
  /** In smaller print, so that one pet's reasons don't push the next pet off the screen. */
  remarks: string[];
}

/** Says what was looked for. It never says "free of": packs can hold what they don't list. */
function notListed(sought: string[]): Wording {
  return { before: '', bold: `No ${listOf(sought, 'or')} listed`, after: '' };
}

function isSpecific(reason: Reason): boolean {
  return reason.level !== 'caution' || reason.code === 'limit' || 'position' in reason;
}

export function answerOf({ pet, verdict }: PetVerdict): Answer {
  const { level, reasons, limits, notes, isListClear } = verdict;
  const main = reasons.filter(
    (reason, rank) => isSpecific(reason) || (rank === 0 && (isRisk(reason) || !isListClear)),
  );
  const noteTexts = notes.map(noteText);
  // Neither a gap in the data nor what is fine adds anything to an Avoid.
  if (level === 'avoid') return { lines: main.map(wordReason), remarks: noteTexts };

  const tags = pet.sensitivities.filter((tag) => !isNotFood(tag));
  const limitsMet = limits.filter(({ outcome }) => outcome === 'within');
  const lines = [
    ...(isListClear && tags.length > 0 ? [notListed(tags)] : []),
    ...main.map(wordReason),
    ...limitsMet.map(wordLimit),
  ];
  const areAllTraces =
    main.length > 0 && main.every((reason) => reason.code === 'may-hide' && reason.isTrace);
  return {
    lines: lines.length > 0 ? lines : [notListed(['known toxins'])],
    remarks: [
      ...(areAllTraces ? [ABOUT_TRACES] : []),
      ...reasons
        .filter((reason) => !main.includes(reason))
        .map((reason) => reasonText(reason).replace(/\.?$/, '.')),
      ...noteTexts,
    ],
  };
}

/** All of it, for a screen reader or a message. */
export function answerTexts(petVerdict: PetVerdict): string[] {
  const { lines, remarks } = answerOf(petVerdict);
  return [VERDICT_NAMES[petVerdict.verdict.level], ...lines.map(plainText), ...remarks];
}

/** For a row or a column: the answer, then the gravest reason, without its evidence. */
export function briefAnswer(petVerdict: PetVerdict): string {
  const wordings = [
    ...answerOf(petVerdict).lines.slice(0, 1),
    ...petVerdict.verdict.reasons.slice(0, 1).map(wordReason),
  ];
  return [...new Set(wordings.map(briefText))].join('. ');
}
