import { MAX_FIXED_FOODS, type Plan } from '@pfs/core/diary/feeding/plan';
import type { ResolvedPlan } from '@pfs/core/diary/feeding/portions';
import type { Stored } from '@pfs/core/sync/record-types';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { loadPlan, planChanges } from '../../data/feeding/plans';
import { useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useProGate } from '../../hooks/use-pro-gate';
import { useRecord } from '../../hooks/use-records';
import { useWrite } from '../../hooks/use-write';
import { Button } from '../../ui/button';
import { Footer, PageScroll } from '../../ui/page';
import { Loaded } from '../../ui/states';
import { SyncMark } from '../../ui/sync-mark';
import { Note } from '../../ui/text';
import { BowlCard } from './bowl-card';
import { DayLimits } from './day-limits';
import { EstimateSteps } from './estimate-steps';
import { FixedFoodEditor, MainFoodEditor } from './food-editors';
import type { Editing, EditorProps, PlanProps, SectionProps } from './plan-props';
import { ExtraRows, MainRows } from './plan-rows';
import { PlanWarnings } from './plan-warnings';
import { AmountEditor, EnergyEditor, TargetEditor } from './value-editors';

export function PlanSegment({ pet }: { pet: Stored<'pet'> }) {
  const today = useToday();
  const query = useLiveQuery({
    key: ['resolved-plan', pet, today],
    load: ({ records }) => loadPlan(records, pet, today),
    keepPrevious: true,
  });
  return <Loaded query={query}>{(plan) => <PlanPage pet={pet} plan={plan} />}</Loaded>;
}

function PlanPage({ pet, plan }: { pet: Stored<'pet'>; plan: ResolvedPlan }) {
  const { write } = useWrite();
  const { data: stored } = useRecord('plan', pet.id);
  // An editor keeps the plan that it opened with, or a sync could put its grams on another food.
  const [editor, setEditor] = useState<(PlanProps & { editing: Editing }) | null>(null);

  const save = (edit: Partial<Plan>) => write(planChanges(plan.choices, edit));
  const props: SectionProps = {
    pet,
    plan,
    save,
    edit: (editing) => setEditor({ pet, plan, save, editing }),
  };

  return (
    <>
      <PageScroll>
        {stored?.syncState === 'refused' && <SyncMark state="refused" />}
        <PlanWarnings {...props} />
        <BowlCard {...props} />
        <MainRows {...props} />
        <Note>Amounts are rounded, so the meals may not add up to the day exactly.</Note>
        <ExtraRows {...props} />
        <DayLimits {...props} />
        <EstimateSteps {...props} />
        <Note>
          These are starting estimates. Ask your vet about weight goals and prescription diets.
        </Note>
      </PageScroll>
      <Footer>
        <AddFood {...props} />
      </Footer>
      {editor && <Editor {...editor} onClose={() => setEditor(null)} />}
    </>
  );
}

function AddFood({ plan, edit }: SectionProps) {
  const { gated } = useProGate();
  const index = plan.fixed.length;
  if (plan.main === null)
    return <Button label="Choose food" icon={Plus} {...gated(() => edit({ part: 'food' }))} />;
  if (index >= MAX_FIXED_FOODS)
    return <Note centered>A plan holds up to {MAX_FIXED_FOODS + 1} foods.</Note>;
  return (
    <Button
      label="Add food"
      icon={Plus}
      variant="secondary"
      {...gated(() => edit({ part: 'fixed', index }))}
    />
  );
}

function Editor({ editing, ...props }: EditorProps & { editing: Editing }) {
  switch (editing.part) {
    case 'target':
      return <TargetEditor {...props} />;
    case 'food':
      return <MainFoodEditor {...props} />;
    case 'energy':
      return <EnergyEditor {...props} />;
    case 'amount':
      return <AmountEditor per={editing.per} {...props} />;
    case 'fixed':
      return <FixedFoodEditor index={editing.index} {...props} />;
  }
}
