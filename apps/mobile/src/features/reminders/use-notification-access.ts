import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useForeground, usePlatform } from '../../hooks/use-platform';

const KEY = 'notification-access';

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
