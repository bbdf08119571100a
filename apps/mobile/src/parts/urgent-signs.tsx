import { mayBeEmergency } from '@pfs/core/assistant/urgent-signs';
import type { Observation } from '@pfs/core/diary/symptoms/symptom';
import type { Stored } from '@pfs/core/sync/record-types';
import { addDays, DAY_MS } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import { useEffect } from 'react';
import { View } from 'react-native';
import { loadEpisodes } from '../data/episodes';
import { useToday } from '../hooks/use-formats';
import { useOpeningQuery } from '../hooks/use-opening-query';
import { usePlatform } from '../hooks/use-platform';
import { announce } from '../ui/announce';
import { hideToast } from '../ui/toast';
import { EmergencyButton } from './emergency-buttons';

const ALARM = 'May be an emergency: get help';

interface UrgentSignsProps {
  pet: Stored<'pet'>;
  /** The entry as it stands in its form. */
  entry: Observation & { id: string; day: Day; note: string };
}

/** The way to emergency help, while an entry for today or yesterday suggests that it is needed. */
export function UrgentSigns({ pet, entry }: UrgentSignsProps) {
  const { clock } = usePlatform();
  const yesterday = addDays(useToday(), -1);
  const { data: lastDay = [] } = useOpeningQuery(['last-day', pet.id], ({ records }) =>
    loadEpisodes(records, { petId: pet.id, from: clock.now() - DAY_MS }),
  );
  const others = lastDay.filter(({ id }) => id !== entry.id);
  const isUrgent = entry.day >= yesterday && mayBeEmergency(entry, others, pet);

  useEffect(() => {
    if (!isUrgent) return;
    // The last entry's "Saved" would cover the button.
    hideToast();
    announce(ALARM);
  }, [isUrgent]);

  if (!isUrgent) return null;
  return (
    <View role="alert">
      <EmergencyButton label={ALARM} />
    </View>
  );
}
