import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import { ModelConsentSection } from '../../features/assistant/model-consent-section';
import { BackupSection } from '../../features/household/backup-section';
import { SignOutRow } from '../../features/household/sign-out-row';
import { SubscriptionSection } from '../../features/paywall/subscription-section';
import { UnitsSection } from '../../features/settings/units-section';
import { VetsSection } from '../../features/vets/vets-section';
import { useProGate } from '../../hooks/use-pro-gate';
import { useProfile } from '../../hooks/use-session';
import { SitterSheetRow } from '../../parts/sitter-sheet-row';
import type { ScreenProps } from '../../routes';
import { GENERAL_DISCLAIMER } from '../../text/app';
import { countOf } from '../../text/grammar';
import { LegalLinks } from '../../ui/legal-links';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Note } from '../../ui/text';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { household } = useProfile();
  const { gated } = useProGate();
  const householdDetail = household
    ? `${household.name} · ${countOf(household.members.length, 'member')}`
    : undefined;

  return (
    <Screen title="Settings">
      <SubscriptionSection />
      <RowGroup>
        <ListRow
          icon={Users}
          title="Household"
          detail={householdDetail}
          onPress={() => navigation.navigate('Household')}
        />
        <ListRow icon={Bell} title="Reminders" onPress={() => navigation.navigate('Reminders')} />
      </RowGroup>
      <BackupSection />
      <VetsSection />
      <UnitsSection />
      <ModelConsentSection />
      <Section title="Your data">
        <RowGroup>
          <ListRow
            icon={FileText}
            title="Export PDF"
            detail="A report for your vet"
            {...gated(() => navigation.navigate('VetReport'))}
          />
          <SitterSheetRow />
          <ListRow
            icon={Download}
            title="Export my data"
            detail="One file with photos, JSON or CSV"
            onPress={() => navigation.navigate('DataExport')}
          />
          <ListRow
            icon={Upload}
            title="Import from a file"
            onPress={() => navigation.navigate('Import')}
          />
        </RowGroup>
      </Section>
      <Section title="Account">
        <RowGroup>
          <SignOutRow />
          <ListRow
            danger
            icon={Trash}
            title="Delete account and data"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </Section>
      <Note>{GENERAL_DISCLAIMER}</Note>
      <LegalLinks />
    </Screen>
  );
}
