import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import { useProfile, useSession } from '../../hooks/use-session';
import { IconButton } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { Page } from '../../ui/page';
import { useEraseDevice } from './use-erase-device';

/** For a user who is in no household, and so has no Settings. */
export function AccountScreen({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const session = useSession();
  const dialog = useDialog();
  const { user } = useProfile();
  const eraseDevice = useEraseDevice();
  const { lastHousehold } = session.keptStores.find(user);

  async function erase() {
    const agreed = await dialog.confirm({
      title: 'Erase your records from this device?',
      message: 'You’re in no household, so you have no cloud copy to fetch them from again.',
      confirmLabel: 'Erase and sign out',
      danger: true,
    });
    if (!agreed) return;
    await session.signOut();
    await eraseDevice('Erased from this device');
  }

  return (
    <Page
      title="Your account and data"
      leading={<IconButton label="Back" icon={ChevronLeft} onPress={onClose} />}
    >
      {lastHousehold && (
        <Section title={`This device’s copy of ${lastHousehold.name}`}>
          <RowGroup>
            <ListRow
              icon={Download}
              title="Export my data"
              onPress={() => navigation.navigate('DataExport')}
            />
            <ListRow danger icon={Eraser} title="Erase from this device" onPress={erase} />
          </RowGroup>
        </Section>
      )}
      <Section title="Account">
        <RowGroup>
          <ListRow
            danger
            icon={Trash}
            title="Delete account and data"
            detail={user.email}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </Section>
    </Page>
  );
}
