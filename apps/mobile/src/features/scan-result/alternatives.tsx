import { petsNeedingOthers } from '@pfs/core/food/fit';
import { keyOfFood, type Food } from '@pfs/core/food/food';
import { foodKind, type FoodKind } from '@pfs/core/food/food-kind';
import { foodName } from '@pfs/core/food/food-name';
import type { KnownPet, PetVerdict } from '@pfs/core/food/pet-verdicts';
import { judgeFood } from '@pfs/core/food/verdict';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ScannedFood } from '../../data/household-data';
import { useToday } from '../../hooks/use-formats';
import { useOnline } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useIsBackedUp, useOpenFood, useOwnFoods, usePetsOnTrial } from '../../hooks/use-shopping';
import { answerOf } from '../../text/answer';
import { checkThePack, fitQueryNote, onTrialNote } from '../../text/shopping';
import { briefText } from '../../text/verdicts';
import { Button, TextButton } from '../../ui/button';
import { Card, Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Segmented, type Option } from '../../ui/segmented';
import { Heading, Note } from '../../ui/text';
import { space } from '../../ui/theme';
import { useAlternatives } from './use-alternatives';

const KINDS: Option<FoodKind>[] = [
  { value: 'dry', label: 'Dry' },
  { value: 'wet', label: 'Wet' },
  { value: 'treat', label: 'Treat' },
];
const KIND_NOUNS: Record<FoodKind, string> = { dry: 'dry food', wet: 'wet food', treat: 'treat' };

interface OthersProps {
  food: Food;
  pet: KnownPet;
  ownFoods: ScannedFood[];
}

function sourceName(own: ScannedFood | undefined): string {
  if (!own) return 'Catalogue';
  return own.saved ? 'Saved' : 'Scanned';
}

function AlternativeRow({ food, pet, ownFoods }: OthersProps) {
  const { openScan, openBarcode } = useOpenFood();
  const { withPro } = useProGate();
  const { lines } = answerOf({ pet, verdict: judgeFood(food, pet, useToday()) });
  const own = ownFoods.find(({ id }) => id === food.scanId);

  function open() {
    const { barcode } = food;
    if (own) openScan(own.id);
    else if (barcode) withPro(() => openBarcode(barcode, [pet]));
  }

  return (
    <ListRow
      title={foodName(food.product)}
      detail={[sourceName(own), ...lines.slice(0, 1).map(briefText)].join(' · ')}
      onPress={open}
    />
  );
}

function OthersFor({ food: avoided, pet, ownFoods }: OthersProps) {
  const today = useToday();
  const online = useOnline();
  const { isPro, gated } = useProGate();
  const isBackedUp = useIsBackedUp();
  const isOnTrial = usePetsOnTrial([pet])?.length === 1;
  const [hasAsked, setHasAsked] = useState(false);
  const [chosenKind, setChosenKind] = useState<FoodKind>('dry');

  const printedKind = foodKind(avoided.product);
  const kind = printedKind ?? chosenKind;
  const replacing = useMemo(() => ({ avoided, pet, kind, today }), [avoided, pet, kind, today]);
  const isAllowed = isPro && (isBackedUp || hasAsked);
  const { foods, listed, hasRoom, answer, retry } = useAlternatives(
    replacing,
    ownFoods,
    isAllowed && online,
  );

  function catalogueState() {
    if (answer && !answer.failure) {
      const none = `No ${KIND_NOUNS[kind]} in your scans or the catalogue is known to fit yet.`;
      return foods.length === 0 && <Note>{none} Scan another pack to check it.</Note>;
    }
    if (!online) return <Note>The catalogue’s foods need a connection.</Note>;
    if (!isAllowed) {
      return (
        <>
          <Button
            label="Look in the catalogue"
            variant="secondary"
            {...gated(() => setHasAsked(true))}
          />
          {!isBackedUp && <Note>{fitQueryNote(pet.name)}</Note>}
        </>
      );
    }
    if (!answer) return <Note>Looking in the catalogue…</Note>;
    return (
      <>
        <Note>Couldn’t look in the catalogue.</Note>
        <TextButton label="Try again" onPress={retry} />
      </>
    );
  }

  const title = `Others for ${pet.name}`;
  return (
    <Card role="group" aria-label={title} gap="sm">
      <Heading>{title}</Heading>
      {isOnTrial && <Note color="warning">{onTrialNote(pet.name)}</Note>}
      {printedKind === null && (
        <Segmented label="Kind of food" options={KINDS} value={kind} onChange={setChosenKind} />
      )}
      {foods.length > 0 && (
        <>
          <Column gap="none" style={styles.rows}>
            {foods.map((food) => (
              <AlternativeRow
                key={food.barcode ?? keyOfFood(food)}
                food={food}
                pet={pet}
                ownFoods={ownFoods}
              />
            ))}
          </Column>
          <Note>{checkThePack(listed)}</Note>
        </>
      )}
      {hasRoom && catalogueState()}
    </Card>
  );
}

function OthersForEach({ food, pets }: { food: Food; pets: KnownPet[] }) {
  const { data: ownFoods } = useOwnFoods();
  return (
    ownFoods &&
    pets.map((pet) => <OthersFor key={pet.id} food={food} pet={pet} ownFoods={ownFoods} />)
  );
}

export function Alternatives({ food, verdicts }: { food: Food; verdicts: PetVerdict[] }) {
  const pets = petsNeedingOthers(food, verdicts, useToday());
  return pets.length > 0 && <OthersForEach food={food} pets={pets} />;
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
