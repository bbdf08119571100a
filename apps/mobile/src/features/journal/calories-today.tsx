import { kcalOverTarget, type Intake } from '@pfs/core/diary/feeding/intake';
import { kcalText, uncountedText } from '../../text/feeding';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Note, Text } from '../../ui/text';

interface CaloriesTodayProps {
  intake: Intake;
  kcalTarget: number | null;
}

function Tally({ intake: { kcal, uncountedMeals }, kcalTarget }: CaloriesTodayProps) {
  const eaten = <Text variant="title">{Math.round(kcal)}</Text>;
  if (uncountedMeals === 0) {
    return (
      <Note>
        {eaten} {kcalTarget === null ? 'kcal' : `of ${kcalText(kcalTarget)}`} today
      </Note>
    );
  }
  return (
    <Note>
      {kcal > 0 && <>{eaten} kcal + </>}
      {uncountedText(uncountedMeals)}
      {kcalTarget === null ? ' today' : ` · target ${Math.round(kcalTarget)}`}
    </Note>
  );
}

export function CaloriesToday({ intake, kcalTarget }: CaloriesTodayProps) {
  const kcalOver = kcalTarget === null ? null : kcalOverTarget(intake, kcalTarget);
  return (
    <Column gap="sm">
      <Tally intake={intake} kcalTarget={kcalTarget} />
      {kcalTarget !== null && (
        <ProgressBar label="Calories today" fraction={intake.kcal / kcalTarget} />
      )}
      {kcalOver !== null && <Text variant="secondaryStrong">{kcalText(kcalOver)} over target</Text>}
    </Column>
  );
}
