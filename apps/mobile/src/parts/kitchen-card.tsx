import { answerFor, type KitchenEater } from '@pfs/core/food/kitchen/answer';
import {
  KITCHEN_LEVELS,
  type KitchenFood,
  type KitchenLevel,
} from '@pfs/core/food/kitchen/kitchen-food';
import type { VerdictLevel } from '@pfs/core/food/verdict';
import { speciesSchema, type Species } from '@pfs/core/values/species';
import { listOf } from '../text/grammar';
import { KITCHEN_LEVEL_NAMES, linesOf, WHOLE_SPECIES } from '../text/kitchen';
import { Card, Column, Divider, Row } from '../ui/layout';
import { Heading, Text } from '../ui/text';
import { VerdictChip } from '../ui/verdict-chip';

const LOOKS: Record<KitchenLevel, VerdictLevel> = {
  never: 'avoid',
  care: 'caution',
  little: 'suitable',
};

type NamedEater = KitchenEater & { name: string };

/** Pets with the same answer share a row. The gravest comes first. */
function rowsFor(food: KitchenFood, eaters: readonly NamedEater[]) {
  const rows = new Map<string, { level: KitchenLevel; lines: string[]; names: string[] }>();
  for (const eater of eaters) {
    const answer = answerFor(food, eater);
    const lines = linesOf(answer);
    const key = lines.join();
    const names = [...(rows.get(key)?.names ?? []), eater.name];
    rows.set(key, { level: answer.level, lines, names });
  }
  return KITCHEN_LEVELS.flatMap((level) => [...rows.values()].filter((row) => row.level === level));
}

interface KitchenCardProps {
  food: KitchenFood;
  pets: readonly NamedEater[];
  /** Species to answer for even if the household has no such pet. With no pets, both are. */
  askedAbout?: readonly Species[];
}

export function KitchenCard({ food, pets, askedAbout = [] }: KitchenCardProps) {
  const others = (pets.length === 0 ? speciesSchema.options : askedAbout)
    .filter((species) => !pets.some((pet) => pet.species === species))
    .map((species) => ({ name: WHOLE_SPECIES[species], species, sensitivities: [] }));

  return (
    <Card role="group" aria-label={food.name}>
      <Heading variant="heading">{food.name}</Heading>
      {rowsFor(food, [...pets, ...others]).map(({ level, lines, names }) => (
        <Column key={lines.join()} gap="sm" role="group" aria-label={listOf(names)}>
          <Divider />
          <Row stacks>
            <Column grow>
              <Text variant="bodyStrong">{listOf(names)}</Text>
            </Column>
            <VerdictChip level={LOOKS[level]} label={KITCHEN_LEVEL_NAMES[level]} />
          </Row>
          {lines.map((line) => (
            <Text key={line}>{line}</Text>
          ))}
        </Column>
      ))}
    </Card>
  );
}
