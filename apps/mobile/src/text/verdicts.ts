import type { Note, Reason } from '@pfs/core/food/verdict';

/** A sentence in three parts, of which the middle one is shown in bold. */
export interface Wording {
  before: string;
  bold: string;
  after: string;
}

export function wordReason(reason: Reason): Wording {
  if (reason.code === 'lists')
    return { before: 'Lists ', bold: reason.tag, after: `: “${reason.quote}”` };
  return { before: reason.code.replace('-', ' '), bold: '', after: '' };
}

export function reasonText(reason: Reason): string {
  const { before, bold, after } = wordReason(reason);
  return before + bold + after;
}

export function noteText(note: Note): string {
  return note.code === 'complementary' ? 'A complementary food.' : 'Made for adults.';
}

export function suitableText(sensitivities: readonly string[]): string {
  return `Not listed: ${[...sensitivities, 'known toxins'].join(', ')}.`;
}
