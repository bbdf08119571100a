import { keyOfLimit } from '../pets/vet-orders';
import type { Species } from '../values/species';
import { subjectOf, type Finding } from './findings';
import type { Food } from './food';
import type { LimitCheck } from './limits';
import type { Doubt } from './product';

/** Something that the evidence doesn't show well enough. */
export type Gap =
  | Doubt
  | Food['distrust'][number]
  | 'food-photo'
  | 'species-unknown'
  | 'not-for-growth'
  | 'no-taurine'
  | 'no-energy'
  | 'no-protein';

export type Reason = (
  | Finding
  | { code: 'wrong-species'; level: 'avoid'; madeFor: Species }
  | { code: 'no-ingredients'; level: 'unknown' }
  | { code: 'named-elsewhere'; level: 'caution'; food: string; quote: string }
  | { code: 'unknown-ingredient'; level: 'caution'; quote: string }
  | { code: 'unknown-tag'; level: 'caution'; tag: string }
  | ({ code: 'limit'; level: 'avoid' | 'caution' } & LimitCheck)
  | { code: Gap; level: 'caution' }
) & {
  /** Set when it comes from a source or a catalogue entry other than the one shown. */
  from?: 'other-source' | 'other-entry';
};

export function cautionFor(code: Gap): Reason {
  return { code, level: 'caution' };
}

const MISSING_DATA: Reason['code'][] = [
  'no-ingredients',
  'species-unknown',
  'no-taurine',
  'no-energy',
  'no-protein',
];

/** Something that could harm this pet, as opposed to something that the label leaves out. */
export function isRisk({ code }: Reason): boolean {
  return !MISSING_DATA.includes(code);
}

/** The sensitivity or toxin that a reason has found, or may have. */
export function foodFoundBy(reason: Reason): string | null {
  if ('position' in reason) return subjectOf(reason);
  return reason.code === 'named-elsewhere' ? reason.food : null;
}

export function topicOf(reason: Reason): string {
  if (reason.code === 'limit') return `limit ${keyOfLimit(reason.limit)}`;
  const food = reason.code === 'unknown-tag' ? reason.tag : foodFoundBy(reason);
  return food === null ? reason.code : `food ${food}`;
}

const PRECEDENCE = ['avoid', 'unknown', 'caution'] as const;

/** These are worded more mildly, so none may stand for anything worse. */
function isMilder(reason: Reason): boolean {
  if (reason.code === 'lists') return reason.hydrolysed;
  return reason.code === 'may-hide' ? reason.isTrace : reason.code === 'unconfirmed-source';
}

function rankOf(reason: Reason): number {
  return 3 * PRECEDENCE.indexOf(reason.level) + (isRisk(reason) ? Number(isMilder(reason)) : 2);
}

export function gravestOfEachTopic(reasons: readonly Reason[]): Reason[] {
  const byTopic = new Map<string, Reason>();
  for (const reason of [...reasons].sort((first, second) => rankOf(first) - rankOf(second))) {
    if (!byTopic.has(topicOf(reason))) byTopic.set(topicOf(reason), reason);
  }
  return [...byTopic.values()];
}
