import { MAX_NOTE_LENGTH } from '@pfs/core/diary/feeding/meal';
import { withNotes, type SitterNotes, type SitterSheet } from '@pfs/core/reports/sitter-sheet';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { loadSitterNotes, saveSitterNotes } from '../../../data/sitter-notes';
import { loadSitterSheet } from '../../../data/sitter-sheet';
import { TimeFields } from '../../../fields/time-fields';
import { useData } from '../../../hooks/use-data';
import { useFormats, useToday } from '../../../hooks/use-formats';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { useOpeningQuery } from '../../../hooks/use-opening-query';
import { usePlatform } from '../../../hooks/use-platform';
import { useProGate } from '../../../hooks/use-pro-gate';
import type { ScreenProps } from '../../../routes';
import { STORAGE_FAILED } from '../../../text/saving';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/form/text-field';
import { Card, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Loaded } from '../../../ui/states';
import { showToast } from '../../../ui/toast';
import { PdfNotices } from '../pdf-notices';
import { WithChosenPet, type ChosenPet } from '../with-chosen-pet';
import { clashes } from './meals';
import { SheetPreview } from './sheet-preview';
import { sitterContent } from './sitter-content';
import { useSheetSharing } from './use-sheet-sharing';

const TITLE = 'Sheet for the sitter';

export function SitterSheetScreen({ route, navigation }: ScreenProps<'SitterSheet'>) {
  return (
    <WithChosenPet
      title={TITLE}
      petId={route.params?.petId}
      onChoose={(petId) => navigation.setParams({ petId })}
    >
      {(chosen) => <PetsSheet {...chosen} />}
    </WithChosenPet>
  );
}

function PetsSheet({ pet, picker }: ChosenPet) {
  const { timeZone } = useFormats();
  const today = useToday();
  const notes = useOpeningQuery(['sitter-notes', pet.id], ({ local }) =>
    loadSitterNotes(local, pet.id),
  );
  const sheet = useLiveQuery({
    key: ['sitter-sheet', pet, today, timeZone],
    load: (data) => loadSitterSheet(data, pet, today, timeZone),
    keepPrevious: true,
  });
  if (sheet.data && notes.data)
    return <SheetEditor pet={pet} picker={picker} recorded={sheet.data} savedNotes={notes.data} />;
  return (
    <Screen title={TITLE}>
      {picker}
      <Loaded query={sheet}>{() => <Loaded query={notes}>{() => null}</Loaded>}</Loaded>
    </Screen>
  );
}

function SheetEditor({
  pet,
  picker,
  recorded,
  savedNotes,
}: ChosenPet & { recorded: SitterSheet; savedNotes: SitterNotes }) {
  const { documents } = usePlatform();
  const { local } = useData();
  const { gated } = useProGate();
  const formats = useFormats();
  const [notes, setNotes] = useState(savedNotes);
  const { exporting, messaging } = useSheetSharing(pet);
  const sheet = withNotes(recorded, notes);

  function edit(change: Partial<SitterNotes>) {
    const edited = { ...notes, ...change };
    setNotes(edited);
    saveSitterNotes(local, pet.id, edited).catch(() => showToast(STORAGE_FAILED));
  }

  const footer = (
    <Row wrap gap="sm">
      <Button
        grow
        label="Share as text"
        busy={messaging.isPending}
        variant="secondary"
        {...gated(() => messaging.mutate(notes))}
      />
      <Button
        label={documents.delivery === 'share' ? 'Share PDF' : 'Download PDF'}
        grow
        busy={exporting.isPending}
        {...gated(() => exporting.mutate(notes))}
      />
    </Row>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <PdfNotices exporting={exporting} alternative="Share as text" />
      {picker}
      <Omissions petId={pet.id} sheet={sheet} />
      <Card flush>
        <TimeFields
          label="Meal times"
          times={sheet.mealTimes}
          nameOf={(index) => `Meal ${index + 1}`}
          onChange={(times) => edit({ mealTimes: times })}
        />
      </Card>
      <TextField
        label="Note for the sitter"
        hint="Your phone number, where the food is, walks. Kept on this device."
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={notes.note}
        onChangeText={(note) => edit({ note })}
      />
      <SheetPreview content={sitterContent(sheet, formats)} />
    </Screen>
  );
}

/** What the owner should mend before handing the sheet over. */
function Omissions({ petId, sheet }: { petId: string; sheet: SitterSheet }) {
  const navigation = useNavigation();
  const planFaults = [
    ...clashes(sheet),
    ...(sheet.usual ? [] : ['The sheet can’t say what or how much to feed.']),
  ];
  return (
    <>
      {planFaults.length > 0 && (
        <Notice tone="warning" title="Check the plan first" message={planFaults.join('\n')}>
          <Button
            label="Open the plan"
            variant="secondary"
            onPress={() => navigation.navigate('PetDetail', { petId, segment: 'plan' })}
          />
        </Notice>
      )}
      {sheet.vets.length === 0 && (
        <Notice tone="warning" message="The sheet has no vet to call.">
          <Button
            label="Add your vet"
            variant="secondary"
            onPress={() => navigation.navigate('VetForm')}
          />
        </Notice>
      )}
    </>
  );
}
