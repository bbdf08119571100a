import { dayAmountOf } from '@pfs/core/diary/feeding/day-amount';
import { compareFoods, type Basis } from '@pfs/core/food/compare';
import { foodName } from '@pfs/core/food/food-name';
import { checkLimit } from '@pfs/core/food/limits';
import { chosenPets, type KnownPet } from '@pfs/core/food/pet-verdicts';
import { judgeFood } from '@pfs/core/food/verdict';
import { keyOfLimit } from '@pfs/core/pets/vet-orders';
import type { ScannedFood } from '../../data/household-data';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useKcalTarget } from '../../hooks/use-kcal-target';
import { usePets } from '../../hooks/use-records';
import { dayAmountTexts } from '../../text/analysis';
import { limitText } from '../../text/limits';
import { Card } from '../../ui/layout';
import {
  amountCell,
  flaggedCell,
  flaggedIn,
  limitCell,
  noteCell,
  valueCell,
  verdictCell,
} from './compare-cells';
import { CompareRow, type Cell } from './compare-row';

interface RowProps {
  scans: ScannedFood[];
  label: string;
  cellOf: (scan: ScannedFood) => Cell;
  /** By default, whether any two cells read differently. */
  differs?: boolean;
}

const namesOf = (scans: ScannedFood[]) => scans.map(({ product }) => foodName(product));
const vary = (values: string[]) => new Set(values).size > 1;

function ScansRow({ scans, label, cellOf, differs }: RowProps) {
  const cells = scans.map(cellOf);
  return (
    <CompareRow
      label={label}
      foodNames={namesOf(scans)}
      cells={cells}
      differs={differs ?? vary(cells.map(({ spoken }) => spoken))}
    />
  );
}

function DayAmountRow({ scans, pet }: { scans: ScannedFood[]; pet: KnownPet }) {
  const formats = useFormats();
  const today = useToday();
  const kcalTarget = useKcalTarget(pet);
  const amountOf = (scan: ScannedFood) =>
    dayAmountOf(scan, judgeFood(scan, pet, today), kcalTarget);

  function cellOf(scan: ScannedFood): Cell {
    const amount = amountOf(scan);
    if (!amount)
      return noteCell(scan.product.kcalPerKg === null ? 'Calories not listed' : 'See the verdict');
    const [text, others] = dayAmountTexts(amount, formats);
    return valueCell(text, amount.isTreat ? 'at most, as a treat' : others);
  }

  return (
    scans.some(amountOf) && (
      <ScansRow scans={scans} label={`${pet.name}’s amount a day`} cellOf={cellOf} />
    )
  );
}

export function Comparison({ scans, basis }: { scans: ScannedFood[]; basis: Basis }) {
  const formats = useFormats();
  const today = useToday();
  const pets = chosenPets(
    scans.flatMap(({ petIds }) => petIds),
    usePets().data ?? [],
  );
  const quotesOf = (scan: ScannedFood) => flaggedIn(pets.map((pet) => judgeFood(scan, pet, today)));

  return (
    <Card flush>
      {pets.map((pet) => (
        <ScansRow
          key={pet.id}
          scans={scans}
          label={`Verdict for ${pet.name}`}
          cellOf={(scan) => verdictCell({ pet, verdict: judgeFood(scan, pet, today) })}
          differs={vary(scans.map((scan) => judgeFood(scan, pet, today).level))}
        />
      ))}
      {scans.some((scan) => quotesOf(scan).length > 0) && (
        <ScansRow
          scans={scans}
          label="Flagged ingredients"
          cellOf={(scan) => flaggedCell(scan, quotesOf(scan))}
        />
      )}
      {pets.flatMap((pet) =>
        pet.limits.map((limit) => (
          <ScansRow
            key={pet.id + keyOfLimit(limit)}
            scans={scans}
            label={`${limitText(limit)}, from ${pet.name}’s vet`}
            cellOf={(scan) => limitCell(checkLimit(scan, limit), formats)}
          />
        )),
      )}
      {compareFoods(scans, basis).map((row) => (
        <CompareRow
          key={row.title}
          label={row.unit === 'kcal-per-kg' ? `${row.title} (kcal/kg)` : row.title}
          foodNames={namesOf(scans)}
          cells={row.amounts.map((amount) => amountCell(amount, row, formats))}
          differs={row.highest !== null}
        />
      ))}
      {pets.map((pet) => (
        <DayAmountRow key={pet.id} scans={scans} pet={pet} />
      ))}
    </Card>
  );
}
