import type { PetVerdict } from '@pfs/core/food/pet-verdicts';
import { lacksOnlyFigures } from '@pfs/core/food/verdict';
import { StyleSheet } from 'react-native';
import { briefAnswer } from '../text/answer';
import { VERDICT_NAMES } from '../text/verdict-levels';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { VerdictChip } from '../ui/verdict-chip';

/** What `VerdictLines` shows, for the name of the row that holds it. */
export function spokenVerdicts(verdicts: PetVerdict[]): string {
  return verdicts
    .map((each) => `${each.pet.name}: ${VERDICT_NAMES[each.verdict.level]}, ${briefAnswer(each)}`)
    .join(', ');
}

/** One pet a line, for a food in a list. */
export function VerdictLines({ verdicts }: { verdicts: PetVerdict[] }) {
  return verdicts.map(({ pet, verdict }) => (
    <Row key={pet.id} gap="xs" wrap>
      <Column gap="none" grow style={styles.words}>
        <Text variant="secondaryStrong">{pet.name}</Text>
        <Text variant="caption" color="textMuted">
          {briefAnswer({ pet, verdict })}
        </Text>
      </Column>
      <VerdictChip level={verdict.level} quiet={lacksOnlyFigures(verdict)} />
    </Row>
  ));
}

const styles = StyleSheet.create({ words: { flexBasis: 96 } });
