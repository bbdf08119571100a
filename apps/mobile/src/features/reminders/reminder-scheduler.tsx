import { scheduleAlerts } from '@pfs/core/diary/reminders/schedule';
import { useEffect } from 'react';
import { useFormats } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useNotificationAccess } from '../../hooks/use-reminders';
import { useProfile, useSession } from '../../hooks/use-session';
import { alertText } from '../../text/reminders';
import { showToast } from '../../ui/toast';
import { useAgenda } from './use-agenda';

const showFailure = () => showToast('Couldn’t update your reminders');

/** Unmounting alone isn't leaving: Android unmounts the app whenever it closes its window. */
function useClearOnLeaving() {
  const { notifications } = usePlatform();
  const { store } = useSession();
  const householdId = useProfile().household?.id;
  useEffect(
    () => () => {
      const hasLeft = store.getState().account?.profile.household?.id !== householdId;
      if (hasLeft) notifications.replaceAll([]).catch(showFailure);
    },
    [householdId, notifications, store],
  );
}

/** Keeps the system's pending notifications in step with the records. It draws nothing. */
export function ReminderScheduler() {
  const { clock, notifications } = usePlatform();
  const formats = useFormats();
  const agenda = useAgenda();
  const { access } = useNotificationAccess();
  useClearOnLeaving();

  useEffect(() => {
    if (!agenda || access !== 'granted') return;
    const alerts = scheduleAlerts(agenda, clock.now(), formats.timeZone);
    notifications
      .replaceAll(alerts.map((alert) => ({ at: alert.at, ...alertText(alert, formats) })))
      .catch(showFailure);
  }, [agenda, access, formats, clock, notifications]);

  return null;
}
