import { isCurrent } from '@pfs/core/diary/medicine/courses';
import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import { useToday } from '../../hooks/use-formats';
import { useHasAny } from '../../hooks/use-records';
import { listOf } from '../../text/grammar';
import { ListRow, RowGroup } from '../../ui/list-row';
import { useMedication } from './use-medication';

/** Shows nothing for a pet that has never had one. */
export function MedicinesLink({ petId }: { petId: string }) {
  const navigation = useNavigation();
  const today = useToday();
  const { regimens = [] } = useMedication(petId).data ?? {};
  const [hasMedicines, hasDoses] = [useHasAny('medicine', petId), useHasAny('dose', petId)];
  if (!hasMedicines && !hasDoses) return null;
  const names = regimens.flatMap(({ medicine }) =>
    isCurrent(medicine, today) ? medicine.name : [],
  );
  return (
    <RowGroup>
      <ListRow
        icon={Pill}
        title="Medicines"
        detail={listOf(names)}
        onPress={() => navigation.navigate('Medicines', { petId })}
      />
    </RowGroup>
  );
}
