import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider, Row } from '../../ui/layout';
import { Heading, Note } from '../../ui/text';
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
    <>
      <Column gap="xs" style={[styles.row, differs && { backgroundColor: colors.accentSoft }]}>
        <Heading
          variant="secondary"
          color="textMuted"
          aria-label={differs ? `${label}, differs` : label}
        >
          {label}
        </Heading>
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
      </Column>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
  column: { flex: 1 },
});
