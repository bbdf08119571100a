import { MAX_ITCH_SCORE } from '@pfs/core/diary/trial/records';
import type { Stored } from '@pfs/core/sync/record-types';
import type { Day } from '@pfs/core/values/schemas';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { loadScoresByDay, scoreChanges } from '../../data/trial/scores';
import { useData } from '../../hooks/use-data';
import { useFormats } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useWrite } from '../../hooks/use-write';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { SyncMark } from '../../ui/sync-mark';
import { Note, Text } from '../../ui/text';
import { radius, size } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DayStepper } from './day-stepper';

const SCORES = Array.from({ length: MAX_ITCH_SCORE + 1 }, (_, score) => score);

interface ItchSheetProps {
  pet: Stored<'pet'>;
  trial: Stored<'trial'>;
  /** The last day that can be scored, which it opens on. */
  lastDay: Day;
  onClose: () => void;
}

/** A tap on a number saves it. */
export function ItchSheet({ pet, trial, lastDay, onClose }: ItchSheetProps) {
  const { records } = useData();
  const { newId, clock } = usePlatform();
  const { timeZone } = useFormats();
  const { write } = useWrite();
  const { withPro } = useProGate();
  const days: [Day, Day] = [trial.startDay, lastDay];
  const [day, setDay] = useState(lastDay);
  const { data: scores } = useLiveQuery({
    key: ['itch-scores', trial, lastDay, timeZone],
    load: (data) => loadScoresByDay(data.records, trial, days, timeZone),
  });
  const current = scores?.get(day);

  async function save(score: number | null) {
    const given = { id: newId(), now: clock.now(), timeZone };
    await write(await scoreChanges(records, { trial, day, score }, given));
  }

  function pick(score: number | null) {
    onClose();
    if (score === null) void save(null);
    else withPro(() => save(score));
  }

  return (
    <Sheet title={`How itchy was ${pet.name}?`} onClose={onClose}>
      <DayStepper day={day} days={days} onChange={setDay} />
      <ItchScale value={current?.score} onPick={pick} />
      <Note>0 is no itching. 5 is often, but not while eating or playing. 10 hardly stops.</Note>
      {current && <SyncMark state={current.syncState} />}
      <Row gap="sm" stacks>
        {current && <Button grow label="Remove score" variant="plain" onPress={() => pick(null)} />}
        <Button grow label="Cancel" variant="plain" onPress={onClose} />
      </Row>
    </Sheet>
  );
}

function ItchScale({ value, onPick }: { value?: number; onPick: (score: number) => void }) {
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label="Itch score" style={styles.scale}>
      {SCORES.map((score) => (
        <Touchable
          key={score}
          role="radio"
          label={String(score)}
          aria-checked={score === value}
          fill={score === value ? 'accent' : 'accentSoft'}
          style={styles.score}
          onPress={() => onPick(score)}
        >
          <Text variant="heading" color={score === value ? 'onAccent' : 'accent'}>
            {score}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  scale: { justifyContent: 'center' },
  score: {
    minWidth: size.target + 2,
    minHeight: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
