import { kcalOverTarget, type Intake } from '@pfs/core/diary/feeding/intake';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { kcalText, uncountedText } from '../../text/feeding';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Note, Text } from '../../ui/text';
import { space } from '../../ui/theme';

interface CaloriesTodayProps {
  intake: Intake;
  kcalTarget: number | null;
  /** Follows the tally, on its line if there is room. */
  children?: ReactNode;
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

export function CaloriesToday({ intake, kcalTarget, children }: CaloriesTodayProps) {
  const kcalOver = kcalTarget === null ? null : kcalOverTarget(intake, kcalTarget);
  return (
    <Column gap="xs">
      <Row gap="none" align="baseline" spread wrap style={styles.line}>
        <Tally intake={intake} kcalTarget={kcalTarget} />
        {children}
      </Row>
      {kcalTarget !== null && (
        <ProgressBar label="Calories today" fraction={intake.kcal / kcalTarget} />
      )}
      {kcalOver !== null && <Text variant="secondaryStrong">{kcalText(kcalOver)} over target</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({ line: { columnGap: space.sm } });
