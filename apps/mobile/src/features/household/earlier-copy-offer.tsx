import { z } from 'zod';
import { useData } from '../../hooks/use-data';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useRequest } from '../../hooks/use-request';
import { listOf } from '../../text/grammar';
import { STORAGE_FAILED } from '../../text/saving';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { FailureNotice } from '../../ui/failure-notice';
import { Card, Row } from '../../ui/layout';
import { Heading, Note } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { belongingsInWords, OTHERS_MAY_ERASE } from './household-text';
import { useHousehold } from './use-household';
import { useSyncStatus, useSyncThenRefresh } from './use-sync-status';

/** By the id of the household in which the offer was put off. */
const postponed = { name: 'earlier-copy-postponed', schema: z.boolean() };

/** `canPostpone` swaps Remove for "Not now", which leaves the offer on the Household screen only. */
export function EarlierCopyOffer({ canPostpone = false }: { canPostpone?: boolean }) {
  const { earlierCopies, local } = useData();
  const household = useHousehold();
  const dialog = useDialog();
  const { backupOn } = useSyncStatus();
  const syncThenRefresh = useSyncThenRefresh();
  const { track, busy, failure } = useRequest();
  const { data: offer } = useLiveQuery({
    key: ['earlier-copy', household.id],
    load: async (data) => ({
      belongings: belongingsInWords(await data.earlierCopies.held()),
      isPostponed: await data.local.get(postponed, household.id),
    }),
  });
  if (!offer?.belongings || (canPostpone && offer.isPostponed)) return null;

  const tell = (work: Promise<void>, done: string) =>
    work.then(
      () => showToast(done),
      () => showToast(STORAGE_FAILED),
    );

  const wantsBack = (petNames: string[]) =>
    dialog.confirm({
      title: `Bring back ${listOf(petNames)}?`,
      message: `Someone deleted ${listOf(petNames)} from ${household.name}. If you cancel, those records stay on this device only.`,
      confirmLabel: 'Bring back',
    });

  async function carryIn() {
    if (!(await track(earlierCopies.carryIn(wantsBack)))) return;
    const { petNames } = await earlierCopies.held();
    showToast(petNames.length > 0 ? `Left out ${listOf(petNames)}` : `Added to ${household.name}`);
    await syncThenRefresh();
  }

  async function discard() {
    const agreed = await dialog.confirm({
      title: 'Remove them from this device?',
      message: 'If nobody stayed in that household, this is the only copy of their records.',
      confirmLabel: 'Remove for good',
      danger: true,
    });
    if (agreed) await tell(earlierCopies.discard(), 'Removed from this device');
  }

  const postpone = () =>
    tell(local.put(postponed, household.id, true), 'They’re waiting in Settings, under Household');

  return (
    <Card>
      <Heading>From your earlier household</Heading>
      <Note>
        This device still has {offer.belongings}.{' '}
        {backupOn
          ? `Bringing them in backs them up, and shares them with everyone in ${household.name}.`
          : 'They stay on this device while backup is off.'}{' '}
        {OTHERS_MAY_ERASE}
      </Note>
      <FailureNotice failure={failure} />
      <Row wrap>
        <Button label="Bring them in" variant="secondary" grow busy={busy} onPress={carryIn} />
        {canPostpone ? (
          <Button label="Not now" variant="plain" onPress={postpone} />
        ) : (
          <Button
            label="Remove"
            spokenLabel="Remove them from this device"
            variant="plain"
            onPress={discard}
          />
        )}
      </Row>
    </Card>
  );
}
