import type { FoodUse, MatchedFood, Recheck } from '@pfs/core/diary/history/recheck';
import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import { loadRechecks } from '../../data/trial/history';
import { useFormats, useToday } from '../../hooks/use-formats';
import type { ScreenProps } from '../../routes';
import { capitalised, countOf } from '../../text/grammar';
import { dateAt } from '../../text/history';
import { TRIAL_DISCLAIMER } from '../../text/trial';
import { noteText, reasonText } from '../../text/verdicts';
import { Button } from '../../ui/button';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Note, Text } from '../../ui/text';
import { ChangePlanButton } from './change-plan-button';
import { PetScreen } from './pet-screen';

const USE_NAMES: Record<FoodUse, string> = {
  planned: 'In the plan',
  'in-trial': 'In the trial',
  saved: 'Saved',
};

/** The list comes from an address that can be edited, so it only picks among the pet's own tags. */
function tagsToCheck({ sensitivities }: Stored<'pet'>, tagsJson: string | undefined): string[] {
  const named = sensitivities.filter((tag) => tagsJson?.includes(JSON.stringify(tag)));
  return named.length > 0 ? named : sensitivities;
}

export function SensitivityCheckScreen({ route, navigation }: ScreenProps<'SensitivityCheck'>) {
  const { petId, tags } = route.params;
  const today = useToday();
  return (
    <PetScreen
      petId={petId}
      title="Foods re-checked"
      query={{
        key: ['rechecks', tags, today],
        topics: ['scan', 'plan', 'meal', 'trial'],
        load: (records, pet) => loadRechecks(records, pet, tagsToCheck(pet, tags), today),
      }}
    >
      {(pet, rechecks) => (
        <Screen
          title={`${pet.name}’s foods re-checked`}
          footer={<Button label="Done" onPress={() => navigation.goBack()} />}
        >
          {rechecks.map((recheck) => (
            <TagCheck key={recheck.tag} pet={pet} recheck={recheck} />
          ))}
          {rechecks.length === 0 && <Text>{pet.name} has no sensitivities to check.</Text>}
          <Note>{TRIAL_DISCLAIMER}</Note>
        </Screen>
      )}
    </PetScreen>
  );
}

function TagCheck({ pet, recheck }: { pet: Stored<'pet'>; recheck: Recheck }) {
  const formats = useFormats();
  const { tag, foods, lastEaten, uncheckedCount, correctedMealCount, notes } = recheck;
  const planned = foods.find(({ uses }) => uses.includes('planned'));
  return (
    <>
      {planned && <PlanNotice pet={pet} planned={planned} />}
      <Section title={`${capitalised(tag)} in saved and planned foods`}>
        <RowGroup>
          {foods.map((matched) => (
            <FoodRow key={matched.food.scanId ?? matched.food.name} {...matched} />
          ))}
          {foods.length === 0 && <ListRow title="Not listed in any saved or planned food" />}
        </RowGroup>
        {notes.length > 0 && <Note>{notes.map(noteText).join(' ')}</Note>}
        {uncheckedCount > 0 && (
          <Note>
            {countOf(uncheckedCount, 'food')} couldn’t be checked, for lack of a full ingredient
            list.
          </Note>
        )}
      </Section>
      <Section title={`${capitalised(tag)} in the journal`}>
        <RowGroup>
          {lastEaten.map(({ at, foodName, match }) => (
            <ListRow
              key={match.code}
              title={`${match.code === 'lists' ? 'Last eaten' : 'May have been eaten'} on ${dateAt(at, formats)}`}
              detail={`${foodName} · ${reasonText(match)}`}
            />
          ))}
          {lastEaten.length === 0 && <ListRow title="Not listed in any logged meal" />}
        </RowGroup>
        {correctedMealCount > 0 && (
          <Note>
            It may have been in {countOf(correctedMealCount, 'meal')} whose label has since been
            corrected.
          </Note>
        )}
      </Section>
    </>
  );
}

function PlanNotice({
  pet,
  planned: { food, match },
}: {
  pet: Stored<'pet'>;
  planned: MatchedFood;
}) {
  const isListed = match.code === 'lists';
  return (
    <Notice
      tone={isListed ? 'danger' : 'warning'}
      message={`${pet.name}’s plan has ${food.name}, which ${isListed ? 'lists' : 'may hide'} ${match.tag}.`}
    >
      <ChangePlanButton petId={pet.id} />
    </Notice>
  );
}

function FoodRow({ food: { name, scanId }, uses, match }: MatchedFood) {
  const navigation = useNavigation();
  const canOpen = scanId !== null && uses.includes('saved');
  return (
    <ListRow
      title={name}
      detail={`${reasonText(match)}\n${uses.map((use) => USE_NAMES[use]).join(' · ')}`}
      onPress={canOpen ? () => navigation.navigate('ScanResult', { scanId }) : undefined}
    />
  );
}
