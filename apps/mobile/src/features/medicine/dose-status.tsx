import { wasGiven } from '@pfs/core/diary/medicine/records';
import type { Standing } from '@pfs/core/diary/medicine/standing';
import type { Stored } from '@pfs/core/sync/record-types';
import { useStore } from 'zustand';
import { useData } from '../../hooks/use-data';
import { useOnline } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { capitalised } from '../../text/grammar';
import { Button } from '../../ui/button';
import { Note } from '../../ui/text';
import { doseText, turnText } from './medicine-text';
import { useLogDose } from './use-log-dose';
import { useIsShared, useTelling } from './use-medication';

export type StoredStanding = Standing<Stored<'medicine'>, Stored<'dose'>>;

function useIsUnsent(dose: Stored<'dose'> | null): boolean {
  const isShared = useIsShared();
  const online = useOnline();
  const isStuck = useStore(useData().sync.status, ({ backupOn, failure }) => !backupOn || failure !== null);
  if (!isShared || dose === null || !wasGiven(dose)) return false;
  return dose.syncState === 'refused' || (dose.syncState === 'waiting' && (isStuck || !online));
}

/** What is due, and who gave the last dose. It says "not logged", since it can't know "not given". */
export function DoseStatus({ medicine, turn, isWaiting, isOverdue, passed, last }: StoredStanding) {
  const telling = useTelling();
  const isUnsent = useIsUnsent(last);
  const next = turn && turnText(turn, medicine, telling);
  const logged = last && doseText(last, telling);
  return (
    <>
      {medicine.needsUpdate && <Note color="warning">Update the app to see this in full</Note>}
      {isWaiting && (
        <Note color={isOverdue ? 'warning' : 'text'}>
          {isOverdue ? `Was due ${next}, not logged` : `Due ${next}`}
        </Note>
      )}
      {logged && <Note>{isWaiting ? `Last ${logged}` : capitalised(logged)}</Note>}
      {passed && <Note color="warning">Not logged: the dose due {turnText(passed, medicine, telling)}</Note>}
      {!isWaiting && next && <Note>Next {next}</Note>}
      {isUnsent && <Note color="warning">The others can’t see this dose yet, so tell them</Note>}
    </>
  );
}

export function GiveButton({ medicine, petName }: { medicine: Stored<'medicine'>; petName: string }) {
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
