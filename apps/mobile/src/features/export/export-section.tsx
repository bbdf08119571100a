import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useProGate } from '../../hooks/use-pro-gate';
import { ListRow, RowGroup, Section } from '../../ui/list-row';

export function ExportSection() {
  const navigation = useNavigation();
  const { gated } = useProGate();
  return (
    <Section title="Export">
      <RowGroup>
        <ListRow
          icon={FileText}
          title="Export PDF"
          detail="A report for your vet"
          {...gated(() => navigation.navigate('VetReport'))}
        />
        <ListRow
          icon={Download}
          title="Export my data"
          detail="JSON and spreadsheets"
          onPress={() => navigation.navigate('DataExport')}
        />
      </RowGroup>
    </Section>
  );
}
