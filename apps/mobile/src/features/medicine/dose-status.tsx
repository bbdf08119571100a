import { wasGiven } from '@pfs/core/diary/medicine/records';
import type { Standing } from '@pfs/core/diary/medicine/standing';
import type { Stored } from '@pfs/core/sync/record-types';
import { useStore } from 'zustand';
import { useData } from '../../hooks/use-data';
import { useOnline } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { capitalised } from '../../text/grammar';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import type { ColorName } from '../../ui/palette';
import { Note } from '../../ui/text';
import { doseText, turnText } from './medicine-text';
import { useLogDose } from './use-log-dose';
import { useIsShared, useTelling } from './use-medication';

export type StoredStanding = Standing<Stored<'medicine'>, Stored<'dose'>>;

function useIsUnsent(dose: Stored<'dose'> | null): boolean {
  const isShared = useIsShared();
  const online = useOnline();
  const isStuck = useStore(
    useData().sync.status,
    ({ backupOn, failure }) => !backupOn || failure !== null,
  );
  if (!isShared || dose === null || !wasGiven(dose)) return false;
  return dose.syncState === 'refused' || (dose.syncState === 'waiting' && (isStuck || !online));
}

export interface StatusLine {
  text: string;
  color: ColorName;
}

/** What is due, and who gave the last dose. It says "not logged", since it can't know "not given". */
export function useStatusLines({
  medicine,
  turn,
  isWaiting,
  isOverdue,
  passed,
  last,
}: StoredStanding): StatusLine[] {
  const telling = useTelling();
  const isUnsent = useIsUnsent(last);
  const next = turn && turnText(turn, medicine, telling);
  const lines: StatusLine[] = [];
  const say = (text: string, color: ColorName = 'textMuted') => lines.push({ text, color });

  if (medicine.needsUpdate) say('Update the app to see this in full', 'warning');
  if (isOverdue) say(`Was due ${next}, not logged`, 'warning');
  else if (isWaiting) say(`Due ${next}`, 'text');
  if (passed) say(`Nothing was logged ${turnText(passed, medicine, telling)}`, 'warning');
  if (last)
    say(isWaiting ? `Last ${doseText(last, telling)}` : capitalised(doseText(last, telling)));
  if (next && !isWaiting) say(`Next dose ${next}`);
  if (isUnsent) say('The others can’t see this dose yet, so tell them', 'warning');
  return lines;
}

export function DoseStatus({ lines }: { lines: StatusLine[] }) {
  if (lines.length === 0) return null;
  return (
    <Column gap="none">
      {lines.map(({ text, color }) => (
        <Note key={text} color={color}>
          {text}
        </Note>
      ))}
    </Column>
  );
}

export function GiveButton({
  medicine,
  petName,
}: {
  medicine: Stored<'medicine'>;
  petName: string;
}) {
  const { log, busy } = useLogDose();
  return (
    <Button
      label="Give"
      spokenLabel={`Give ${medicine.name} to ${petName}`}
      variant="secondary"
      busy={busy}
      {...useProGate().gated(() => log(medicine))}
    />
  );
}
