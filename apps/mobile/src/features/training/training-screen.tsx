import { skillSchema, type Skill, type TrainingSession } from '@pfs/core/training/session';
import { dayOf } from '@pfs/core/values/days';
import { useNavigation } from '@react-navigation/native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Hand from 'lucide-react-native/icons/hand';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pointer from 'lucide-react-native/icons/pointer';
import { useState } from 'react';
import { loadTrainingHistory } from '../../data/training-history';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { usePets } from '../../hooks/use-records';
import type { Glyph } from '../../ui/icon';
import { ListRow, RowGroup } from '../../ui/list-row';
import { PetPicker } from '../../ui/pet-picker';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Note } from '../../ui/text';
import { History } from './history';
import { SKILLS } from './skills';

const GLYPHS: Record<Skill, Glyph> = {
  sit: PawPrint,
  down: ArrowDownToLine,
  stay: Hand,
  recall: Megaphone,
  touch: Pointer,
};

export function TrainingScreen() {
  const pets = usePets().data ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const petId = (pets.find(({ id }) => id === chosenId) ?? pets[0])?.id;
  const history = useLiveQuery({
    key: ['training-history'],
    load: ({ local }) => loadTrainingHistory(local),
  });

  return (
    <Screen title="Training">
      <PetPicker pets={pets} chosenId={petId} onChoose={setChosenId} />
      <Loaded query={history}>
        {(sessions) => (
          <>
            <RowGroup>
              {skillSchema.options.map((skill) => (
                <SkillRow key={skill} skill={skill} petId={petId} sessions={sessions} />
              ))}
            </RowGroup>
            <Note>
              Treats are part of the day’s food. In a food trial, reward with the trial’s own food.
            </Note>
            <History sessions={sessions} pets={pets} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

interface SkillRowProps {
  skill: Skill;
  petId: string | undefined;
  sessions: TrainingSession[];
}

function SkillRow({ skill, petId, sessions }: SkillRowProps) {
  const navigation = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const last = sessions.find(
    (session) => session.skill === skill && session.petId === (petId ?? null),
  );
  const lastDay = last && formats.relativeDay(dayOf(last.startedAt, formats.timeZone), today);
  return (
    <ListRow
      icon={GLYPHS[skill]}
      title={SKILLS[skill].name}
      detail={lastDay ? `Last practised: ${lastDay}` : 'Not practised yet'}
      onPress={() => navigation.navigate('TrainingSession', { skill, petId })}
    />
  );
}
