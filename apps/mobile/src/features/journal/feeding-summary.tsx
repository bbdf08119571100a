import type { MealFood } from '@pfs/core/diary/feeding/meal';
import { weighedOut } from '@pfs/core/diary/feeding/usual-meal';
import { areSameFoods } from '@pfs/core/food/same-food';
import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { FeedingToday } from '../../data/feeding/meals';
import { useData } from '../../hooks/use-data';
import { useFeedingToday } from '../../hooks/use-feeding-today';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useOnline } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useAuthorName, useProfile } from '../../hooks/use-session';
import { FoodWarning } from '../../parts/food-warning';
import { amountsText } from '../../text/amounts';
import { foodNamesText, partEatenText } from '../../text/feeding';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Loaded } from '../../ui/states';
import { SyncMark } from '../../ui/sync-mark';
import { Note, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { CaloriesToday } from './calories-today';
import { logButtonText, momentText } from './journal-text';
import { useOneTapMeal } from './use-one-tap-meal';

const ADD_MEAL = { label: 'Add meal', spoken: 'Add meal', caption: null };

export function FeedingSummary({ pet }: { pet: Stored<'pet'> }) {
  const query = useFeedingToday(pet);
  return <Loaded query={query}>{(feeding) => <Summary pet={pet} {...feeding} />}</Loaded>;
}

function Summary({ pet, ...feeding }: FeedingToday & { pet: Stored<'pet'> }) {
  const { plan, intake, lastMeal, refusedMeal, habit, usual } = feeding;
  const navigation = useNavigation();
  const formats = useFormats();
  const { gated } = useProGate();
  const { log, undo, logged, busy } = useOneTapMeal(pet, habit);
  const openEntry = gated(() => navigation.navigate('LogEntry', { petId: pet.id }));

  const served = usual && weighedOut(usual, formats.units.food);
  const isChange = served !== null && lastMeal !== null && !areSameFoods(served, lastMeal.foods);
  const { label, spoken, caption } = served ? logButtonText(served, isChange, formats) : ADD_MEAL;
  const newest = refusedMeal ?? lastMeal;

  return (
    <Column>
      <CaloriesToday intake={intake} kcalTarget={plan.kcalTarget}>
        {logged && logged.at >= (newest?.at ?? 0) ? (
          <JustLogged petName={pet.name} foods={logged.foods} onUndo={undo} />
        ) : (
          <LastFed {...feeding} namesFoods={plan.portions.length === 0 || !served || isChange} />
        )}
      </CaloriesToday>
      {newest?.syncState === 'refused' && <SyncMark state="refused" />}
      <LastSynced />
      {usual?.map((food, index) => (
        <FoodWarning key={index} brief food={food} pet={pet} />
      ))}
      <Row gap="sm" stacks align="stretch">
        <Button
          grow
          label={label}
          spokenLabel={`${spoken} for ${pet.name}`}
          busy={busy}
          {...(served ? gated(() => log(served)) : openEntry)}
        />
        <Button
          label="Other…"
          spokenLabel={`Other entry for ${pet.name}`}
          variant="secondary"
          {...openEntry}
        />
      </Row>
      {caption && <Note numberOfLines={2}>{caption}</Note>}
    </Column>
  );
}

interface JustLoggedProps {
  petName: string;
  foods: MealFood[];
  onUndo: () => unknown;
}

function JustLogged({ petName, foods, onUndo }: JustLoggedProps) {
  const formats = useFormats();
  return (
    <Row gap="none" wrap>
      <Text role="status" aria-live="polite" variant="secondaryStrong">
        {/* Several amounts would push Undo, and the buttons with it, down a line. */}
        Logged {foods.length === 1 ? amountsText(foods, formats) : 'meal'}
      </Text>
      <View style={styles.undo}>
        <Button
          label="Undo"
          spokenLabel={`Undo ${petName}’s meal`}
          variant="plain"
          onPress={onUndo}
        />
      </View>
    </Row>
  );
}

function LastFed({
  lastMeal: meal,
  refusedMeal,
  namesFoods,
}: FeedingToday & { namesFoods: boolean }) {
  const today = useToday();
  const formats = useFormats();
  const authorName = useAuthorName();
  if (meal === null && refusedMeal === null) return <Note>No meals logged yet</Note>;
  return (
    <Column gap="xs">
      {meal && (
        <Note numberOfLines={3}>
          {[
            `Fed ${momentText(meal, today, formats)} by ${authorName(meal.authorId)}`,
            partEatenText(meal),
            namesFoods && foodNamesText(meal.foods),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Note>
      )}
      {refusedMeal && (
        <Text variant="secondaryStrong">
          Meal refused {momentText(refusedMeal, today, formats)}
        </Text>
      )}
    </Column>
  );
}

/** Someone else may have fed the pet since. */
function LastSynced() {
  const today = useToday();
  const formats = useFormats();
  const online = useOnline();
  const { household } = useProfile();
  const { backupOn, lastSyncedAt, failure } = useStore(useData().sync.status);
  const isShared = backupOn && (household?.members.length ?? 0) > 1;
  if (!isShared || (online && failure === null)) return null;
  return (
    <Note>
      {lastSyncedAt === null
        ? 'Not synced yet'
        : `Last synced ${momentText(lastSyncedAt, today, formats)}`}
    </Note>
  );
}

const styles = StyleSheet.create({
  // Takes no more height than the line it replaces, so the buttons stay under the thumb.
  undo: { marginVertical: -space.lg, marginLeft: -space.sm, marginRight: -space.lg },
});
