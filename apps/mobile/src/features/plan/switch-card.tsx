import { holding, resuming } from '@pfs/core/diary/feeding/food-switch';
import { feedingOnly } from '@pfs/core/diary/feeding/plan';
import type { Switching, SwitchStep } from '@pfs/core/diary/feeding/portions';
import { firstCleanDay } from '@pfs/core/diary/trial/planning';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { mixAmountsText, mixText, stepDaysText, switchDayText } from '../../text/food-switch';
import { capitalised, countOf } from '../../text/grammar';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Card, Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Note, Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import type { SectionProps } from './plan-props';
import { trialMove } from './use-save-plan';

const HOLD_DAYS = [1, 3, 7];

type SwitchProps = SectionProps & { switching: Switching };

export function SwitchCard(props: SwitchProps) {
  const formats = useFormats();
  const { switching } = props;
  return (
    <Card gap="sm" role="group" aria-label="Food switch">
      <Column gap="xs">
        <Heading>Switching to {switching.next.name}</Heading>
        <Note>{capitalised(switchDayText(switching, formats))}. Amounts are per meal.</Note>
      </Column>
      <Column gap="none" role="list">
        {switching.steps.map((step) => (
          <Step key={step.newShare} step={step} isNow={step.newShare === switching.newShare} />
        ))}
      </Column>
      <Hold {...props} />
      <Actions {...props} />
      <TrialLink {...props} />
    </Card>
  );
}

function Step({ step, isNow }: { step: SwitchStep; isNow: boolean }) {
  const formats = useFormats();
  const { accentSoft } = useColors();
  return (
    <Row
      role="listitem"
      gap="xs"
      spread
      wrap
      style={[styles.step, isNow && { backgroundColor: accentSoft }]}
    >
      <Column gap="none">
        <Text variant="secondaryStrong">
          {stepDaysText(step, formats)}
          {isNow && ' · now'}
        </Text>
        <Note>{capitalised(mixText(step))}</Note>
      </Column>
      <Text variant={isNow ? 'bodyStrong' : 'body'}>{mixAmountsText(step, formats)}</Text>
    </Row>
  );
}

function Hold({ pet, plan: { choices }, switching, save }: SwitchProps) {
  const dialog = useDialog();
  const today = useToday();
  const { gated } = useProGate();
  if (switching.portions.length < 2) return null;
  if (switching.isHeld)
    return (
      <Button
        label="End the hold"
        variant="secondary"
        {...gated(() => save(resuming(choices, today)))}
      />
    );

  async function hold() {
    const days = await dialog.choose({
      title: `Stay on ${mixText(switching)}?`,
      message: `Hold a step if stools loosen or food is left. Ask a vet if that lasts, or if ${pet.name} stops eating.`,
      choices: HOLD_DAYS.map((value) => ({
        value,
        label: countOf(value, 'more day'),
        variant: 'secondary',
      })),
    });
    if (days !== null) await save(holding(choices, today, days));
  }
  return <Button label="Hold this step" variant="secondary" {...gated(hold)} />;
}

function Actions({ plan: { choices }, switching: { old, next }, save, edit }: SwitchProps) {
  const dialog = useDialog();
  const { gated } = useProGate();

  async function stop() {
    const food = await dialog.choose({
      title: 'Stop the switch?',
      message: 'Choose the food to give from now on.',
      choices: [
        { value: choices.mainFood, label: `Only ${next.name}`, variant: 'secondary' },
        {
          value: choices.foodSwitch?.from ?? null,
          label: `Back to ${old.name}`,
          variant: 'secondary',
        },
      ],
    });
    if (food) await save(feedingOnly(food));
  }
  return (
    <Row gap="sm" stacks>
      <Button
        grow
        label="Edit"
        spokenLabel="Edit the switch"
        variant="plain"
        {...gated(() => edit({ part: 'switch' }))}
      />
      <Button grow label="Stop" spokenLabel="Stop the switch" variant="plain" {...gated(stop)} />
    </Row>
  );
}

function TrialLink({ pet, plan, trial, save }: SwitchProps) {
  const navigation = useNavigation();
  const { shortDate } = useFormats();
  const { gated } = useProGate();
  if (trial === null) {
    return (
      <Button
        label="Start a food trial when it ends"
        variant="plain"
        {...gated(() => navigation.navigate('TrialSetup', { petId: pet.id }))}
      />
    );
  }
  const cleanDay = firstCleanDay(trial, plan);
  if (cleanDay === null) return null;
  if (trial.startDay >= cleanDay)
    return <Note centered>The food trial starts on {shortDate(trial.startDay)}.</Note>;
  return (
    <Notice
      tone="warning"
      message={`The food trial counts from ${shortDate(trial.startDay)}, so mixed meals are slips.`}
    >
      <Button
        label={`Start it on ${shortDate(cleanDay)} instead`}
        variant="plain"
        {...gated(() => save({}, [trialMove(trial, cleanDay)]))}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  step: { marginHorizontal: -space.sm, padding: space.sm, borderRadius: radius.control },
});
