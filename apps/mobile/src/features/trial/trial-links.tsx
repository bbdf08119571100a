import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Drumstick from 'lucide-react-native/icons/drumstick';
import { stageText } from '../../text/trial';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { useTrialToday } from './use-trial-today';

/** Two quiet links in the journal, which grow into rows only while a trial is on. */
export function TrialLinks({ pet, hasHistory }: { pet: Stored<'pet'>; hasHistory: boolean }) {
  const navigation = useNavigation();
  const current = useTrialToday(pet.id);
  const openTrial = () => navigation.navigate('Trial', { petId: pet.id });
  const openHistory = () => navigation.navigate('FoodHistory', { petId: pet.id });

  return current ? (
    <RowGroup>
      <ListRow
        title="Food trial"
        detail={stageText(current.stage)}
        icon={ClipboardList}
        onPress={openTrial}
      />
      {hasHistory && <ListRow title="Foods eaten" icon={Drumstick} onPress={openHistory} />}
    </RowGroup>
  ) : (
    <Row gap="none" wrap>
      <Button grow label="Food trial" variant="plain" icon={ClipboardList} onPress={openTrial} />
      {hasHistory && (
        <Button grow label="Foods eaten" variant="plain" icon={Drumstick} onPress={openHistory} />
      )}
    </Row>
  );
}
