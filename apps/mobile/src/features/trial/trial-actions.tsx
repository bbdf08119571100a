import type { TrialTimeline } from '@pfs/core/diary/trial/timeline';
import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { trialDeletionChanges } from '../../data/trial/trials';
import { useData } from '../../hooks/use-data';
import { useFormats } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useWrite } from '../../hooks/use-write';
import { useDialog } from '../../ui/dialog';
import { ListRow, RowGroup, Section } from '../../ui/list-row';

export function TrialActions({ pet, timeline }: { pet: Stored<'pet'>; timeline: TrialTimeline }) {
  const navigation = useNavigation();
  const { records } = useData();
  const { clock } = usePlatform();
  const { timeZone } = useFormats();
  const { write } = useWrite();
  const { gated } = useProGate();
  const dialog = useDialog();
  const { trial, stage } = timeline;
  const params = { petId: pet.id };
  const period = { firstDay: trial.startDay, lastDay: timeline.reachedDay };

  async function end() {
    const confirmed = await dialog.confirm({
      title: 'End the trial?',
      message: `Other foods will no longer be slips for ${pet.name}. The chart and its records are kept.`,
      confirmLabel: 'End trial',
    });
    if (!confirmed) return;
    const after = { endedAt: clock.now() };
    await write([{ action: 'update', type: 'trial', id: trial.id, before: trial, after }]);
  }

  async function remove() {
    const confirmed = await dialog.confirm({
      title: 'Delete the trial?',
      message:
        'Its itch scores and the foods brought back go too, for the whole household. Meals and symptoms stay in the journal.',
      confirmLabel: 'Delete trial',
      danger: true,
    });
    if (confirmed) await write(await trialDeletionChanges(records, trial, timeZone));
  }

  return (
    <Section title="This trial">
      <RowGroup>
        <ListRow
          title="Export PDF for the vet"
          icon={FileText}
          {...gated(() => navigation.navigate('VetReport', { ...params, ...period }))}
        />
        {stage.kind !== 'ended' && (
          <ListRow
            title="Edit trial"
            icon={Pencil}
            {...gated(() => navigation.navigate('TrialSetup', params))}
          />
        )}
        {stage.kind !== 'ended' && stage.kind !== 'upcoming' && (
          <ListRow title="End trial" icon={Flag} {...gated(end)} />
        )}
        <ListRow title="Delete trial" icon={Trash} danger onPress={remove} />
      </RowGroup>
    </Section>
  );
}
