import type { Period } from '@pfs/core/reports/period';
import type { Stored } from '@pfs/core/sync/record-types';
import { useState } from 'react';
import { createPace, partOf } from '../../data/pace';
import { loadVetReport } from '../../data/vet-report';
import { useData } from '../../hooks/use-data';
import { useFormats, useToday } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { useForm } from '../../ui/form/use-form';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { pdfFile } from './pdf-file';
import { PdfNotices } from './pdf-notices';
import { lastDays, PeriodFields, periodSchema } from './period-fields';
import { useExport } from './use-export';
import { WithChosenPet, type ChosenPet } from './with-chosen-pet';

const TITLE = 'Export PDF';
const DEFAULT_DAYS = 30;
/** Of the time that a long report takes. */
const SHARE_FOR_READING = 0.5;

export function VetReportScreen({ route, navigation }: ScreenProps<'VetReport'>) {
  const { params } = route;
  return (
    <WithChosenPet
      title={TITLE}
      petId={params?.petId}
      onChoose={(petId) => navigation.replaceParams({ petId })}
    >
      {(chosen) => <ReportForm {...chosen} asked={params} />}
    </WithChosenPet>
  );
}

function useReportExport(pet: Stored<'pet'>, onProgress: (fraction: number) => void) {
  const { documents } = usePlatform();
  const data = useData();
  const formats = useFormats();
  const today = useToday();

  return useExport(async (period: Period) => {
    const pace = createPace(onProgress);
    const reading = partOf(pace, 0, SHARE_FOR_READING);
    const [{ reportPdf }, report, fonts] = await Promise.all([
      import('./pdfs'),
      loadVetReport(data, { ...period, pet, today }, formats.timeZone, reading),
      documents.loadReportFonts(),
    ]);
    const pdf = await reportPdf(report, {
      formats,
      fonts,
      pace: partOf(pace, SHARE_FOR_READING, 1),
    });
    return pdfFile(pet.name, `${period.firstDay}-to-${period.lastDay}`, pdf);
  });
}

interface ReportFormProps extends ChosenPet {
  /** A trial opens this screen with its own days. */
  asked?: Partial<Period>;
}

function ReportForm({ pet, asked, picker }: ReportFormProps) {
  const { documents } = usePlatform();
  const { gated } = useProGate();
  const today = useToday();
  const [fraction, setFraction] = useState(0);
  const exporting = useReportExport(pet, setFraction);
  const schema = periodSchema(today);
  const form = useForm({
    initialValues: schema.safeParse(asked).data ?? lastDays(DEFAULT_DAYS, today),
    schema,
    onSubmit(period) {
      setFraction(0);
      return Promise.resolve(exporting.mutate(period));
    },
  });
  const label = documents.delivery === 'share' ? 'Share PDF' : 'Download PDF';
  const footer = (
    <>
      {exporting.isPending && <ProgressBar label="Making the PDF" fraction={fraction} />}
      <Button label={label} busy={exporting.isPending} {...gated(form.submit)} />
    </>
  );

  return (
    <Screen title={TITLE} footer={footer}>
      <PdfNotices exporting={exporting} alternative="Export my data" />
      {picker}
      <PeriodFields form={form} petId={pet.id} />
      <Section title="What your vet gets">
        <RowGroup>
          <ListRow
            title="A one-page summary"
            detail="Diet, medicines, weight, any food trial, and symptoms charted against foods and doses"
          />
          <ListRow
            title="The full records"
            detail="Symptoms with photos, ingredients, the journal with your notes, and the care log"
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
