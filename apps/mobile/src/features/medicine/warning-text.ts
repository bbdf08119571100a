import type { Dose } from '@pfs/core/diary/medicine/records';
import type { DoseWarning } from '../../data/medicine/check-dose';
import { countOf } from '../../text/grammar';
import { scheduleText } from '../../text/medicine';
import { doseText, spanText, turnText, whenText, type Telling } from './medicine-text';

/** Each gives the facts and points to the vet. None says how much to give, or to leave one out. */
function wordsFor(
  warning: DoseWarning,
  dose: Dose,
  telling: Telling,
): [title: string, message: string] {
  const { name } = dose;
  switch (warning.code) {
    case 'already-given':
      return [
        `${name} was already given`,
        `It was ${doseText(warning.other, telling)}. A double dose can be dangerous. If a second one has been given, log it and call your vet now.`,
      ];
    case 'given-recently':
      return [
        `Only ${spanText(Math.abs(dose.at - warning.other.at))} between doses`,
        `${name} was ${doseText(warning.other, telling)}, so this is sooner than its schedule. Ask your vet if you’re unsure.`,
      ];
    case 'skipped':
      return [
        'This dose was skipped',
        `${name} was ${doseText(warning.other, telling)}${warning.other.note ? `: “${warning.other.note}”` : '.'}`,
      ];
    case 'dated-ahead':
      return [
        'It may have been given already',
        `${name} is logged as ${doseText(warning.other, telling)}, which is still to come. A phone’s clock may be wrong, so check when that was.`,
      ];
    case 'daily-limit':
      return [
        'This is over the day’s limit',
        `${name} is set to at most ${countOf(warning.mostADay, 'dose')} in 24 hours. Ask your vet before giving more.`,
      ];
    case 'early':
      return [
        `${name} isn’t due yet`,
        `This would count as the dose that is due ${turnText({ at: warning.dueAt }, dose, telling)}.`,
      ];
    case 'late':
      return [
        'The next dose is close',
        `This one is late, and ${name} is due again ${whenText(warning.dueAt, telling)}. Ask your vet what to do about a late dose.`,
      ];
    case 'stopped':
      return [`${name} has been stopped`, 'No more doses are due.'];
    case 'outside-course':
      return [`${name} isn’t due`, 'This is outside its course.'];
    case 'changed': {
      const { amount, instructions } = warning.medicine;
      const schedule = scheduleText(warning.medicine, telling.formats);
      return [
        `${name} has just been changed`,
        `The dose is now ${amount}. ${schedule}. ${instructions ?? ''}`.trim(),
      ];
    }
    case 'not-eating':
      return [
        `Food was refused ${whenText(warning.refusedAt, telling)}`,
        'No meal is logged since food was refused. Some medicines, such as insulin, can do harm without one. Ask your vet if you’re unsure.',
      ];
    case 'unchecked': {
      const { backupOn, lastSyncedAt } = warning;
      const synced =
        lastSyncedAt === null
          ? 'hasn’t synced yet'
          : `last synced ${whenText(lastSyncedAt, telling)}`;
      return [
        'Someone else may have given it',
        `This phone ${backupOn ? synced : 'has cloud backup off'}, so it can’t rule out another member’s dose, and they won’t see yours yet. Check with them.`,
      ];
    }
    case 'wrong-clock':
      return [
        'This phone’s clock is wrong',
        `This phone is ${spanText(Math.abs(warning.aheadMs))} ${warning.aheadMs > 0 ? 'ahead' : 'behind'}, so other members would see this dose at the wrong time.`,
      ];
  }
}

/** One question for all the warnings, or null if there are none. */
export function promptFor(warnings: readonly DoseWarning[], dose: Dose, telling: Telling) {
  const words = warnings.map((warning) => wordsFor(warning, dose, telling));
  const [title] = words[0] ?? [];
  if (title === undefined) return null;
  const isSecond = warnings[0]?.code === 'already-given';
  return {
    title,
    message: words.map(([, message]) => message).join('\n\n'),
    confirmLabel: isSecond ? 'Log a second dose' : 'Log this dose',
    cancelLabel: 'Don’t log it',
    danger: isSecond,
  };
}
