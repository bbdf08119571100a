import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { loadReminderSettings } from '../data/reminders/agenda';
import { useLiveQuery } from './use-live-query';
import { useForeground, usePlatform } from './use-platform';

const KEY = 'notification-access';

export function useReminderSettings() {
  return useLiveQuery({
    key: ['reminder-settings'],
    load: ({ local }) => loadReminderSettings(local),
  });
}

export function useNotificationAccess() {
  const { notifications } = usePlatform();
  const client = useQueryClient();
  const { data: access } = useQuery({
    // Asked again on each return to the app, since it is changed in the system's settings.
    queryKey: [KEY, useForeground()],
    queryFn: notifications.access,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });

  async function requestAccess() {
    await notifications.requestAccess();
    await client.invalidateQueries({ queryKey: [KEY] });
  }

  return { access, requestAccess };
}
