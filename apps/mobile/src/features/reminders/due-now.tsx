import type { Reminder } from '@pfs/core/diary/reminders/reminders';
import { dueReminders } from '@pfs/core/diary/reminders/schedule';
import { MINUTE_MS } from '@pfs/core/values/days';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';
import { useSyncExternalStore } from 'react';
import { useFormats } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { reminderText } from '../../text/reminders';
import { Column } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Heading } from '../../ui/text';
import { useAgenda } from './use-agenda';

const ICONS = { meal: Utensils, 'itch-score': ClipboardList, vaccination: Syringe };
const TICK_MS = 10_000;

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

function useThisMinute(): number {
  const { clock } = usePlatform();
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS,
  );
}

/** Reminders that have come due. It shows nothing until some are turned on. */
export function DueNow() {
  const navigation = useNavigation();
  const formats = useFormats();
  const agenda = useAgenda();
  const now = useThisMinute();
  const due = agenda ? dueReminders(agenda, now, formats.timeZone) : [];
  if (due.length === 0) return null;

  function open({ kind, pet: { id: petId } }: Reminder) {
    if (kind === 'itch-score') navigation.navigate('Trial', { petId });
    else navigation.navigate('PetDetail', { petId, segment: kind === 'meal' ? 'journal' : 'care' });
  }

  return (
    <Column gap="sm" role="region" aria-label="Due now">
      <Heading>Due now</Heading>
      <RowGroup>
        {due.map((reminder) => {
          const title = reminderText(reminder, formats);
          return (
            <ListRow
              key={reminder.pet.id + title}
              title={title}
              icon={ICONS[reminder.kind]}
              onPress={() => open(reminder)}
            />
          );
        })}
      </RowGroup>
    </Column>
  );
}
