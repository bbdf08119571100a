import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';
import { useData } from '../../hooks/use-data';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { usePlatform } from '../../hooks/use-platform';
import { useProfile } from '../../hooks/use-session';
import { countOf } from '../../text/grammar';
import { Icon } from '../../ui/icon';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Note, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import {
  everythingAsJson,
  everythingWithPhotos,
  recordsAsCsv,
  type ExportSource,
} from './data-files';
import { EXPORT_FAILED, useExport } from './use-export';

const FILES = [
  {
    title: 'Everything, with photos',
    detail: 'One file, to keep or to import on another phone',
    icon: FileArchive,
    name: 'records.zip',
    mimeType: 'application/zip',
    write: everythingWithPhotos,
  },
  {
    title: 'Everything (JSON)',
    detail: 'The records without photos, for other programs',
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
  {
    title: 'Symptoms (CSV)',
    detail: 'Signs, stools and reactions to meals, for a spreadsheet',
    icon: FileSpreadsheet,
    name: 'symptoms.csv',
    mimeType: 'text/csv',
    onlyWith: 'symptom',
    write: (source: ExportSource) => recordsAsCsv('symptom', source),
  },
  {
    title: 'Medicine doses (CSV)',
    detail: 'What was given or skipped, when and by whom, for a spreadsheet',
    icon: FileSpreadsheet,
    name: 'doses.csv',
    mimeType: 'text/csv',
    onlyWith: 'dose',
    write: (source: ExportSource) => recordsAsCsv('dose', source),
  },
] as const;

/** Leaves out the files of features that this household doesn't use. */
function useOfferedFiles() {
  const { data: unused } = useLiveQuery({
    key: ['unused-export-files'],
    load: ({ records }) =>
      Promise.all(
        FILES.map(
          async (file) =>
            'onlyWith' in file && (await records.list(file.onlyWith, { limit: 1 })).length === 0,
        ),
      ),
  });
  return FILES.filter((file, index) => !(unused?.[index] ?? 'onlyWith' in file));
}

export function DataExportScreen() {
  const files = useOfferedFiles();
  const { clock, documents } = usePlatform();
  const source = { data: useData(), profile: useProfile(), formats: useFormats() };
  const today = useToday();
  const colors = useColors();
  const exporting = useExport(
    async ({ name, mimeType, write }: (typeof FILES)[number], complete) => {
      const written = await write({ ...source, now: clock.now(), complete });
      const contents =
        typeof written === 'string' ? { content: written, missingPhotos: 0 } : written;
      return {
        name: `${today}-pet-${complete ? '' : 'incomplete-'}${name}`,
        mimeType,
        ...contents,
      };
    },
  );
  const { missingPhotos = 0 } = exporting.data ?? {};

  const ready = (
    <Icon glyph={documents.delivery === 'share' ? Share : Download} color="textMuted" size={20} />
  );
  const busy = <ActivityIndicator aria-label="Exporting" color={colors.accent} />;

  return (
    <Screen title="Export my data">
      <Text>Take a copy of your records at any time, with or without Pro.</Text>
      <RowGroup>
        {files.map((file) => (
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
      {missingPhotos > 0 && (
        <Notice
          tone="warning"
          message={`The file lacks ${countOf(missingPhotos, 'photo')} that this device couldn’t fetch.`}
        />
      )}
      <Note>The files hold the records on this device, your household’s shared ones too.</Note>
    </Screen>
  );
}
