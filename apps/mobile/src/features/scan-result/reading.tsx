import { chosenPets, judgeForPets } from '@pfs/core/food/pet-verdicts';
import { hasIngredients, type Scan } from '@pfs/core/reading/scan/scan';
import type { Stored } from '@pfs/core/sync/record-types';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, useState } from 'react';
import { useToday } from '../../hooks/use-formats';
import { usePets } from '../../hooks/use-records';
import { listOf } from '../../text/grammar';
import { Button } from '../../ui/button';
import { Badge } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { SyncMark } from '../../ui/sync-mark';
import { Analysis, MissingData } from './analysis';
import { Confirmation } from './confirmation';
import { Ingredients } from './ingredients';
import { SourceCredit, SourceLine } from './source';
import { SpeciesQuestion } from './species-question';
import { usePhotographLabel } from './use-photograph-label';
import { Verdicts } from './verdicts';

interface ReadingProps {
  scanId: string;
  scan: Scan;
  standing: Stored<'scan'>['syncState'] | 'provisional';
}

export function Reading({ scanId, scan, standing }: ReadingProps) {
  const today = useToday();
  const { data: pets } = usePets();
  const photographLabel = usePhotographLabel(scanId);
  const [forAllPets, setForAllPets] = useState(false);
  const verdicts = useMemo(
    () => pets && judgeForPets(scan, forAllPets ? pets : chosenPets(scan.petIds, pets), today),
    [scan, pets, forAllPets, today],
  );
  if (!pets || !verdicts) return null;

  const otherNames = pets
    .filter((pet) => !verdicts.some((shown) => shown.pet === pet))
    .map(({ name }) => name);
  const shown = { scanId, scan };
  return (
    <>
      <Row gap="sm" stacks spread>
        <SourceLine scan={scan} />
        {standing === 'provisional' && <Badge label="Provisional" icon={Clock} />}
      </Row>
      {scan.product.species === null && hasIngredients(scan) && scan.origin !== 'food-photo' && (
        <SpeciesQuestion scanId={scanId} />
      )}
      <Verdicts {...shown} verdicts={verdicts} />
      {(!hasIngredients(scan) || scan.origin === 'food-photo') && (
        <Button label="Photograph the label" icon={Camera} {...photographLabel} />
      )}
      {otherNames.length > 0 && (
        <Button
          label={`Check for ${listOf(otherNames)} too`}
          variant="plain"
          onPress={() => setForAllPets(true)}
        />
      )}
      <MissingData {...shown} />
      <Ingredients {...shown} verdicts={verdicts} />
      <Analysis product={scan.product} />
      <Confirmation {...shown} />
      <SourceCredit scan={scan} />
      {standing !== 'provisional' && <SyncMark state={standing} />}
    </>
  );
}
