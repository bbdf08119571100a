import type { Stored } from '@pfs/core/sync/record-types';
import { SESSION_LIMIT_SECONDS, skillSchema, type Skill } from '@pfs/core/training/session';
import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useRecord } from '../../hooks/use-records';
import type { ScreenProps } from '../../routes';
import { STORAGE_FAILED } from '../../text/saving';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { Note, Text } from '../../ui/text';
import { useLargeText } from '../../ui/theme';
import { Clicker } from './clicker';
import { Counters } from './counters';
import { SKILLS } from './skills';
import { StepCard } from './step-card';
import { stopwatchText, tallyText } from './training-text';
import { usePractice } from './use-practice';

export function SessionScreen({ route, navigation }: ScreenProps<'TrainingSession'>) {
  const petQuery = useRecord('pet', route.params.petId);
  const skill = skillSchema.safeParse(route.params.skill).data;
  if (skill)
    return <Loaded query={petQuery}>{(pet) => <Session skill={skill} pet={pet} />}</Loaded>;

  const showSkills = () => navigation.popTo('Tabs', { screen: 'Training' });
  return (
    <Screen title="Training">
      <EmptyState
        icon={GraduationCap}
        title="There is no such skill"
        action={{ label: 'See the skills', onPress: showSkills }}
      />
    </Screen>
  );
}

function Session({ skill, pet }: { skill: Skill; pet: Stored<'pet'> | null }) {
  const navigation = useNavigation();
  const largeText = useLargeText();
  const { practice, record, saving, save } = usePractice(skill, pet?.id ?? null);
  const { name, steps } = SKILLS[skill];
  const title = pet ? `${name} with ${pet.name}` : name;
  const secondsLeft = SESSION_LIMIT_SECONDS - practice.seconds;
  const started = practice.startedAt !== null;

  if (practice.finished) {
    return (
      <Screen title={title} footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <EmptyState
          icon={Award}
          title={secondsLeft === 0 ? 'Five minutes: time for a break' : 'Session finished'}
          detail={tallyText(practice)}
        />
        {saving === 'saved' && <Note centered>Saved on this device.</Note>}
        {saving === 'failed' && (
          <Notice tone="danger" message={STORAGE_FAILED}>
            <Button label="Try again" variant="plain" onPress={save} />
          </Notice>
        )}
      </Screen>
    );
  }

  const controls = (
    <>
      <Counters practice={practice} record={record} />
      <Clicker onClick={() => record('click')} />
    </>
  );

  return (
    <Screen title={title} footer={largeText ? undefined : controls}>
      <Row spread wrap>
        <Column gap="none">
          <Text role="timer" variant="figure">
            {stopwatchText(secondsLeft)}
          </Text>
          <Note>{started ? 'Time left' : 'Starts on the first click'}</Note>
        </Column>
        <Button
          label="Finish"
          variant="secondary"
          disabled={!started}
          onPress={() => record('finish')}
        />
      </Row>
      <StepCard steps={steps} species={pet?.species} />
      {largeText && controls}
    </Screen>
  );
}
