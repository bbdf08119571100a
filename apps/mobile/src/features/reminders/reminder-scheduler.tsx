import { scheduleAlerts } from '@pfs/core/reminders/schedule';
import { useEffect } from 'react';
import { useFormats } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { alertText } from '../../text/reminders';
import { showToast } from '../../ui/toast';
import { useAgenda } from './use-agenda';
import { useNotificationAccess } from './use-notification-access';

/** Keeps the system's pending notifications in step with the records. It draws nothing. */
export function ReminderScheduler() {
  const { clock, notifications } = usePlatform();
  const formats = useFormats();
  const agenda = useAgenda();
  const { access } = useNotificationAccess();

  useEffect(() => {
    if (!agenda || access !== 'granted') return;
    const alerts = scheduleAlerts(agenda, clock.now(), formats.timeZone);
    notifications
      .replaceAll(alerts.map((alert) => ({ at: alert.at, ...alertText(alert, formats) })))
      .catch(() => showToast('Couldn’t update your reminders'));
  }, [agenda, access, formats, clock, notifications]);

  return null;
}
