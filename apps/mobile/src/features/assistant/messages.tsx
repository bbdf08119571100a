import type { Pet } from '@pfs/core/pets/pet';
import type { Stored } from '@pfs/core/sync/record-types';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { EmergencyHelp } from '../../parts/emergency-help';
import { Card, Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Note, Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { FoodFacts } from './food-facts';
import type { Turn } from './use-conversation';

function QuestionBubble({ text, lines }: { text: string; lines?: number }) {
  const colors = useColors();
  return (
    <View style={[styles.question, { backgroundColor: colors.accent }]}>
      <Text selectable color="onAccent" numberOfLines={lines}>
        {text}
      </Text>
    </View>
  );
}

function Answer({ text }: { text: string }) {
  return (
    <Card gap="sm" style={styles.answer}>
      <Text selectable>{text}</Text>
      <Note variant="caption">This answer can be wrong and is not vet advice.</Note>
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

export function Messages({ messages, pet }: { messages: Stored<'chat'>[]; pet: Pet | undefined }) {
  return messages.map(({ id, role, text }) =>
    role === 'user' ? (
      <Column key={id}>
        <QuestionBubble text={text} />
        <FoodFacts question={text} pet={pet} />
      </Column>
    ) : (
      <Answer key={id} text={text} />
    ),
  );
}

export function LatestTurn({ turn, pet }: { turn: Turn; pet: Pet | undefined }) {
  switch (turn.status) {
    case 'waiting':
      return (
        <>
          <QuestionBubble text={turn.text} />
          <FoodFacts question={turn.text} pet={pet} />
          <AwaitedAnswer />
        </>
      );
    case 'emergency':
      return (
        <>
          <QuestionBubble text={turn.text} lines={2} />
          <EmergencyHelp />
        </>
      );
    case 'failed':
      return (
        <>
          <FoodFacts question={turn.text} pet={pet} />
          <Notice
            tone="danger"
            title="No answer yet"
            message={`${turn.cause} Your question is still below.`}
          />
        </>
      );
  }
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
});
