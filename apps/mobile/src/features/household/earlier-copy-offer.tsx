import { useState } from 'react';
import { z } from 'zod';
import { useData } from '../../hooks/use-data';
import { useLiveQuery } from '../../hooks/use-live-query';
import { listOf } from '../../text/grammar';
import { STORAGE_FAILED } from '../../text/saving';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Card, Row } from '../../ui/layout';
import { Heading, Note } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useHousehold } from './use-household';

/** By the id of the household in which the offer was put off. */
const postponed = { name: 'earlier-copy-postponed', schema: z.boolean() };

/** `canPostpone` swaps Remove for "Not now", which leaves the offer on the Household screen only. */
export function EarlierCopyOffer({ canPostpone = false }: { canPostpone?: boolean }) {
  const { earlierCopies, local } = useData();
  const household = useHousehold();
  const dialog = useDialog();
  const [carrying, setCarrying] = useState(false);
  const { data: offer } = useLiveQuery({
    key: ['earlier-copy', household.id],
    load: async () => ({
      pets: listOf(await earlierCopies.petNames()),
      isPostponed: await local.get(postponed, household.id),
    }),
  });
  if (!offer?.pets || (canPostpone && offer.isPostponed)) return null;

  const tell = (work: Promise<void>, done: string) =>
    work.then(
      () => showToast(done),
      () => showToast(STORAGE_FAILED),
    );

  async function carryIn() {
    setCarrying(true);
    await tell(earlierCopies.carryIn(), `Added to ${household.name}`);
    setCarrying(false);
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
        This device still has the records of {offer.pets}. Bringing them in shares them with
        everyone in {household.name}.
      </Note>
      <Row wrap>
        <Button label="Bring them in" variant="secondary" grow busy={carrying} onPress={carryIn} />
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
