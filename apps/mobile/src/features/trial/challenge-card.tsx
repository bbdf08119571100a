import type { Challenge } from '@pfs/core/diary/trial/records';
import type { ChallengeResult } from '@pfs/core/diary/trial/timeline';
import { foodName } from '@pfs/core/food/food-name';
import Trash from 'lucide-react-native/icons/trash';
import { useFormats } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useWrite } from '../../hooks/use-write';
import { challengeText } from '../../text/trial';
import { Button, IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Card, Column, Row } from '../../ui/layout';
import { SyncMark } from '../../ui/sync-mark';
import { Heading, Note } from '../../ui/text';
import { showToast } from '../../ui/toast';

export function ChallengeCard({
  result,
  trialIsOn,
}: {
  result: ChallengeResult;
  trialIsOn: boolean;
}) {
  const { clock } = usePlatform();
  const formats = useFormats();
  const { write, removeWithUndo } = useWrite();
  const { gated, withPro } = useProGate();
  const { challenge, status } = result;
  const { id, food, kept } = challenge;

  const update = (after: Partial<Challenge>, before: Challenge = challenge) =>
    write([{ action: 'update', type: 'challenge', id, before, after }]);

  async function stop() {
    const stoppedAt = clock.now();
    if (!(await update({ stoppedAt }))) return;
    const undo = () => update({ stoppedAt: null }, { ...challenge, stoppedAt });
    showToast(`${foodName(food.product)} is out of the trial again`, {
      label: 'Undo',
      onPress: undo,
    });
  }

  return (
    <Card>
      <Row align="flex-start">
        <Column gap="xs" grow>
          <Heading level={3}>{foodName(food.product)}</Heading>
          <Note>{challengeText(result, formats)}</Note>
          <SyncMark state={challenge.syncState} />
        </Column>
        <IconButton
          label={`Delete ${foodName(food.product)}`}
          icon={Trash}
          color="textMuted"
          onPress={() => removeWithUndo('challenge', id, `${foodName(food.product)} deleted`)}
        />
      </Row>
      {status === 'watching' && (
        <Button label="Stop this food" variant="secondary" {...gated(stop)} />
      )}
      {status === 'watched' && trialIsOn && (
        <Chip
          role="checkbox"
          label="Keep in the diet"
          spokenLabel={`Keep in the diet: ${foodName(food.product)}`}
          selected={kept}
          onPress={() => withPro(() => update({ kept: !kept }))}
        />
      )}
    </Card>
  );
}
