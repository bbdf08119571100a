import { foodName } from '@pfs/core/food/food-name';
import { judgeFood } from '@pfs/core/food/verdict';
import type { Pet } from '@pfs/core/pets/pet';
import type { Scan } from '@pfs/core/reading/scan/scan';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useToday } from '../../hooks/use-formats';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Note, Text } from '../../ui/text';
import { VerdictChip } from '../../ui/verdict-chip';

interface ScanInQuestionProps {
  scan: Scan;
  pet: Pet;
  onRemove: () => void;
}

/** The app's own verdict stays in sight, whatever a model says about the food. */
export function ScanInQuestion({ scan, pet, onRemove }: ScanInQuestionProps) {
  const today = useToday();
  const { level } = useMemo(() => judgeFood(scan, pet, today), [scan, pet, today]);
  return (
    <Row gap="sm">
      <Column gap="xs" grow>
        <Text variant="secondaryStrong" numberOfLines={1}>
          About {foodName(scan.product)}
        </Text>
        <Row gap="sm" wrap>
          <VerdictChip level={level} />
          <Note>for {pet.name}</Note>
        </Row>
      </Column>
      <IconButton label="Stop asking about this scan" icon={X} onPress={onRemove} />
    </Row>
  );
}
