import type { PetVerdict } from '@pfs/core/food/pet-verdicts';
import type { Product } from '@pfs/core/food/product';
import { unique } from '@pfs/core/values/lists';
import { tagsFor } from '@pfs/core/vocabulary/sensitivity-tags';
import { supplementTailOf } from '@pfs/core/vocabulary/supplement-tail';
import { useState, type ReactNode } from 'react';
import { countOf } from '../../text/grammar';
import type { PetFindings } from '../../text/ingredients';
import { Button, type ButtonProps } from '../../ui/button';
import { Card, Column } from '../../ui/layout';
import { Heading, Note } from '../../ui/text';
import { FoldRow, IngredientRow } from './ingredient-row';
import { IngredientSheet } from './ingredient-sheet';

interface Entry {
  words: string;
  /** Null for words printed outside the numbered list. */
  position: number | null;
}

function petsFlaggedBy({ words, position }: Entry, verdicts: PetVerdict[]): PetFindings[] {
  return verdicts
    .map(({ pet, verdict }) => ({
      petName: pet.name,
      findings: verdict.findings.filter(
        (finding) =>
          finding.position === position && (position !== null || words.includes(finding.quote)),
      ),
    }))
    .filter(({ findings }) => findings.length > 0);
}

interface ListProps {
  product: Product;
  verdicts: PetVerdict[];
  rowOf: (entry: Entry) => ReactNode;
}

function NumberedList({ product: { ingredients }, verdicts, rowOf }: ListProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (ingredients.length === 0) return <Note>No ingredient list was found.</Note>;

  const entries = ingredients.map((words, position) => ({ words, position }));
  const tail = supplementTailOf(ingredients).flatMap((position) => entries[position] ?? []);
  const folded = tail.some((entry) => petsFlaggedBy(entry, verdicts).length > 0) ? [] : tail;
  return (
    <Column gap="none">
      <Column role="list" aria-label="Ingredients" gap="none">
        {entries.filter((entry) => isOpen || !folded.includes(entry)).map(rowOf)}
      </Column>
      {folded.length > 0 && (
        <FoldRow
          label={`${folded.length} vitamins and minerals`}
          isOpen={isOpen}
          onToggle={() => setIsOpen(!isOpen)}
        />
      )}
    </Column>
  );
}

function AlsoListed({ product: { alsoListed }, verdicts, rowOf }: ListProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (alsoListed.length === 0) return null;

  // Most findings here only repeat the numbered list in another language. The rest are reasons.
  const quotes = verdicts.flatMap(({ verdict: { findings, reasons } }) =>
    findings
      .filter((finding) => finding.position === null && reasons.includes(finding))
      .map(({ quote }) => quote),
  );
  const shown = unique(isOpen ? alsoListed : quotes);
  return (
    <Column gap="none">
      <Heading level={3} variant="secondaryStrong">
        Also on the label
      </Heading>
      {shown.length > 0 && (
        <Column role="list" aria-label="Also on the label" gap="none">
          {shown.map((words) => rowOf({ words, position: null }))}
        </Column>
      )}
      <FoldRow
        label={countOf(
          unique(alsoListed).length,
          'additive or other entry',
          'additives and other entries',
        )}
        isOpen={isOpen}
        onToggle={() => setIsOpen(!isOpen)}
      />
    </Column>
  );
}

export interface IngredientsProps {
  product: Product;
  verdicts: PetVerdict[];
  /** For "Add as a sensitivity", given the tags that an ingredient could be added as. */
  addAction?: (tags: string[]) => Pick<ButtonProps, 'locked' | 'onPress'>;
  children?: ReactNode;
}

/** Needs no household, navigator or Pro gate, since the example shows it before sign-in. */
export function Ingredients({ product, verdicts, addAction, children }: IngredientsProps) {
  const [opened, setOpened] = useState<Entry | null>(null);
  const tags = opened ? tagsFor(opened.words) : [];
  const add = tags.length > 0 && addAction?.(tags);
  const rowOf = (entry: Entry) => (
    <IngredientRow
      key={entry.position ?? entry.words}
      {...entry}
      flagged={petsFlaggedBy(entry, verdicts)}
      onPress={() => setOpened(entry)}
    />
  );

  return (
    <Card gap="sm">
      <Heading>Ingredients</Heading>
      <NumberedList product={product} verdicts={verdicts} rowOf={rowOf} />
      <AlsoListed product={product} verdicts={verdicts} rowOf={rowOf} />
      {product.namedElsewhere.length > 0 && (
        <Note>Named outside the list: {product.namedElsewhere.join('; ')}</Note>
      )}
      {children}
      {opened && (
        <IngredientSheet
          words={opened.words}
          flagged={petsFlaggedBy(opened, verdicts)}
          onClose={() => setOpened(null)}
        >
          {add && (
            <Button
              label="Add as a sensitivity"
              variant="secondary"
              locked={add.locked}
              onPress={() => {
                setOpened(null);
                add.onPress();
              }}
            />
          )}
        </IngredientSheet>
      )}
    </Card>
  );
}
