import { dailyKcal, type Portion } from '@pfs/core/diary/feeding/portions';
import { estimateKcalPerKg } from '@pfs/core/food/food-energy';
import { isSameFood } from '@pfs/core/food/same-food';
import type { ReactNode } from 'react';
import { ENTER_ENERGY } from '../../fields/food-field';
import { useFormats } from '../../hooks/use-formats';
import { useHasHadPro, useProGate } from '../../hooks/use-pro-gate';
import { amountText, otherMeasureText } from '../../text/amounts';
import { kcalText } from '../../text/feeding';
import { countOf } from '../../text/grammar';
import { Button } from '../../ui/button';
import { Badge } from '../../ui/chip';
import { Card, Column, Divider } from '../../ui/layout';
import { Heading, Note, Text } from '../../ui/text';
import { MeasureChoice } from './measure-choice';
import type { SectionProps } from './plan-props';
import { EnergyEditor, TargetEditor } from './value-editors';

/** The amount to put in the bowl, or else the one thing that is needed to work it out. */
export function BowlCard(props: SectionProps) {
  const { pet, plan, edit } = props;
  const unknown = [...plan.fixed, ...(plan.switching?.portions ?? [])].find(
    (portion) => dailyKcal([portion]) === null,
  );
  const mainIndex = plan.portions.findIndex(
    (portion) => plan.main && isSameFood(portion, plan.main),
  );

  if (plan.portions.length > 0 && plan.portions.every(({ perDay }) => perDay !== null)) {
    return (
      <Card role="group" aria-label="Portions">
        {plan.portions.map((portion, index) => (
          <PortionFigure
            key={index}
            portion={portion}
            mealsPerDay={pet.mealsPerDay}
            leads={index === 0}
          >
            {index === mainIndex && <MeasureChoice {...props} />}
          </PortionFigure>
        ))}
      </Card>
    );
  }
  if (plan.kcalTarget === null) {
    return (
      <Prompt
        title="Enter your vet’s daily figure"
        why={`A ${pet.breeding} ${pet.species}’s needs vary too much to estimate.`}
        onEdit={() => edit({ part: 'target' })}
      >
        <TargetEditor {...props} />
      </Prompt>
    );
  }
  if (unknown) {
    const index = plan.fixed.indexOf(unknown);
    return (
      <Prompt
        title={ENTER_ENERGY}
        why={`${unknown.name} lists no calories.`}
        onEdit={() => edit(index === -1 ? { part: 'switch' } : { part: 'fixed', index })}
      />
    );
  }
  return (
    <Prompt
      title={ENTER_ENERGY}
      why={`It turns ${pet.name}’s ${kcalText(plan.kcalTarget)} a day into portions.`}
      onEdit={() => edit({ part: 'energy' })}
    >
      <EnergyEditor {...props} />
      <EstimateOffer {...props} />
      <MeasureChoice {...props} />
    </Prompt>
  );
}

interface PromptProps {
  title: string;
  why: string;
  onEdit: () => void;
  children?: ReactNode;
}

function Prompt({ title, why, onEdit, children }: PromptProps) {
  const { gated } = useProGate();
  const hasHadPro = useHasHadPro();
  return (
    <Card>
      <Column gap="xs">
        <Heading variant="heading">{title}</Heading>
        <Note>{why}</Note>
      </Column>
      {hasHadPro && children ? children : <Button label="Enter it" {...gated(onEdit)} />}
    </Card>
  );
}

function EstimateOffer({
  pet,
  plan: {
    main,
    choices: { mainFood },
  },
  save,
}: SectionProps) {
  const estimate = main && estimateKcalPerKg(main.product, pet.species);
  if (estimate === null || mainFood === null) return null;
  return (
    <>
      <Divider />
      <Note>The label gives no calories. Its analysis suggests about {estimate} kcal/kg.</Note>
      <Button
        label="Use the estimate"
        variant="secondary"
        onPress={() => save({ mainFood: { ...mainFood, acceptsEstimate: true } })}
      />
    </>
  );
}

function PortionFigure({
  portion,
  mealsPerDay,
  leads,
  children,
}: {
  portion: Portion;
  mealsPerDay: number;
  leads: boolean;
  children: ReactNode;
}) {
  const formats = useFormats();
  const { name, perMeal, perDay, energySource } = portion;
  if (perMeal === null || perDay === null) return null;
  const otherwise = otherMeasureText({ ...portion, amount: perMeal }, formats);
  return (
    <>
      {!leads && <Divider />}
      <Column gap="xs">
        <Text color="textMuted">
          <Text variant={leads ? 'figure' : 'title'}>
            {leads ? '' : '+ '}
            {amountText(perMeal, formats)}
          </Text>{' '}
          per meal
        </Text>
        <Text>
          {countOf(mealsPerDay, 'meal')} · {amountText(perDay, formats)} a day
        </Text>
        <Note>{otherwise ? `${name} · ${otherwise} a meal` : name}</Note>
        {energySource === 'estimate' && <Badge label="Calories estimated from the analysis" />}
      </Column>
      {children}
    </>
  );
}
