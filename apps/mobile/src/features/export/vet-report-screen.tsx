import type { Period } from '@pfs/core/reports/vet-report';
import type { Stored } from '@pfs/core/sync/record-types';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { loadVetReport } from '../../data/vet-report';
import { useData } from '../../hooks/use-data';
import { useFormats, useToday } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { usePets } from '../../hooks/use-records';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Field } from '../../ui/form/field';
import { useForm } from '../../ui/form/use-form';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { PetPicker } from '../../ui/pet-picker';
import { Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { lastDays, PeriodFields, periodSchema } from './period-fields';
import { EXPORT_FAILED, useExport } from './use-export';

const TITLE = 'Export PDF';
const DEFAULT_DAYS = 30;
const MISSING_CHARACTERS_SHOWN = 12;

export function VetReportScreen({ route, navigation }: ScreenProps<'VetReport'>) {
  const pets = usePets();
  const { gated } = useProGate();
  const pet = pets.data?.find(({ id }) => id === route.params?.petId) ?? pets.data?.[0];

  if (!pets.data || !pet) {
    const action = { label: 'Add a pet', ...gated(() => navigation.navigate('PetForm')) };
    return (
      <Screen title={TITLE}>
        <Loaded query={pets}>
          {() => <EmptyState icon={FileText} title="A report needs a pet" action={action} />}
        </Loaded>
      </Screen>
    );
  }
  const picker = (
    <PetPicker
      pets={pets.data}
      chosenId={pet.id}
      onChoose={(petId) => navigation.setParams({ petId })}
    />
  );
  return <ReportForm pet={pet} picker={picker} />;
}

function useReportExport(pet: Stored<'pet'>) {
  const { documents } = usePlatform();
  const { records } = useData();
  const formats = useFormats();
  const today = useToday();

  return useExport(async (period: Period) => {
    const [{ reportPdf }, report, fonts] = await Promise.all([
      import('./report/report-pdf'),
      loadVetReport(records, { ...period, pet, today }, formats.timeZone),
      documents.loadReportFonts(),
    ]);
    const { bytes, missingCharacters } = await reportPdf(report, formats, fonts);
    const nameWords = pet.name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    const name = `${[...nameWords, period.firstDay, 'to', period.lastDay].join('-')}.pdf`;
    return { name, mimeType: 'application/pdf' as const, content: bytes, missingCharacters };
  });
}

function ReportForm({ pet, picker }: { pet: Stored<'pet'>; picker: ReactNode }) {
  const { documents } = usePlatform();
  const { gated } = useProGate();
  const today = useToday();
  const exporting = useReportExport(pet);
  const form = useForm({
    initialValues: lastDays(DEFAULT_DAYS, today),
    schema: periodSchema(today),
    onSubmit: (period) => Promise.resolve(exporting.mutate(period)),
  });
  const missing = exporting.data?.missingCharacters.slice(0, MISSING_CHARACTERS_SHOWN) ?? [];
  const label = documents.delivery === 'share' ? 'Share PDF' : 'Download PDF';

  return (
    <Screen
      title={TITLE}
      footer={<Button label={label} busy={exporting.isPending} {...gated(form.submit)} />}
    >
      {exporting.isError && <Notice tone="danger" message={EXPORT_FAILED} />}
      {missing.length > 0 && (
        <Notice
          tone="warning"
          title="Some characters are shown as codes"
          message={`The report’s font lacks ${missing.join(' ')}. “Export my data” keeps every character.`}
        />
      )}
      <Field label="Pet">{picker}</Field>
      <PeriodFields form={form} petId={pet.id} />
      <Section title="What your vet gets">
        <RowGroup>
          <ListRow
            title="A one-page summary"
            detail="Profile, sensitivities, current foods, weight, reactions against food changes and vaccinations due"
          />
          <ListRow
            title="The full records"
            detail="Ingredients, any food trial, the journal with your notes, and the care log"
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
