import { worstFinding, type Finding } from '@pfs/core/food/findings';
import type { PetVerdict } from '@pfs/core/food/pet-verdicts';
import type { Product } from '@pfs/core/food/product';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { capitalised, listOf } from '../../text/grammar';
import { Card, Column, Row } from '../../ui/layout';
import { Heading, Note, Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';

type Flag = Finding & { petName: string };

const REMARKS = {
  lists: (names: string) => `${names}’s sensitivity`,
  'may-hide': (names: string) => `May hide ${names}’s sensitivity`,
  toxic: (names: string) => `Toxic to ${names}`,
  'may-harm': (names: string) => `May harm ${names}`,
};

/** Outside the numbered list most findings only repeat it in another language. */
function flagsOf({ pet, verdict: { findings, reasons } }: PetVerdict): Flag[] {
  return findings
    .filter((finding) => finding.position !== null || reasons.includes(finding))
    .map((finding) => ({ ...finding, petName: pet.name }));
}

function kindOf({ code, level }: Flag): keyof typeof REMARKS {
  return code === 'toxic' && level === 'caution' ? 'may-harm' : code;
}

/** One remark for each kind of flag, naming every pet that it concerns. */
function remarksOn(flags: Flag[]): string[] {
  return [...new Set(flags.map(kindOf))].map((kind) => {
    const names = flags.filter((flag) => kindOf(flag) === kind).map(({ petName }) => petName);
    return REMARKS[kind](listOf([...new Set(names)]));
  });
}

interface IngredientRowProps {
  /** Null for words printed outside the numbered list. */
  number: number | null;
  words: string;
  flags: Flag[];
}

function IngredientRow({ number, words, flags }: IngredientRowProps) {
  const colors = useColors();
  const tint = { avoid: colors.dangerSoft, caution: colors.warningSoft, clear: undefined }[
    worstFinding(flags)
  ];

  return (
    <Row
      role="listitem"
      gap="sm"
      align="flex-start"
      style={[styles.row, { backgroundColor: tint }]}
    >
      {number !== null && (
        <Text color="textMuted" style={styles.number}>
          {number}
        </Text>
      )}
      <Text>
        <Text variant={tint ? 'bodyStrong' : 'body'}>{capitalised(words)}</Text>
        {remarksOn(flags).map((remark) => ` · ${remark}`)}
      </Text>
    </Row>
  );
}

function AlsoListed({ entries, flags }: { entries: string[]; flags: Flag[] }) {
  const quotes = [...new Set(flags.map(({ quote }) => quote))];
  if (entries.length === 0) return null;
  return (
    <Column gap="xs">
      <Heading level={3} variant="secondaryStrong">
        Also on the label
      </Heading>
      {quotes.length > 0 && (
        <Column role="list" gap="none">
          {quotes.map((quote) => (
            <IngredientRow
              key={quote}
              number={null}
              words={quote}
              flags={flags.filter((flag) => flag.quote === quote)}
            />
          ))}
        </Column>
      )}
      <Note>{entries.join(', ')}</Note>
    </Column>
  );
}

interface IngredientsProps {
  product: Product;
  verdicts: PetVerdict[];
  children?: ReactNode;
}

export function Ingredients({ product, verdicts, children }: IngredientsProps) {
  const { ingredients, alsoListed, namedElsewhere } = product;
  const flags = verdicts.flatMap(flagsOf);
  const flagsAt = (position: number | null) => flags.filter((flag) => flag.position === position);
  return (
    <Card gap="sm">
      <Heading>Ingredients</Heading>
      {ingredients.length === 0 ? (
        <Note>No ingredient list was found.</Note>
      ) : (
        <Column role="list" aria-label="Ingredients" gap="none">
          {ingredients.map((words, position) => (
            <IngredientRow
              key={position}
              number={position + 1}
              words={words}
              flags={flagsAt(position)}
            />
          ))}
        </Column>
      )}
      <AlsoListed entries={alsoListed} flags={flagsAt(null)} />
      {namedElsewhere.length > 0 && (
        <Note>Named outside the list: {namedElsewhere.join('; ')}</Note>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -space.sm,
    marginVertical: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.sm,
  },
  number: { minWidth: 20, flexShrink: 0, textAlign: 'right' },
});
