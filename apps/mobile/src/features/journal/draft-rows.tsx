import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { loadMealDrafts } from '../../data/feeding/meal-drafts';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { usePlatform } from '../../hooks/use-platform';
import { ListRow, RowGroup } from '../../ui/list-row';
import { momentText } from './journal-text';

/** A draft opens without Pro, to be read or discarded. */
export function DraftRows({ petId }: { petId: string }) {
  const navigation = useNavigation();
  const { clock } = usePlatform();
  const today = useToday();
  const formats = useFormats();
  const { data: drafts = [] } = useLiveQuery({
    key: ['meal-drafts', petId, today],
    load: (data) => loadMealDrafts(data, petId, clock.now()),
  });
  if (drafts.length === 0) return null;

  return (
    <RowGroup>
      {drafts.map(({ mealId, scanId, savedAt, entry, opened }) => (
        <ListRow
          key={mealId}
          icon={PencilLine}
          title={opened ? 'Resume edit' : 'Resume draft'}
          detail={`${entry.foods.flatMap(({ name }) => name || []).join(' + ') || 'Meal'} · ${momentText(savedAt, today, formats)}`}
          onPress={() =>
            navigation.navigate('LogEntry', {
              petId,
              ...(scanId && { scanId }),
              ...(opened ? { kind: 'meal', recordId: mealId } : { draftId: mealId }),
            })
          }
        />
      ))}
    </RowGroup>
  );
}
