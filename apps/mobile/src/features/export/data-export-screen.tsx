import Download from 'lucide-react-native/icons/download';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';
import { useData } from '../../hooks/use-data';
import { useFormats, useToday } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useProfile } from '../../hooks/use-session';
import { Icon } from '../../ui/icon';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Note, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { everythingAsJson, recordsAsCsv, type ExportSource } from './data-files';
import { EXPORT_FAILED, useExport } from './use-export';

const FILES = [
  {
    title: 'Everything (JSON)',
    detail: 'Pets, scans, plans, meals, care, trials, your chat, training and drafts',
    icon: FileBraces,
    name: 'records.json',
    mimeType: 'application/json',
    write: everythingAsJson,
  },
  {
    title: 'Meals (CSV)',
    detail: 'Foods, amounts, reactions and notes, for a spreadsheet',
    icon: FileSpreadsheet,
    name: 'meals.csv',
    mimeType: 'text/csv',
    write: (source: ExportSource) => recordsAsCsv('meal', source),
  },
  {
    title: 'Care (CSV)',
    detail: 'Walks, weights and vaccinations, for a spreadsheet',
    icon: FileSpreadsheet,
    name: 'care.csv',
    mimeType: 'text/csv',
    write: (source: ExportSource) => recordsAsCsv('care', source),
  },
] as const;

export function DataExportScreen() {
  const { clock, documents } = usePlatform();
  const source = { data: useData(), profile: useProfile(), formats: useFormats() };
  const today = useToday();
  const colors = useColors();
  const exporting = useExport(async ({ name, mimeType, write }: (typeof FILES)[number]) => ({
    name: `${today}-pet-${name}`,
    mimeType,
    content: await write({ ...source, now: clock.now() }),
  }));

  const ready = (
    <Icon glyph={documents.delivery === 'share' ? Share : Download} color="textMuted" size={20} />
  );
  const busy = <ActivityIndicator aria-label="Exporting" color={colors.accent} />;

  return (
    <Screen title="Export my data">
      <Text>Take a copy of your records at any time, with or without Pro.</Text>
      <RowGroup>
        {FILES.map((file) => (
          <ListRow
            key={file.name}
            title={file.title}
            detail={file.detail}
            icon={file.icon}
            trailing={exporting.isPending && exporting.variables === file ? busy : ready}
            onPress={() => exporting.isPending || exporting.mutate(file)}
          />
        ))}
      </RowGroup>
      {exporting.isError && <Notice tone="danger" message={EXPORT_FAILED} />}
      <Note>
        The files hold the records on this device, your household’s shared ones too. Photos are not
        included.
      </Note>
    </Screen>
  );
}
