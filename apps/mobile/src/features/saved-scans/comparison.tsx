import {
  compareFoods,
  hasDryMatter,
  type Amount,
  type Basis,
  type ComparedRow,
} from '@pfs/core/food/compare';
import { foodName } from '@pfs/core/food/food-name';
import { isWhollyKnown } from '@pfs/core/food/list-reasons';
import { chosenPets } from '@pfs/core/food/pet-verdicts';
import { judgeFood, type Verdict } from '@pfs/core/food/verdict';
import { useState } from 'react';
import type { ScannedFood } from '../../data/household-data';
import { useFormats, useToday } from '../../hooks/use-formats';
import { usePets } from '../../hooks/use-records';
import type { Formats } from '../../text/formats';
import { capitalised } from '../../text/grammar';
import { FIELD_NAMES, NOT_LISTED } from '../../text/scans';
import { VERDICT_NAMES } from '../../text/verdict-levels';
import { reasonText } from '../../text/verdicts';
import { Column } from '../../ui/layout';
import { Segmented, type Option } from '../../ui/segmented';
import { Note, Text } from '../../ui/text';
import { VerdictChip } from '../../ui/verdict-chip';
import { CompareRow, type Cell } from './compare-row';

const BASES: Option<Basis>[] = [
  { value: 'as-fed', label: 'As fed' },
  { value: 'dry-matter', label: 'Dry matter' },
];
const GAPS = { 'not-listed': NOT_LISTED, 'needs-moisture': 'Moisture not listed' };

const noteCell = (spoken: string): Cell => ({ spoken, content: <Note>{spoken}</Note> });
const vary = (values: string[]) => new Set(values).size > 1;
const namesOf = (scans: ScannedFood[]) => scans.map(({ product }) => foodName(product));

/** A reason that quotes an ingredient is left to the row of flagged ingredients. */
function verdictCell({ level, reasons: [reason] }: Verdict): Cell {
  const why = reason && !('position' in reason && !reason.from) ? reasonText(reason) : null;
  return {
    spoken: why ? `${VERDICT_NAMES[level]}, ${why}` : VERDICT_NAMES[level],
    content: (
      <Column gap="xs">
        <VerdictChip level={level} narrow />
        {why ? (
          <Text variant="caption" color="textMuted">
            {why}
          </Text>
        ) : null}
      </Column>
    ),
  };
}

function flaggedCell(food: ScannedFood, { reasons, findings }: Verdict): Cell {
  const hasNoList = reasons.some(({ code }) => code === 'no-ingredients');
  const quoted = [...findings, ...reasons.filter((reason) => 'quote' in reason)];
  const quotes = [...new Set(quoted.map(({ quote }) => capitalised(quote)))].join(', ');
  if (quotes === '' && hasNoList) return noteCell('No ingredient list');
  if (quotes === '') return noteCell(isWhollyKnown(food) ? 'None listed' : 'None in what was read');
  return { spoken: quotes, content: <Text variant="secondary">{quotes}</Text> };
}

export function PetRows({ scans }: { scans: ScannedFood[] }) {
  const today = useToday();
  const petIds = scans.flatMap((scan) => scan.petIds);
  const judged = chosenPets(petIds, usePets().data ?? []).map((pet) => {
    const verdicts = scans.map((scan) => judgeFood(scan, pet, today));
    return {
      pet,
      verdicts,
      flagged: scans.map((scan) => flaggedCell(scan, judgeFood(scan, pet, today))),
    };
  });
  return (
    <>
      {judged.map(({ pet, verdicts }) => (
        <CompareRow
          key={pet.id}
          label={`Verdict for ${pet.name}`}
          foodNames={namesOf(scans)}
          cells={verdicts.map(verdictCell)}
          differs={vary(verdicts.map(({ level }) => level))}
        />
      ))}
      {judged.map(({ pet, flagged }) => (
        <CompareRow
          key={pet.id}
          label={`Flagged ingredients for ${pet.name}`}
          foodNames={namesOf(scans)}
          cells={flagged}
          differs={vary(flagged.map(({ spoken }) => spoken))}
        />
      ))}
    </>
  );
}

function amountCell(amount: Amount, { nutrient, highest }: ComparedRow, formats: Formats): Cell {
  if (typeof amount !== 'number') return noteCell(GAPS[amount]);
  const figure = formats.number(amount, 1) + (nutrient === 'kcalPerKg' ? '' : '%');
  const isHighest = amount === highest;
  return {
    spoken: isHighest ? `${figure}, highest` : figure,
    content: (
      <>
        <Text variant="heading">{figure}</Text>
        {isHighest && (
          <Text variant="caption" color="accent">
            highest
          </Text>
        )}
      </>
    ),
  };
}

export function NutrientRows({ scans }: { scans: ScannedFood[] }) {
  const formats = useFormats();
  const [basis, setBasis] = useState<Basis>('as-fed');
  const products = scans.map(({ product }) => product);
  return (
    <>
      {products.some(hasDryMatter) && (
        <>
          <Segmented label="Basis" options={BASES} value={basis} onChange={setBasis} />
          <Note>Dry matter leaves out the water, so that wet and dry foods compare fairly.</Note>
        </>
      )}
      {compareFoods(products, basis).map((row) => (
        <CompareRow
          key={row.nutrient}
          label={FIELD_NAMES[row.nutrient]}
          foodNames={namesOf(scans)}
          cells={row.amounts.map((amount) => amountCell(amount, row, formats))}
          differs={row.highest !== null}
        />
      ))}
    </>
  );
}
