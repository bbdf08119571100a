import { estimateCalories } from '@pfs/core/diary/feeding/calories';
import { dayAmountOf } from '@pfs/core/diary/feeding/day-amount';
import { judgeForPets } from '@pfs/core/food/pet-verdicts';
import { exampleScan } from '@pfs/core/reading/example';
import { useState } from 'react';
import { useToday } from '../../hooks/use-formats';
import { EXAMPLE_TITLE } from '../../text/app';
import { Avatar } from '../../ui/avatar';
import { Screen } from '../../ui/screen';
import { Note } from '../../ui/text';
import { Analysis } from './analysis';
import { Glance } from './glance';
import { Ingredients } from './ingredients';
import { VerdictCard, VerdictRow } from './verdict-card';

/** Needs no account, household or navigator, since it opens from sign-in too. */
export function ExampleResult() {
  const today = useToday();
  const [{ food, pets }] = useState(exampleScan);
  const verdicts = judgeForPets(food, pets, today);

  return (
    <>
      <Note>
        A made-up “{food.product.name}” dog food, checked for two made-up dogs by the rules that
        your own scans get.
      </Note>
      <VerdictCard>
        {verdicts.map(({ pet, verdict }) => (
          <VerdictRow
            key={pet.id}
            pet={pet}
            verdict={verdict}
            avatar={<Avatar name={pet.name} size={36} />}
            amount={dayAmountOf(food, verdict, estimateCalories(pet, today)?.kcalPerDay ?? null)}
          />
        ))}
      </VerdictCard>
      <Glance food={food} />
      <Ingredients product={food.product} verdicts={verdicts} />
      <Analysis food={food} />
    </>
  );
}

export function ExampleResultScreen() {
  return (
    <Screen title={EXAMPLE_TITLE}>
      <ExampleResult />
    </Screen>
  );
}
