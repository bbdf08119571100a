import type { Stored } from '@pfs/core/sync/record-types';
import type { TrainingSession } from '@pfs/core/training/session';
import { dayOf } from '@pfs/core/values/days';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { saveTrainingSession, TRAINING_HISTORY } from '../../data/training-history';
import { useData } from '../../hooks/use-data';
import { useFormats, useToday } from '../../hooks/use-formats';
import { STORAGE_FAILED } from '../../text/saving';
import { Button, IconButton } from '../../ui/button';
import { Badge } from '../../ui/chip';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { Note } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { SKILLS } from './skills';
import { tallyText } from './training-text';

const SESSIONS_PER_PAGE = 20;

export function History({
  sessions,
  pets,
}: {
  sessions: TrainingSession[];
  pets: Stored<'pet'>[];
}) {
  const [shown, setShown] = useState(SESSIONS_PER_PAGE);
  return (
    <Section title="History">
      <Badge icon={Smartphone} label="Only on this device" />
      {sessions.length === 0 ? (
        <Note>No sessions yet. Choose a skill to start one.</Note>
      ) : (
        <RowGroup>
          {sessions.slice(0, shown).map((session) => (
            <SessionRow
              key={session.id}
              session={session}
              petName={pets.find(({ id }) => id === session.petId)?.name}
            />
          ))}
        </RowGroup>
      )}
      {sessions.length > shown && (
        <Button
          label="Show earlier sessions"
          variant="plain"
          onPress={() => setShown(shown + SESSIONS_PER_PAGE)}
        />
      )}
    </Section>
  );
}

function SessionRow({ session, petName }: { session: TrainingSession; petName?: string }) {
  const { local } = useData();
  const formats = useFormats();
  const today = useToday();
  const { name } = SKILLS[session.skill];
  const day = formats.relativeDay(dayOf(session.startedAt, formats.timeZone), today);
  const when = `${day}, ${formats.time(session.startedAt)}`;

  const showFailure = () => showToast(STORAGE_FAILED);
  const undo = {
    label: 'Undo',
    onPress: () => saveTrainingSession(local, session).catch(showFailure),
  };
  const remove = () =>
    local
      .remove(TRAINING_HISTORY, session.id)
      .then(() => showToast('Session deleted', undo), showFailure);

  return (
    <ListRow
      title={petName ? `${name} with ${petName}` : name}
      detail={`${when}\n${tallyText(session)}`}
      trailing={
        <IconButton
          label={`Delete the session of ${when}`}
          icon={Trash}
          color="textMuted"
          onPress={remove}
        />
      }
    />
  );
}
