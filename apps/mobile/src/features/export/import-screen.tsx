import { MAX_EXPORT_BYTES, UnreadableFile, type FileFault } from '@pfs/core/sync/files/export-file';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ImportPreview } from '../../data/files/import-file';
import { useData } from '../../hooks/use-data';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useProfile } from '../../hooks/use-session';
import type { PickedFile } from '../../ports/documents';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Note, Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { gainsOf, Preview } from './import-preview';

const FAULTS: Record<FileFault, string> = {
  foreign:
    'This isn’t a file that the app can import. Choose the ZIP or JSON file from Export my data.',
  damaged: 'This file is damaged or cut short. Copy it again, or make a new export.',
  'too-large': 'This file is too large. The limit is 1 GB, with up to 500 MB of records.',
  newer: 'A newer version of the app made this file. Update the app to import it.',
};

function faultText(error: Error): string {
  const cause =
    error instanceof UnreadableFile
      ? FAULTS[error.fault]
      : 'Couldn’t read or store the file. Check that this device has free space.';
  return `${cause} Nothing was changed.`;
}

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { documents } = usePlatform();
  const { files, sync } = useData();
  const { isPro } = useProGate();
  const members = useProfile().household?.members ?? [];
  const [fraction, setFraction] = useState(0);

  const reading = useMutation({
    gcTime: 0,
    onMutate: () => setFraction(0),
    async mutationFn({ sizeBytes, read }: PickedFile) {
      if (sizeBytes > MAX_EXPORT_BYTES) throw new UnreadableFile('too-large');
      // The preview should know what the household has, and has deleted, if it can.
      await sync.check();
      return files.previewImport(
        await read(),
        members.map(({ id }) => id),
        setFraction,
      );
    },
  });
  const importing = useMutation({
    gcTime: 0,
    onMutate: () => setFraction(0),
    mutationFn: (preview: ImportPreview) => preview.apply(setFraction),
    onSuccess: () => showToast('Records imported'),
  });

  async function choose() {
    const picked = await documents.pick();
    if (picked === null) return;
    importing.reset();
    reading.mutate(picked);
  }

  const preview = reading.data;
  const error = reading.error ?? importing.error;
  const isBusy = reading.isPending || importing.isPending;
  const canImport = preview && gainsOf(preview).length > 0;
  const showPets = () => navigation.popTo('Tabs', { screen: 'Pets' });
  const footer = (
    <>
      {canImport && (
        <Button
          label="Import"
          busy={isBusy}
          onPress={() => importing.mutate(preview, { onSuccess: showPets })}
        />
      )}
      <Button
        label={reading.isIdle ? 'Choose a file' : 'Choose another file'}
        variant={canImport ? 'plain' : 'primary'}
        disabled={isBusy}
        onPress={choose}
      />
    </>
  );
  return (
    <Screen title="Import from a file" footer={footer}>
      <Text>
        Bring in a file from Export my data, with or without Pro. Nothing is doubled or removed.
      </Text>
      {isBusy && (
        <ProgressBar
          label={importing.isPending ? 'Importing' : 'Reading the file'}
          fraction={fraction}
        />
      )}
      {error && <Notice tone="danger" message={faultText(error)} />}
      {preview && <Preview preview={preview} />}
      {canImport && members.length > 1 && <Note>Your household will see these records too.</Note>}
      {canImport && !isPro && <Note>They stay on this device until Pro backs them up.</Note>}
    </Screen>
  );
}
