import { isCurrent } from '@pfs/core/diary/medicine/courses';
import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import { useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { listOf } from '../../text/grammar';
import { ListRow, RowGroup } from '../../ui/list-row';
import { useMedication } from './use-medication';

/** Shows nothing for a pet that has never had one. */
export function MedicinesLink({ petId }: { petId: string }) {
  const navigation = useNavigation();
  const today = useToday();
  const { regimens = [] } = useMedication(petId).data ?? {};
  const { data: hasHadAny } = useLiveQuery({
    key: ['has-had-medicines', petId],
    load: async ({ records }) => {
      const one = { petId, limit: 1 };
      return (
        (await Promise.all([records.list('medicine', one), records.list('dose', one)])).flat()
          .length > 0
      );
    },
  });
  if (!hasHadAny) return null;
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
