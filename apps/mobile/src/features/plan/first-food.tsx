import { feedingOnly, newMainFood } from '@pfs/core/diary/feeding/plan';
import { keyOfFood, type Food } from '@pfs/core/food/food';
import { foodKind } from '@pfs/core/food/food-kind';
import { foodName } from '@pfs/core/food/food-name';
import { dailyWarnings } from '@pfs/core/food/prescription';
import { StackActions, useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useToday } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { useSavedFoods } from '../../hooks/use-records';
import { kcalPerKgText } from '../../text/feeding';
import { reasonText } from '../../text/verdicts';
import { Column } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Heading } from '../../ui/text';
import type { PlanProps } from './plan-props';

const MOST_OFFERED = 3;
const NEWEST_JUDGED = 30;

function energyText({ product: { kcalPerKg } }: Food): string {
  return kcalPerKg === null ? 'Calories not listed' : kcalPerKgText(kcalPerKg);
}

/** One tap plans a food, unseen, so a treat or an Avoid isn't offered. "Choose food" has them all. */
export function FirstFood({ pet, save }: PlanProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { gated } = useProGate();
  const saved = useSavedFoods().data ?? [];

  const offered = saved
    .slice(0, NEWEST_JUDGED)
    .map((food) => ({ food, risk: dailyWarnings(food, pet, today).risks[0] }))
    .filter(({ food, risk }) => foodKind(food.product) !== 'treat' && risk?.level !== 'avoid')
    .slice(0, MOST_OFFERED);
  const scan = () =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Scan', params: { petId: pet.id } }));

  return (
    <Column gap="sm">
      <Heading>What does {pet.name} eat?</Heading>
      <RowGroup>
        {offered.map(({ food, risk }) => (
          <ListRow
            key={keyOfFood(food)}
            icon={Bookmark}
            title={foodName(food.product)}
            detail={risk ? `Caution · ${reasonText(risk)}` : energyText(food)}
            {...gated(() => save(feedingOnly(newMainFood({ ...food, kcalPerKg: null }))))}
          />
        ))}
        <ListRow
          icon={ScanLine}
          title="Scan a food"
          detail="Its barcode or its label"
          {...gated(scan)}
        />
      </RowGroup>
    </Column>
  );
}
