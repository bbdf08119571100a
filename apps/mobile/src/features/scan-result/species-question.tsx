import { correctFields } from '@pfs/core/reading/scan/corrections';
import { speciesSchema, type Species } from '@pfs/core/values/species';
import type { ShownScan } from '../../data/scans/scan-records';
import { useProGate } from '../../hooks/use-pro-gate';
import { SPECIES_NAMES } from '../../text/pets';
import { FOOD_KINDS } from '../../text/scans';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { useScanEdits } from './use-scan-edits';

export function SpeciesQuestion(shown: ShownScan) {
  const { edit } = useScanEdits(shown);
  const { gated } = useProGate();
  const answer = (species: Species) =>
    gated(() => edit((scan) => correctFields(scan, { species })));
  return (
    <Row gap="sm" wrap spread>
      <Heading>Dog or cat food?</Heading>
      <Row gap="sm">
        {speciesSchema.options.map((species) => (
          <Button
            key={species}
            label={SPECIES_NAMES[species]}
            spokenLabel={FOOD_KINDS[species]}
            variant="secondary"
            {...answer(species)}
          />
        ))}
      </Row>
    </Row>
  );
}
