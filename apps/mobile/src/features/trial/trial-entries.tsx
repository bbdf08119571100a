import type { TrialReaction } from '@pfs/core/diary/trial/timeline';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormats } from '../../hooks/use-formats';
import { useAuthorName } from '../../hooks/use-session';
import { Button } from '../../ui/button';
import { ListRow, RowGroup, Section } from '../../ui/list-row';

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

interface Entry extends Pick<
  TrialReaction,
  'source' | 'id' | 'petId' | 'authorId' | 'day' | 'dayNumber'
> {
  name: string;
}

/** A trial's slips or reactions, given oldest first and shown newest first. Each opens its record. */
export function TrialEntries({ title, entries }: { title: string; entries: Entry[] }) {
  const navigation = useNavigation();
  const formats = useFormats();
  const authorName = useAuthorName();
  const [shownCount, setShownCount] = useState(FIRST_ROWS);
  if (entries.length === 0) return null;

  const detailOf = ({ day, dayNumber, authorId }: Entry) =>
    `Day ${dayNumber} · ${formats.shortDate(day)} · by ${authorName(authorId)}`;
  const open = ({ petId, source, id }: Entry) =>
    navigation.navigate('LogEntry', { petId, kind: source, recordId: id });

  return (
    <Section title={title}>
      <RowGroup>
        {entries
          .slice(-shownCount)
          .reverse()
          .map((entry) => (
            <ListRow
              key={entry.id}
              title={entry.name}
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
