import { BARCODE_FAULT_MESSAGES, readBarcode } from '@pfs/core/food/barcode';
import type { Food } from '@pfs/core/food/food';
import { foodKind } from '@pfs/core/food/food-kind';
import { foodName } from '@pfs/core/food/food-name';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useProGate } from '../../hooks/use-pro-gate';
import { useOpenFood } from '../../hooks/use-shopping';
import { spokenVerdicts, VerdictLines } from '../../parts/verdict-lines';
import { kindOfFood, SCAN_DISCLAIMER } from '../../text/scans';
import { checkThePack } from '../../text/shopping';
import { Button, type ButtonProps } from '../../ui/button';
import { Card, Column } from '../../ui/layout';
import { RowGroup } from '../../ui/list-row';
import { Loading } from '../../ui/states';
import { Note, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { Filters } from './filters';
import type { FoodSearch, FoundFood } from './use-food-search';

function detailOf({ product, barcode }: Food, sharesName: boolean): string {
  const { species, completeness } = product;
  return [
    kindOfFood(product),
    species === null && 'Species not given',
    completeness === null && foodKind(product) === 'treat' && 'May not be a whole diet',
    sharesName && `Barcode ${barcode}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface FoodRowProps extends FoundFood {
  sharesName: boolean;
  onPress: () => void;
}

function FoodRow({ food, verdicts, sharesName, onPress }: FoodRowProps) {
  const [name, detail] = [foodName(food.product), detailOf(food, sharesName)];
  return (
    <Touchable
      label={[name, detail, spokenVerdicts(verdicts)].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Column gap="none">
        <Text variant="bodyStrong">{name}</Text>
        <Note>{detail}</Note>
      </Column>
      <VerdictLines verdicts={verdicts} />
    </Touchable>
  );
}

interface PetFoodsProps {
  query: string;
  search: FoodSearch;
  filters: Filters;
}

function NoFoods({ query, search, filters: { fitting, setFittingId } }: PetFoodsProps) {
  const navigation = useNavigation();
  const { obtainPro } = useProGate();
  const photograph = {
    label: 'Photograph the label',
    onPress: () =>
      navigation.navigate('Tabs', { screen: 'Scan', params: { mode: 'label' } }, { pop: true }),
  };

  function nothingFound(): [string, string, ButtonProps] {
    const code = readBarcode(query);
    if (!code.ok && code.fault !== 'not-digits')
      return ['That isn’t a whole barcode', BARCODE_FAULT_MESSAGES[code.fault], photograph];
    if (fitting) {
      return [
        `No match is known to fit ${fitting.name}`,
        'A food is left out if anything counts against it, or its label can’t tell.',
        { label: 'Show all matches', onPress: () => setFittingId(null) },
      ];
    }
    return [
      'Not in the catalogue yet',
      'Many foods aren’t. Try the brand alone, or get a verdict from the label.',
      photograph,
    ];
  }

  const states: Record<FoodSearch['status'], [string, string, ButtonProps]> = {
    'needs-pro': [
      'Searching pet foods needs Pro',
      'Kitchen foods are free to look up.',
      { label: 'Search pet foods', locked: true, onPress: obtainPro },
    ],
    offline: ['The catalogue needs a connection', 'A label can be read without one.', photograph],
    searching: [
      'Searching…',
      'A label gives a verdict on any food, in the catalogue or not.',
      photograph,
    ],
    failed: ['Couldn’t search', search.failure, { label: 'Try again', onPress: search.retry }],
    done: nothingFound(),
  };
  const [title, detail, action] = states[search.status];
  return (
    <Card>
      <Column gap="xs">
        <Text role="status" variant="bodyStrong">
          {title}
        </Text>
        <Note>{detail}</Note>
      </Column>
      <Button variant="secondary" {...action} />
    </Card>
  );
}

export function PetFoods(props: PetFoodsProps) {
  const { openBarcode } = useOpenFood();
  const { rows, isEmpty, hasMore } = props.search;
  const nameOf = ({ food }: FoundFood) => foodName(food.product).toLowerCase();

  if (isEmpty) return <NoFoods {...props} />;
  if (rows.length === 0) return <Loading label="Searching" />;
  return (
    <>
      <RowGroup>
        {rows.map((row) => (
          <FoodRow
            key={row.listed.barcode}
            {...row}
            sharesName={rows.some((other) => other !== row && nameOf(other) === nameOf(row))}
            onPress={() =>
              openBarcode(
                row.listed.barcode,
                row.verdicts.map(({ pet }) => pet),
              )
            }
          />
        ))}
      </RowGroup>
      {hasMore && <Note>There are more. Add a word to narrow the search.</Note>}
      <Note>
        {SCAN_DISCLAIMER} {checkThePack(rows.map(({ listed }) => listed))}
      </Note>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md, outlineOffset: -2 },
});
