import BellOff from 'lucide-react-native/icons/bell-off';
import { usePlatform } from '../../hooks/use-platform';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useNotificationAccess } from './use-notification-access';

/** Says so when reminders can't reach the user outside the app. */
export function AccessNotice({ wanted }: { wanted: boolean }) {
  const { openSettings } = usePlatform().notifications;
  const { access, requestAccess } = useNotificationAccess();

  if (access === 'unavailable') {
    return (
      <Notice message="In a browser, reminders show on the Pets tab. The phone app also sends notifications." />
    );
  }
  if (!wanted || access === undefined || access === 'granted') return null;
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
