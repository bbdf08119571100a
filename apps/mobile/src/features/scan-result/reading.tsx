import { chosenPets, judgeForPets } from '@pfs/core/food/pet-verdicts';
import { hasIngredients } from '@pfs/core/food/product';
import type { Stored } from '@pfs/core/sync/record-types';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, useState } from 'react';
import type { ShownScan } from '../../data/scans/scan-records';
import { useToday } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { usePets } from '../../hooks/use-records';
import { listOf } from '../../text/grammar';
import { Button } from '../../ui/button';
import { Badge } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { SyncMark } from '../../ui/sync-mark';
import { Alternatives } from './alternatives';
import { Analysis } from './analysis';
import { Confirmation } from './confirmation';
import { Glance } from './glance';
import { IngredientsForHousehold } from './ingredients-for-household';
import { MissingData } from './missing-data';
import { MissingPrint } from './missing-print';
import { MoreActions } from './more-actions';
import { PhotoActions } from './photo-actions';
import { SourceCredit, SourceLine } from './source';
import { SourceList } from './source-list';
import { SpeciesQuestion } from './species-question';
import { usePhotographLabel } from './use-photograph-label';
import { useScanEdits } from './use-scan-edits';
import { Verdicts } from './verdicts';

interface ReadingProps {
  shown: ShownScan;
  standing: Stored<'scan'>['syncState'] | 'provisional';
}

export function Reading({ shown, standing }: ReadingProps) {
  const { scanId, scan, food } = shown;
  const today = useToday();
  const { data: pets } = usePets();
  const photographLabel = usePhotographLabel(scanId);
  const { isPro } = useProGate();
  const { edit } = useScanEdits(shown);
  const [forAllPets, setForAllPets] = useState(false);
  const verdicts = useMemo(
    () => pets && judgeForPets(food, forAllPets ? pets : chosenPets(scan.petIds, pets), today),
    [scan, food, pets, forAllPets, today],
  );
  if (!pets || !verdicts) return null;

  const otherNames = pets
    .filter((pet) => !verdicts.some((shown) => shown.pet === pet))
    .map(({ name }) => name);

  // Without Pro the scan can't be changed, but its verdicts can still be seen.
  const checkForAll = () =>
    isPro ? edit((seen) => ({ ...seen, petIds: pets.map(({ id }) => id) })) : setForAllPets(true);
  return (
    <>
      <Row gap="sm" stacks spread>
        <SourceLine scan={scan} />
        {standing === 'provisional' && <Badge label="Provisional" icon={Clock} />}
      </Row>
      {food.product.species === null && hasIngredients(food) && food.origin !== 'food-photo' && (
        <SpeciesQuestion {...shown} />
      )}
      <Verdicts {...shown} verdicts={verdicts} />
      {food.product.doubts.includes('missing-print') && <MissingPrint {...shown} />}
      {(!hasIngredients(food) || food.origin === 'food-photo') && (
        <Button label="Photograph the label" icon={Camera} {...photographLabel} />
      )}
      {otherNames.length > 0 && (
        <Button
          label={`Check for ${listOf(otherNames)} too`}
          variant="plain"
          onPress={checkForAll}
        />
      )}
      <MissingData {...shown} />
      <Alternatives food={food} verdicts={verdicts} />
      <Glance food={food} />
      <IngredientsForHousehold product={food.product} verdicts={verdicts} pets={pets}>
        <PhotoActions {...shown} />
      </IngredientsForHousehold>
      <Analysis food={food} />
      <Confirmation {...shown} />
      <MoreActions {...shown} verdicts={verdicts} />
      <SourceList {...shown} />
      <SourceCredit scan={scan} />
      {standing !== 'provisional' && <SyncMark state={standing} />}
    </>
  );
}
