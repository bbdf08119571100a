import { foodName } from '@pfs/core/food/food-name';
import { judgeFood, type Verdict } from '@pfs/core/food/verdict';
import {
  compareFoods,
  hasDryMatter,
  type Amount,
  type Basis,
  type ComparedRow,
} from '@pfs/core/scans/compare';
import { chosenPets } from '@pfs/core/scans/pet-verdicts';
import { hasIngredients, type Scan } from '@pfs/core/scans/scan';
import { useState } from 'react';
import { useFormats, useToday } from '../../hooks/use-formats';
import { usePets } from '../../hooks/use-records';
import type { Formats } from '../../text/formats';
import { capitalised } from '../../text/grammar';
import { FIELD_NAMES, NOT_LISTED } from '../../text/scans';
import { VERDICT_NAMES } from '../../text/verdict-levels';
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
const namesOf = (scans: Scan[]) => scans.map(({ product }) => foodName(product));

function verdictCell({ level }: Verdict): Cell {
  return { spoken: VERDICT_NAMES[level], content: <VerdictChip level={level} narrow /> };
}

function flaggedCell(scan: Scan, { findings }: Verdict): Cell {
  const quotes = [...new Set(findings.map(({ quote }) => capitalised(quote)))];
  if (quotes.length === 0)
    return noteCell(hasIngredients(scan) ? 'None listed' : 'No ingredient list');
  return {
    spoken: quotes.join(', '),
    content: <Text variant="secondaryStrong">{quotes.join(', ')}</Text>,
  };
}

export function PetRows({ scans }: { scans: Scan[] }) {
  const today = useToday();
  const pets = chosenPets(
    scans.flatMap(({ petIds }) => petIds),
    usePets().data ?? [],
  );
  const judged = pets.map((pet) => ({
    pet,
    columns: scans.map((scan) => ({ scan, verdict: judgeFood(scan, pet, today) })),
  }));
  const rows = [
    ...judged.map(({ pet, columns }) => ({
      label: `Verdict for ${pet.name}`,
      cells: columns.map(({ verdict }) => verdictCell(verdict)),
    })),
    ...judged.map(({ pet, columns }) => ({
      label: `Flagged ingredients for ${pet.name}`,
      cells: columns.map(({ scan, verdict }) => flaggedCell(scan, verdict)),
    })),
  ];
  return rows.map((row, index) => (
    <CompareRow
      key={index}
      {...row}
      foodNames={namesOf(scans)}
      differs={new Set(row.cells.map(({ spoken }) => spoken)).size > 1}
    />
  ));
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

export function NutrientRows({ scans }: { scans: Scan[] }) {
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
