import type { Species } from '@pfs/core/values/species';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Heading, Note, Text } from '../../ui/text';
import { stepText, type Step } from './skills';

export function StepCard({ steps, species }: { steps: Step[]; species: Species | undefined }) {
  const [index, setIndex] = useState(0);
  const step = steps[index];
  if (!step) return null;

  return (
    <Card style={styles.card}>
      <ProgressBar label="Steps" fraction={(index + 1) / steps.length} />
      <Column gap="xs" grow aria-live="polite">
        <Heading variant="heading">{step.title}</Heading>
        <Text>{stepText(step, species)}</Text>
      </Column>
      <Row spread wrap>
        <Button
          label="Back"
          spokenLabel="Back a step"
          variant="secondary"
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Note>
          Step {index + 1} of {steps.length}
        </Note>
        <Button
          label="Next"
          spokenLabel="Next step"
          variant="secondary"
          disabled={index === steps.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
    </Card>
  );
}

// The card takes the spare height, so that a longer step doesn't move its buttons.
const styles = StyleSheet.create({ card: { flexGrow: 1 } });
