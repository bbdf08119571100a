import type { DayAmount } from '@pfs/core/diary/feeding/day-amount';
import type { PetVerdict } from '@pfs/core/food/pet-verdicts';
import { lacksOnlyFigures } from '@pfs/core/food/verdict';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../hooks/use-formats';
import { dayAmountText } from '../../text/analysis';
import { answerOf, answerTexts } from '../../text/answer';
import { SCAN_DISCLAIMER } from '../../text/scans';
import { plainText } from '../../text/verdicts';
import { Badge, type Tone } from '../../ui/chip';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Note, Text } from '../../ui/text';
import { VerdictChip } from '../../ui/verdict-chip';

interface VerdictRowProps extends PetVerdict {
  avatar: ReactNode;
  amount: DayAmount | null;
  badges?: { label: string; tone?: Tone }[];
  /** Buttons. They stand outside the row, which a screen reader hears as one item. */
  children?: ReactNode;
}

export function VerdictRow({
  pet,
  verdict,
  avatar,
  amount,
  badges = [],
  children,
}: VerdictRowProps) {
  const formats = useFormats();
  const { lines, remarks } = answerOf({ pet, verdict });
  const amounts = amount ? [dayAmountText(amount, formats)] : [];
  const spoken = [
    pet.name,
    ...answerTexts({ pet, verdict }),
    ...amounts,
    ...badges.map(({ label }) => label),
  ];

  return (
    <>
      <Column gap="xs">
        <Column accessible role="group" aria-label={spoken.join(', ')} gap="xs">
          <Row gap="sm" wrap>
            <Row gap="sm" grow style={styles.name}>
              {avatar}
              <Text variant="bodyStrong">{pet.name}</Text>
            </Row>
            <VerdictChip level={verdict.level} quiet={lacksOnlyFigures(verdict)} />
          </Row>
          {lines.map((line) => (
            <Text key={plainText(line)}>
              {line.before}
              <Text variant="bodyStrong">{line.bold}</Text>
              {line.after}
            </Text>
          ))}
          {remarks.length > 0 && <Note>{remarks.join(' ')}</Note>}
          {amount && <Note>{amounts}</Note>}
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Column>
        {children}
      </Column>
      <Divider />
    </>
  );
}

export function VerdictCard({ children }: { children: ReactNode }) {
  return (
    <Card>
      {children}
      <Note>{SCAN_DISCLAIMER}</Note>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
