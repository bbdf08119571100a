import type { Pet } from '@pfs/core/pets/pet';
import type { Stored } from '@pfs/core/sync/record-types';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Stage } from '../../data/chat/chat';
import type { OpenQuestion } from '../../data/chat/chat-state';
import { Card, Row } from '../../ui/layout';
import { Note, Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { Alarm } from './alarm';
import { FoodFacts } from './food-facts';
import { NoAnswer } from './no-answer';
import { ReportButton } from './report-button';

function Question({ text, pet }: { text: string; pet: Pet | undefined }) {
  const colors = useColors();
  return (
    <>
      <View style={[styles.question, { backgroundColor: colors.accent }]}>
        <Text selectable color="onAccent">
          {text}
        </Text>
      </View>
      <FoodFacts question={text} pet={pet} />
    </>
  );
}

function Answer({ answer }: { answer: Stored<'chat'> }) {
  return (
    <Card gap="xs" style={[styles.answer, styles.withFooter]}>
      <Text selectable>{answer.text}</Text>
      <Row gap="xs" spread style={styles.footer}>
        <Note variant="caption">This answer can be wrong and is not vet advice.</Note>
        <ReportButton answer={answer} />
      </Row>
    </Card>
  );
}

function AwaitedAnswer() {
  const colors = useColors();
  return (
    <Card style={styles.answer}>
      <Row>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Note>Writing an answer…</Note>
      </Row>
    </Card>
  );
}

export function Message({ message, pet }: { message: Stored<'chat'>; pet: Pet | undefined }) {
  if (message.role === 'assistant') return <Answer answer={message} />;
  return <Question text={message.text} pet={pet} />;
}

interface OpenTurnProps {
  question: OpenQuestion;
  stage: Stage;
  pet: Stored<'pet'> | undefined;
}

export function OpenTurn({ question, stage, pet }: OpenTurnProps) {
  if (question.alarm) return <Alarm question={question} petId={pet?.id} />;
  return (
    <>
      <Question text={question.text} pet={pet} />
      {stage === 'awaited' && <AwaitedAnswer />}
      {!stage && <NoAnswer question={question} petId={pet?.id} />}
    </>
  );
}

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderBottomRightRadius: space.xs,
  },
  answer: { alignSelf: 'flex-start', maxWidth: '100%', borderBottomLeftRadius: space.xs },
  withFooter: { paddingBottom: space.xs },
  footer: { marginRight: -space.md },
});
