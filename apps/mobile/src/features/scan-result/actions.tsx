import { chosenPets } from '@pfs/core/food/pet-verdicts';
import { needsName } from '@pfs/core/reading/scan/corrections';
import { useNavigation } from '@react-navigation/native';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ShownScan } from '../../data/scans/scan-records';
import { useDeleteScan } from '../../hooks/use-delete-scan';
import { useProGate } from '../../hooks/use-pro-gate';
import { usePets } from '../../hooks/use-records';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { NameSheet } from './name-sheet';
import { useScanEdits } from './use-scan-edits';

export function ActionBar(shown: ShownScan) {
  const { scanId, scan } = shown;
  const navigation = useNavigation();
  const { isPro, gated } = useProGate();
  const { accept, edit } = useScanEdits(shown);
  const [firstPet, ...otherPets] = chosenPets(scan.petIds, usePets().data ?? []);
  const petId = otherPets.length === 0 ? firstPet?.id : undefined;
  const [naming, setNaming] = useState(false);

  async function save() {
    if (await edit((current) => ({ ...current, saved: true }))) setNaming(needsName(scan));
  }

  async function logAsMeal() {
    if (await accept()) navigation.navigate('LogEntry', { scanId, petId });
  }

  async function ask() {
    if (await accept())
      navigation.navigate(
        'Tabs',
        { screen: 'Assistant', params: { scanId, petId } },
        { pop: true },
      );
  }

  return (
    <Row gap="sm" wrap>
      {scan.saved ? (
        <Button
          label="Saved"
          spokenLabel="Saved, open saved scans"
          icon={BookmarkCheck}
          variant="plain"
          grow
          onPress={() => navigation.navigate('SavedScans', undefined, { pop: true })}
        />
      ) : (
        <Button label="Save" grow {...gated(save)} />
      )}
      <Button label="Log as meal" variant="secondary" {...gated(logAsMeal)} />
      {/* The locks widen the buttons, and push this one onto a line of its own. */}
      <Button
        label="Ask"
        spokenLabel="Ask the assistant"
        variant="secondary"
        grow={!isPro}
        {...gated(ask)}
      />
      {naming && <NameSheet shown={shown} occasion="saving" onClose={() => setNaming(false)} />}
    </Row>
  );
}

export function DeleteScan({ scanId }: { scanId: string }) {
  const navigation = useNavigation();
  const deleteScan = useDeleteScan();

  async function remove() {
    if (await deleteScan(scanId)) navigation.goBack();
  }

  return <Button label="Delete scan" icon={Trash} variant="danger" onPress={remove} />;
}
