import { MAX_FIXED_FOODS } from '@pfs/core/diary/feeding/plan';
import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation, useRoute } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { loadPlan } from '../../data/feeding/plans';
import { loadOpenTrial } from '../../data/trial/trials';
import { useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useProGate } from '../../hooks/use-pro-gate';
import { useRecord } from '../../hooks/use-records';
import { SitterSheetRow } from '../../parts/sitter-sheet-row';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/list-row';
import { Footer, PageScroll } from '../../ui/page';
import { Loaded } from '../../ui/states';
import { SyncMark } from '../../ui/sync-mark';
import { Note } from '../../ui/text';
import { BowlCard } from './bowl-card';
import { DayLimits } from './day-limits';
import { EstimateSteps } from './estimate-steps';
import { FirstFood } from './first-food';
import { FixedFoodEditor } from './fixed-food-editor';
import { GoalEditor } from './goal-editor';
import { MainFoodEditor } from './main-food-editor';
import type { Editing, EditorProps, PlanProps, SectionProps } from './plan-props';
import { ExtraRows, MainRows } from './plan-rows';
import { PlanWarnings } from './plan-warnings';
import { SwitchCard } from './switch-card';
import { SwitchEditor } from './switch-editor';
import { useSavePlan } from './use-save-plan';
import { AmountEditor, EnergyEditor, TargetEditor } from './value-editors';

export function PlanSegment({ pet }: { pet: Stored<'pet'> }) {
  const today = useToday();
  const query = useLiveQuery({
    key: ['plan-page', pet, today],
    load: ({ records }) =>
      Promise.all([loadPlan(records, pet, today), loadOpenTrial(records, pet.id)]),
    keepPrevious: true,
  });
  return (
    <Loaded query={query}>
      {([plan, trial]) => <PlanPage pet={pet} plan={plan} trial={trial} />}
    </Loaded>
  );
}

function PlanPage(subject: Omit<PlanProps, 'save'>) {
  const { pet, plan } = subject;
  const navigation = useNavigation<ScreenProps<'PetDetail'>['navigation']>();
  const { editing: part } = useRoute<ScreenProps<'PetDetail'>['route']>().params;
  const { data: stored } = useRecord('plan', pet.id);
  const current = { ...subject, save: useSavePlan(subject) };
  // An editor keeps the plan that it opened with, or a sync could put its grams on another food.
  const [editor, setEditor] = useState<(PlanProps & { editing: Editing }) | null>(
    part === 'switch' ? { ...current, editing: { part } } : null,
  );
  const props: SectionProps = { ...current, edit: (editing) => setEditor({ ...current, editing }) };

  function closeEditor() {
    setEditor(null);
    if (part) navigation.setParams({ editing: undefined });
  }

  return (
    <>
      <PageScroll>
        {stored?.syncState === 'refused' && <SyncMark state="refused" />}
        <PlanWarnings {...props} />
        {plan.portions.length === 0 && <FirstFood {...props} />}
        <BowlCard {...props} />
        {plan.switching && <SwitchCard {...props} switching={plan.switching} />}
        <MainRows {...props} />
        {plan.portions.some(({ perMeal }) => perMeal !== null) && (
          <Note>Amounts are rounded, so the meals may not add up to the day exactly.</Note>
        )}
        <ExtraRows {...props} />
        <DayLimits {...props} />
        <EstimateSteps {...props} />
        {plan.portions.length > 0 && (
          <RowGroup>
            <SitterSheetRow petId={pet.id} />
          </RowGroup>
        )}
        <Note>
          These are starting estimates. Ask your vet about weight goals and prescription diets.
        </Note>
      </PageScroll>
      <Footer>
        <AddFood {...props} />
      </Footer>
      {editor && <Editor {...editor} onClose={closeEditor} />}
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
    case 'goal':
      return <GoalEditor {...props} />;
    case 'switch':
      return <SwitchEditor {...props} />;
    case 'amount':
      return <AmountEditor per={editing.per} {...props} />;
    case 'fixed':
      return <FixedFoodEditor index={editing.index} {...props} />;
  }
}
