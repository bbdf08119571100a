import type { ComparedRow } from '@pfs/core/food/compare';
import type { Food } from '@pfs/core/food/food';
import type { LimitCheck } from '@pfs/core/food/limits';
import { hasReadableList, isWhollyKnown } from '@pfs/core/food/list-reasons';
import type { Figure, MissingFigure } from '@pfs/core/food/nutrient-amounts';
import type { PetVerdict } from '@pfs/core/food/pet-verdicts';
import { lacksOnlyFigures, type Verdict } from '@pfs/core/food/verdict';
import { figureText, GAP_NAMES } from '../../text/analysis';
import { briefAnswer } from '../../text/answer';
import type { Formats } from '../../text/formats';
import { capitalised } from '../../text/grammar';
import { qualifierOf, roundedBeside } from '../../text/limits';
import { VERDICT_NAMES } from '../../text/verdict-levels';
import { Column } from '../../ui/layout';
import { Note, Text } from '../../ui/text';
import { VerdictChip } from '../../ui/verdict-chip';
import type { Cell } from './compare-row';

export const noteCell = (spoken: string): Cell => ({ spoken, content: <Note>{spoken}</Note> });

export function valueCell(value: string, ...remarks: (string | false)[]): Cell {
  const remark = remarks.filter(Boolean).join(', ');
  return {
    spoken: remark ? `${value}, ${remark}` : value,
    content: (
      <>
        <Text variant="bodyStrong">{value}</Text>
        {remark ? (
          <Text variant="caption" color="textMuted">
            {remark}
          </Text>
        ) : null}
      </>
    ),
  };
}

export function verdictCell({ pet, verdict }: PetVerdict): Cell {
  const why = briefAnswer({ pet, verdict });
  return {
    spoken: `${VERDICT_NAMES[verdict.level]}, ${why}`,
    content: (
      <Column gap="xs">
        <VerdictChip level={verdict.level} quiet={lacksOnlyFigures(verdict)} narrow />
        <Text variant="caption" color="textMuted">
          {why}
        </Text>
      </Column>
    ),
  };
}

export function flaggedIn(verdicts: Verdict[]): string[] {
  const quoted = verdicts.flatMap(({ findings, reasons }) => [
    ...findings,
    ...reasons.filter((reason) => 'quote' in reason),
  ]);
  return [...new Set(quoted.map(({ quote }) => capitalised(quote)))];
}

export function flaggedCell(food: Food, quotes: string[]): Cell {
  const spoken = quotes.join(', ');
  if (spoken !== '') return { spoken, content: <Text variant="secondary">{spoken}</Text> };
  if (!hasReadableList(food)) return noteCell('No ingredient list');
  return noteCell(isWhollyKnown(food) ? 'None listed' : 'None in what was read');
}

export function amountCell(
  amount: Figure | MissingFigure,
  { unit, highest }: ComparedRow,
  formats: Formats,
): Cell {
  if (typeof amount === 'string') return noteCell(GAP_NAMES[amount]);
  const figure =
    unit === 'kcal-per-kg' ? formats.number(amount.value) : figureText(amount, unit, formats);
  return valueCell(figure, qualifierOf(amount), amount.value === highest && 'highest');
}

export function limitCell({ limit, figure, outcome }: LimitCheck, formats: Formats): Cell {
  if (typeof figure === 'string') return noteCell(GAP_NAMES[figure]);
  const past = limit.side === 'ceiling' ? 'over' : 'under';
  return valueCell(
    figureText(roundedBeside(limit, figure), limit.unit, formats),
    qualifierOf(figure),
    { within: 'within', past, 'cannot-tell': 'can’t tell' }[outcome],
  );
}
