import { doubleFedIds, intakeOf, isProperMeal } from '@pfs/core/diary/feeding/intake';
import { eatenFoods, wasRefused } from '@pfs/core/diary/feeding/meal';
import type { Pet } from '@pfs/core/pets/pet';
import type { Stored } from '@pfs/core/sync/record-types';
import type { Day } from '@pfs/core/values/schemas';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useAuthorName } from '../../hooks/use-session';
import { amountsText } from '../../text/amounts';
import {
  foodNamesText,
  intakeText,
  foodsKcalText,
  partEatenText,
  reactionText,
} from '../../text/feeding';
import { DayGroup } from '../../ui/day-list';
import { LogRow } from '../../ui/log-row';
import { SymptomRow } from './symptom-row';

interface JournalDayProps {
  pet: Pet;
  day: Day;
  entries: Stored<'meal' | 'symptom'>[];
}

export function JournalDay({ pet, day, entries }: JournalDayProps) {
  const title = useFormats().relativeDay(day, useToday());
  const meals = entries.filter((entry) => 'foods' in entry);
  const doubleFed = doubleFedIds(meals.filter((meal) => isProperMeal(meal, pet)));
  return (
    <DayGroup title={title} total={meals.length > 0 ? intakeText(intakeOf(meals)) : undefined}>
      {entries.map((entry) =>
        'foods' in entry ? (
          <MealRow key={entry.id} meal={entry} doubleFed={doubleFed.has(entry.id)} />
        ) : (
          <SymptomRow key={entry.id} symptom={entry} />
        ),
      )}
    </DayGroup>
  );
}

function MealRow({ meal, doubleFed }: { meal: Stored<'meal'>; doubleFed: boolean }) {
  const navigation = useNavigation();
  const formats = useFormats();
  const authorName = useAuthorName();
  const { id, petId, foods, reaction, note, authorId, syncState } = meal;
  const warnings = [
    reaction && { icon: TriangleAlert, label: reactionText(reaction) },
    doubleFed ? { icon: Copy, label: 'Fed twice? Two people logged a meal' } : null,
  ].filter((warning) => warning !== null);

  return (
    <LogRow
      title={foodNamesText(foods)}
      detail={[
        `${formats.loggedTime(meal)} by ${authorName(authorId)}`,
        amountsText(foods, formats),
        partEatenText(meal),
        wasRefused(meal) ? 'not eaten' : foodsKcalText(eatenFoods(meal)),
      ]
        .filter(Boolean)
        .join(' · ')}
      note={note}
      badges={warnings.map((warning) => ({ ...warning, tone: 'warning' }))}
      syncState={syncState}
      onPress={() => navigation.navigate('LogEntry', { petId, kind: 'meal', recordId: id })}
    />
  );
}
