import type { PetVerdict } from '@pfs/core/food/pet-verdicts';
import type { Reason } from '@pfs/core/food/reasons';
import { Fragment } from 'react';
import type { ShownScan } from '../../data/scans/scan-records';
import { useNewerRecords } from '../../hooks/use-records';
import { useOutsideTrial } from '../../hooks/use-slip-check';
import { PetAvatar } from '../../parts/pet-avatar';
import { countOf } from '../../text/grammar';
import { SCAN_DISCLAIMER } from '../../text/scans';
import { NOT_IN_TRIAL } from '../../text/trial';
import { VERDICT_NAMES } from '../../text/verdict-levels';
import { noteText, reasonText, suitableText, wordReason } from '../../text/verdicts';
import { Badge } from '../../ui/chip';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Note, Text } from '../../ui/text';
import { VerdictChip } from '../../ui/verdict-chip';

function ReasonLine({ reason }: { reason: Reason }) {
  const { before, bold, after } = wordReason(reason);
  return (
    <Text>
      {before}
      <Text variant="bodyStrong">{bold}</Text>
      {after}
    </Text>
  );
}

/** The rest go in smaller print, so that one pet's reasons don't push the next pet off the screen. */
function isMainReason(reason: Reason, rank: number): boolean {
  return rank === 0 || reason.level === 'avoid' || 'position' in reason;
}

function asSentence(reason: Reason): string {
  return reasonText(reason).replace(/\.?$/, '.');
}

function PetRow({ pet, verdict, food }: PetVerdict & ShownScan) {
  const outsideTrial = useOutsideTrial(pet.id, food);
  const { level, reasons, notes } = verdict;
  const main = reasons.filter(isMainReason);
  // A gap in the data adds nothing to an Avoid.
  const lesser = level === 'avoid' ? [] : reasons.filter((reason) => !main.includes(reason));
  const explanation =
    level === 'suitable' ? [suitableText(pet.sensitivities)] : main.map(reasonText);
  const remarks = [...lesser.map(asSentence), ...notes.map(noteText)];
  const spoken = [
    pet.name,
    VERDICT_NAMES[level],
    ...explanation,
    ...remarks,
    outsideTrial && NOT_IN_TRIAL,
  ];

  return (
    <Column accessible role="group" aria-label={spoken.filter(Boolean).join(', ')} gap="xs">
      <Row gap="sm" wrap spread>
        <Row>
          <PetAvatar pet={pet} size={36} />
          <Text variant="bodyStrong">{pet.name}</Text>
        </Row>
        <VerdictChip level={level} />
      </Row>
      {level === 'suitable' && <Text>{explanation}</Text>}
      {main.map((reason) => (
        <ReasonLine key={reasonText(reason)} reason={reason} />
      ))}
      {remarks.length > 0 && <Note>{remarks.join(' ')}</Note>}
      {outsideTrial && <Badge label={NOT_IN_TRIAL} tone="warning" />}
    </Column>
  );
}

export function Verdicts({ verdicts, ...shown }: ShownScan & { verdicts: PetVerdict[] }) {
  const { hiddenPets = 0 } = useNewerRecords() ?? {};
  return (
    <Card>
      {verdicts.map((petVerdict, index) => (
        <Fragment key={petVerdict.pet.id}>
          {index > 0 && <Divider />}
          <PetRow {...petVerdict} {...shown} />
        </Fragment>
      ))}
      {hiddenPets > 0 && (
        <Text color="warning">
          {countOf(hiddenPets, 'pet')} can’t be checked until you update the app.
        </Text>
      )}
      {verdicts.length + hiddenPets === 0 && <Text>Add a pet to see a verdict.</Text>}
      <Note>{SCAN_DISCLAIMER}</Note>
    </Card>
  );
}
