import { explainIngredient, type Explanation } from '@pfs/core/vocabulary/explanations/explain';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listOf } from '../../text/grammar';
import { meaningFor, type PetFindings } from '../../text/ingredients';
import { Button, TextButton } from '../../ui/button';
import { Column, Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { openLink } from '../../ui/open-link';
import { Sheet } from '../../ui/sheet';
import { Heading, Note, Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { tintOf } from './ingredient-row';

function Explained({ text, source }: Explanation) {
  return (
    <Column>
      <Text>{text}</Text>
      {source && (
        <TextButton label={`Source: ${source.name}`} onPress={() => openLink(source.url)} />
      )}
    </Column>
  );
}

function ForPet(pet: PetFindings) {
  const backgroundColor = useColors()[tintOf(pet.findings) ?? 'inset'];
  return (
    <Column gap="xs" style={[styles.forPet, { backgroundColor }]}>
      <Heading level={3} variant="secondaryStrong">
        For {pet.petName}
      </Heading>
      <Text>{meaningFor(pet)}</Text>
    </Column>
  );
}

interface IngredientSheetProps {
  words: string;
  flagged: PetFindings[];
  onClose: () => void;
  /** What can be done about it. */
  children: ReactNode;
}

export function IngredientSheet({ words, flagged, onClose, children }: IngredientSheetProps) {
  const { explanations, unknownWords, isRepaired } = useMemo(
    () => explainIngredient(words),
    [words],
  );
  const [main, ...parts] = explanations;
  const unknown = listOf(
    unknownWords.map((word) => `“${word}”`),
    'or',
  );

  return (
    <Sheet title={main?.title ?? 'Not known'} onClose={onClose}>
      {main?.title.toLowerCase() !== words.toLowerCase() && (
        <Note>
          On the pack: “{words}”
          {isRepaired && '. The spelling is unusual, so this is the app’s best reading.'}
        </Note>
      )}
      {(!main || unknown !== '') && (
        <Notice
          message={`The app doesn’t know ${unknown || 'this ingredient'}. Check the spelling against the pack, or ask the maker what it is.`}
        />
      )}
      {main && <Explained {...main} />}
      {flagged.map((pet, index) => (
        <ForPet key={index} {...pet} />
      ))}
      {parts.map((part) => (
        <Column key={part.title} gap="sm">
          <Divider />
          <Heading level={3}>{part.title}</Heading>
          <Explained {...part} />
        </Column>
      ))}
      <Column gap="xs" style={styles.actions}>
        {children}
        <Button label="Close" variant="plain" onPress={onClose} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  forPet: { padding: space.md, borderRadius: radius.control },
  actions: { marginTop: space.xs },
});
