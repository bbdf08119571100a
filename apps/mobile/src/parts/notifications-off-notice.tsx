import BellOff from 'lucide-react-native/icons/bell-off';
import { usePlatform } from '../hooks/use-platform';
import { useNotificationAccess } from '../hooks/use-reminders';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

/** Says so when a phone's reminders can't reach the user outside the app. */
export function NotificationsOffNotice() {
  const { openSettings } = usePlatform().notifications;
  const { access, requestAccess } = useNotificationAccess();

  if (access !== 'denied' && access !== 'can-ask') return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message="Notifications are off for this app, so reminders show only on the Pets tab."
    >
      {access === 'denied' && openSettings ? (
        <Button label="Open settings" variant="plain" onPress={openSettings} />
      ) : (
        <Button label="Allow notifications" variant="plain" onPress={requestAccess} />
      )}
    </Notice>
  );
}
