import type { FoodUse, MatchedFood, Recheck } from '@pfs/core/diary/history/recheck';
import { keyOfFood } from '@pfs/core/food/food';
import { foodName } from '@pfs/core/food/food-name';
import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import { loadRechecks } from '../../data/trial/history';
import { useFormats, useToday } from '../../hooks/use-formats';
import type { ScreenProps } from '../../routes';
import { capitalised, countOf } from '../../text/grammar';
import { notListedText } from '../../text/history';
import { TRIAL_DISCLAIMER } from '../../text/trial';
import { reasonText } from '../../text/verdicts';
import { Button } from '../../ui/button';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Note, Text } from '../../ui/text';
import { ChangePlanButton } from './change-plan-button';
import { PetScreen } from './pet-screen';

const USE_NAMES: Record<FoodUse, string> = {
  planned: 'In the plan',
  inTrial: 'In the trial',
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
  const { timeZone } = useFormats();
  return (
    <PetScreen
      petId={petId}
      title="Foods re-checked"
      query={{
        key: ['rechecks', tags, today, timeZone],
        load: (records, pet) => loadRechecks(records, pet, tagsToCheck(pet, tags), today, timeZone),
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
  const { tag, foods, lastEaten, uncheckedCount, uncheckedMealCount } = recheck;
  const planned = foods.find(({ uses }) => uses.includes('planned'));
  return (
    <>
      {planned && <PlanNotice pet={pet} tag={tag} planned={planned} />}
      {recheck.medicines.map(({ name, match }, index) => (
        <Notice
          key={index}
          tone="warning"
          title={name}
          message={`${reasonText(match)}\nAsk your vet before you change this medicine.`}
        />
      ))}
      <Section title={`${capitalised(tag)} in saved and planned foods`}>
        <RowGroup>
          {foods.map((matched) => (
            <FoodRow key={keyOfFood(matched.food)} {...matched} />
          ))}
          {foods.length === 0 && (
            <ListRow title={notListedText('saved or planned food', uncheckedCount)} />
          )}
        </RowGroup>
        {foods.length > 0 && <Unchecked count={uncheckedCount} noun="other food" />}
      </Section>
      <Section title={`${capitalised(tag)} in the journal`}>
        <RowGroup>
          {lastEaten.map(({ moment, food, match }) => (
            <ListRow
              key={match.code}
              title={`${match.code === 'lists' ? 'Last eaten' : 'May have been eaten'} on ${formats.loggedDate(moment)}`}
              detail={`${foodName(food.product)} · ${reasonText(match)}`}
            />
          ))}
          {lastEaten.length === 0 && (
            <ListRow title={notListedText('logged meal', uncheckedMealCount)} />
          )}
        </RowGroup>
        {lastEaten.length > 0 && <Unchecked count={uncheckedMealCount} noun="other meal" />}
      </Section>
    </>
  );
}

function Unchecked({ count, noun }: { count: number; noun: string }) {
  return (
    count > 0 && (
      <Note>{countOf(count, noun)} couldn’t be checked, for lack of a full ingredient list.</Note>
    )
  );
}

function PlanNotice({
  pet,
  tag,
  planned: { food, match },
}: {
  tag: string;
  pet: Stored<'pet'>;
  planned: MatchedFood;
}) {
  const isListed = match.code === 'lists';
  return (
    <Notice
      tone={isListed ? 'danger' : 'warning'}
      message={`${pet.name}’s plan has ${foodName(food.product)}, which ${isListed ? 'lists' : 'may hide'} ${tag}.`}
    >
      <ChangePlanButton petId={pet.id} />
    </Notice>
  );
}

function FoodRow({ food: { product, scanId }, uses, match }: MatchedFood) {
  const navigation = useNavigation();
  const canOpen = scanId !== null && uses.includes('saved');
  return (
    <ListRow
      title={foodName(product)}
      detail={`${reasonText(match)}\n${uses.map((use) => USE_NAMES[use]).join(' · ')}`}
      onPress={canOpen ? () => navigation.navigate('ScanResult', { scanId }) : undefined}
    />
  );
}
