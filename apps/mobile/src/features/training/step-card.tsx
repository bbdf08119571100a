import type { Species } from '@pfs/core/pets/pet';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { Heading, Note, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { stepText, type Step } from './skills';

export function StepCard({ steps, species }: { steps: Step[]; species: Species | undefined }) {
  const [index, setIndex] = useState(0);
  const step = steps[index];
  if (!step) return null;

  return (
    <Card gap="none" style={styles.card}>
      <Column gap="xs" grow aria-live="polite">
        <Heading>{step.title}</Heading>
        <Text>{stepText(step, species)}</Text>
      </Column>
      <Row spread>
        <IconButton
          label="Back a step"
          icon={ChevronLeft}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Note>
          Step {index + 1} of {steps.length}
        </Note>
        <IconButton
          label="Next step"
          icon={ChevronRight}
          disabled={index === steps.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
    </Card>
  );
}

// The card takes the spare height, so that a longer step doesn't move the clicker.
const styles = StyleSheet.create({ card: { flexGrow: 1, paddingBottom: space.xs } });
