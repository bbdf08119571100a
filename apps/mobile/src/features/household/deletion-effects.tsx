import type { Entitlement } from '@pfs/core/api/account';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useProfile } from '../../hooks/use-session';
import { Card } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { fateOf } from './household-text';
import { useHousehold } from './use-household';

const STORES: Partial<Record<Entitlement['source'], string>> = {
  'app-store': 'the App Store',
  'play-store': 'Google Play',
};

export function DeletionEffects() {
  const navigation = useNavigation();
  const profile = useProfile();
  const household = useHousehold();
  const store = STORES[profile.entitlement.source];

  return (
    <>
      {store && (
        <Notice
          tone="warning"
          title="Cancel your subscription too"
          message={`Deleting your account doesn’t stop the payments. Cancel them in ${store}.`}
        />
      )}
      <Card gap="sm">
        <Heading>Deleted for good</Heading>
        <Text>Your account, scans, photos and chat, and everything on this device.</Text>
        <Text>
          Every meal, walk, weight, itch score and vaccination that you logged, in any household.
        </Text>
      </Card>
      <Card gap="sm">
        <Heading>Your household</Heading>
        <Text>{fateOf(household, profile)}</Text>
      </Card>
      <Card gap="sm">
        <Heading>The food catalogue</Heading>
        <Text>Labels that you confirmed stay in it, with no link to you.</Text>
      </Card>
      <RowGroup>
        <ListRow
          icon={Download}
          title="Export a copy first"
          onPress={() => navigation.navigate('DataExport')}
        />
      </RowGroup>
    </>
  );
}
