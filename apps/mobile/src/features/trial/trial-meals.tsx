import type { Stored } from '@pfs/core/sync/record-types';
import type { Day } from '@pfs/core/values/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormats } from '../../hooks/use-formats';
import { useAuthorName } from '../../hooks/use-session';
import { Button } from '../../ui/button';
import { ListRow, RowGroup, Section } from '../../ui/list-row';

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

interface TrialMealsProps<Entry> {
  title: string;
  /** Oldest first. */
  entries: Entry[];
  titleOf: (entry: Entry) => string;
}

/** A trial's slips or reactions, newest first. Each row opens its meal. */
export function TrialMeals<Entry extends { day: Day; dayNumber: number; meal: Stored<'meal'> }>({
  title,
  entries,
  titleOf,
}: TrialMealsProps<Entry>) {
  const navigation = useNavigation();
  const formats = useFormats();
  const authorName = useAuthorName();
  const [shownCount, setShownCount] = useState(FIRST_ROWS);
  if (entries.length === 0) return null;

  const detailOf = ({ day, dayNumber, meal }: Entry) =>
    `Day ${dayNumber} · ${formats.shortDate(day)} · by ${authorName(meal.authorId)}`;
  const open = ({ meal }: Entry) =>
    navigation.navigate('LogEntry', { petId: meal.petId, kind: 'meal', recordId: meal.id });

  return (
    <Section title={title}>
      <RowGroup>
        {entries
          .slice(-shownCount)
          .reverse()
          .map((entry) => (
            <ListRow
              key={entry.meal.id}
              title={titleOf(entry)}
              detail={detailOf(entry)}
              onPress={() => open(entry)}
            />
          ))}
      </RowGroup>
      {entries.length > shownCount && (
        <Button
          label={`Show earlier ${title.toLowerCase()}`}
          variant="plain"
          onPress={() => setShownCount(shownCount + MORE_ROWS)}
        />
      )}
    </Section>
  );
}
