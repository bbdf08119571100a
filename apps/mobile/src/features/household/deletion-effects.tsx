import type { DeletionPreview, Entitlement, Losses } from '@pfs/core/api/account';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useProfile, useSession } from '../../hooks/use-session';
import { countOf, listOf } from '../../text/grammar';
import { Card } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { ToggleRow } from '../../ui/toggle-row';
import { fateOf, unsentChanges } from './household-text';
import { useSyncStatus } from './use-sync-status';

const STORES: Partial<Record<Entitlement['source'], string>> = {
  'app-store': 'the App Store',
  'play-store': 'Google Play',
};

function lossesInWords({ meals, entries, scans, photos }: Losses): string {
  const counts = [
    [meals, 'meal', 'meals'],
    [entries, 'care or health entry', 'care and health entries'],
    [scans, 'scan', 'scans'],
    [photos, 'photo', 'photos'],
  ] as const;
  return listOf(
    counts.filter(([count]) => count > 0).map(([count, one, many]) => countOf(count, one, many)),
  );
}

/** The server's preview can't count these, and one may be a dose or a new sensitivity. */
function UnsentNotice() {
  const unsent = unsentChanges(useSyncStatus());
  if (unsent === '') return null;
  return (
    <Notice
      tone="warning"
      title={`This device hasn’t sent ${unsent}`}
      message="The others will never get what isn’t sent, even a dose or a sensitivity. Sending needs Pro, with cloud backup on."
    />
  );
}

interface DeletionEffectsProps extends DeletionPreview {
  leaveRecords: boolean;
  onLeaveRecords: (leave: boolean) => void;
}

export function DeletionEffects({
  profile,
  losses,
  dosesKept,
  leaveRecords,
  onLeaveRecords,
}: DeletionEffectsProps) {
  const navigation = useNavigation();
  const hasCopy = useSession().keptStores.find(profile.user).lastHousehold !== null;
  const lost = lossesInWords(leaveRecords ? { ...losses, meals: 0, entries: 0 } : losses);
  const isShared = useProfile().household !== null && (profile.household?.members.length ?? 0) > 1;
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
      {isShared && <UnsentNotice />}
      <Card gap="sm">
        <Heading>Deleted for good</Heading>
        <Text>Your account, scans, photos and chat, and everything on this device.</Text>
        {!leaveRecords && (
          <Text>
            The meals, symptoms, vaccinations and other care that you logged, in any household.
          </Text>
        )}
      </Card>
      <Card gap="sm">
        <Heading>Other people</Heading>
        {profile.household && <Text>{fateOf(profile.household, profile)}</Text>}
        {lost !== '' && <Text variant="bodyStrong">People you have shared with lose {lost}.</Text>}
        {dosesKept > 0 && (
          <Text>
            They keep {countOf(dosesKept, 'dose')} of medicine that you logged, notes included,
            under no name, so that none is given twice.
          </Text>
        )}
        {!leaveRecords && (
          <Text>
            Anyone who left with a copy loses what you logged too. Each pet’s newest weight stays,
            under no name.
          </Text>
        )}
      </Card>
      <RowGroup>
        <ToggleRow
          as="checkbox"
          label="Leave the pets’ meals and care with them"
          detail="Under no name, symptoms and notes included, for anyone who shares the pets or left with a copy"
          value={leaveRecords}
          onChange={onLeaveRecords}
        />
      </RowGroup>
      <Card gap="sm">
        <Heading>The food catalogue</Heading>
        <Text>Labels that you confirmed stay in it, with no link to you.</Text>
      </Card>
      {hasCopy && (
        <RowGroup>
          <ListRow
            icon={Download}
            title="Export a copy first"
            onPress={() => navigation.navigate('DataExport')}
          />
        </RowGroup>
      )}
    </>
  );
}
