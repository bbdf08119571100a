import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Row } from '../../ui/layout';
import { Heading, Note, Text } from '../../ui/text';
import { space, useColors, useLargeText } from '../../ui/theme';

export interface Cell {
  /** The cell's content in words, for a screen reader. */
  spoken: string;
  content: ReactNode;
}

interface CompareRowProps {
  label: string;
  foodNames: string[];
  cells: Cell[];
  differs: boolean;
}

/** With large text the columns become a list, and each value names its food. */
export function CompareRow({ label, foodNames, cells, differs }: CompareRowProps) {
  const colors = useColors();
  const listed = useLargeText();
  return (
    <Card gap="xs" style={[styles.card, differs && { backgroundColor: colors.accentSoft }]}>
      <Row wrap spread gap="xs">
        <Heading variant="secondaryStrong">{label}</Heading>
        {differs && (
          <Text variant="caption" color="accent">
            Differs
          </Text>
        )}
      </Row>
      <Row role="list" aria-label={label} gap="sm" align="flex-start" stacks>
        {cells.map(({ spoken, content }, column) => (
          <Column
            key={column}
            accessible
            role="listitem"
            aria-label={`${foodNames[column]}: ${spoken}`}
            gap="none"
            style={!listed && styles.column}
          >
            {listed && <Note>{foodNames[column]}</Note>}
            {content}
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  column: { flex: 1 },
});
