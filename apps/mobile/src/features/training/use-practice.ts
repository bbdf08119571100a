import { NOT_STARTED, practiceAfter, type PracticeEvent } from '@pfs/core/training/practice';
import type { Skill } from '@pfs/core/training/session';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { saveTrainingSession } from '../../data/training-history';
import { useData } from '../../hooks/use-data';
import { useForeground, usePlatform } from '../../hooks/use-platform';

const TICK_MS = 250;
const PAUSE_BEFORE_SAVING_MS = 1000;

type Saving = 'under-way' | 'saved' | 'failed';

export function usePractice(skill: Skill, petId: string | null) {
  const { clock, newId, trainingAids } = usePlatform();
  const { local } = useData();
  const foreground = useForeground();
  const [id] = useState(newId);
  const [practice, dispatch] = useReducer(practiceAfter, NOT_STARTED);
  const [saving, setSaving] = useState<Saving>('under-way');
  const { startedAt, seconds, clicks, treats, finished } = practice;
  const active = foreground && !finished;

  function save() {
    if (startedAt === null) return;
    saveTrainingSession(local, { id, petId, skill, startedAt, seconds, clicks, treats }).then(
      () => setSaving(finished ? 'saved' : 'under-way'),
      () => setSaving('failed'),
    );
  }
  const saveLatest = useEffectEvent(save);

  // Finishing, leaving the screen and leaving the app all end this effect, and so all save.
  useEffect(() => {
    if (!active) return undefined;
    const letScreenSleep = trainingAids.keepAwake();
    const ticker = setInterval(() => dispatch({ kind: 'tick', at: clock.now() }), TICK_MS);
    return () => {
      clearInterval(ticker);
      letScreenSleep();
      saveLatest();
    };
  }, [active, clock, trainingAids]);

  // In case the app is killed. It waits for a pause, so that no write delays a click.
  useEffect(() => {
    const timer = setTimeout(() => saveLatest(), PAUSE_BEFORE_SAVING_MS);
    return () => clearTimeout(timer);
  }, [clicks, treats]);

  const record = (kind: PracticeEvent['kind']) => dispatch({ kind, at: clock.now() });
  return { practice, record, saving, save };
}
