import type { ReminderKind } from '@pfs/core/diary/reminders/reminders';
import { dueReminders } from '@pfs/core/diary/reminders/schedule';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';
import { useThisMinute } from '../../hooks/use-clock';
import { useFormats } from '../../hooks/use-formats';
import type { PetSegment } from '../../routes';
import { reminderText } from '../../text/reminders';
import type { Glyph } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Heading } from '../../ui/text';
import { useAgenda } from './use-agenda';

/** Where each kind is dealt with. */
const PLACES: Record<
  ReminderKind,
  { icon: Glyph; screen: 'PetDetail' | 'Trial' | 'Medicines'; segment?: PetSegment }
> = {
  meal: { icon: Utensils, screen: 'PetDetail', segment: 'journal' },
  'itch-score': { icon: ClipboardList, screen: 'Trial' },
  dose: { icon: Pill, screen: 'Medicines' },
  treatment: { icon: Pill, screen: 'Medicines' },
  vaccination: { icon: Syringe, screen: 'PetDetail', segment: 'care' },
};

/** Reminders that have come due. It shows nothing until some are turned on. */
export function DueNow() {
  const navigation = useNavigation();
  const formats = useFormats();
  const agenda = useAgenda();
  const now = useThisMinute();
  const due = agenda ? dueReminders(agenda, now, formats.timeZone) : [];
  if (due.length === 0) return null;

  return (
    <Column gap="sm" role="region" aria-label="Due now">
      <Heading>Due now</Heading>
      <RowGroup>
        {due.map((reminder) => {
          const title = reminderText(reminder, formats);
          const { icon, screen, ...params } = PLACES[reminder.kind];
          return (
            <ListRow
              key={reminder.pet.id + title}
              title={title}
              icon={icon}
              onPress={() => navigation.navigate(screen, { petId: reminder.pet.id, ...params })}
            />
          );
        })}
      </RowGroup>
    </Column>
  );
}
