import { COMPARED_SCANS } from '@pfs/core/food/compare';
import { foodName } from '@pfs/core/food/food-name';
import { useNavigation } from '@react-navigation/native';
import Columns from 'lucide-react-native/icons/columns-3';
import { StyleSheet } from 'react-native';
import type { ScannedFood } from '../../data/household-data';
import { useLiveQuery } from '../../hooks/use-live-query';
import type { ScreenProps } from '../../routes';
import { SCAN_DISCLAIMER } from '../../text/scans';
import { Divider, Row } from '../../ui/layout';
import { PageScroll } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { Note, Text } from '../../ui/text';
import { size, space, useLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { NutrientRows, PetRows } from './comparison';

function PinnedNames({ scans }: { scans: ScannedFood[] }) {
  const navigation = useNavigation();
  if (useLargeText()) return null;
  return (
    <>
      <Row role="group" aria-label="Compared foods" gap="sm" align="stretch" style={styles.names}>
        {scans.map(({ id, product }) => (
          <Touchable
            key={id}
            label={foodName(product)}
            onPress={() => navigation.navigate('ScanResult', { scanId: id })}
            style={styles.name}
          >
            {product.brand ? (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {product.brand}
              </Text>
            ) : null}
            <Text variant="secondaryStrong" color="accent" numberOfLines={4}>
              {foodName({ ...product, brand: null })}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Divider />
    </>
  );
}

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>) {
  const ids = [...new Set(route.params.scanIds.split(','))].slice(0, COMPARED_SCANS.max);
  const query = useLiveQuery({
    key: ['compared-scans', ids],
    load: async ({ records }) => (await Promise.all(ids.map((id) => records.foods({ id })))).flat(),
  });

  return (
    <Screen title="Compare" scrolls={false}>
      <Loaded query={query}>
        {(scans) =>
          scans.length < COMPARED_SCANS.min ? (
            <EmptyState
              icon={Columns}
              title="A comparison needs two or three saved scans"
              action={{ label: 'Choose scans', onPress: () => navigation.popTo('SavedScans') }}
            />
          ) : (
            <>
              <PinnedNames scans={scans} />
              <PageScroll>
                <PetRows scans={scans} />
                <NutrientRows scans={scans} />
                <Note>{SCAN_DISCLAIMER}</Note>
              </PageScroll>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Lines the names up with the columns inside the rows' cards.
  names: { paddingHorizontal: space.lg + space.md },
  name: { flex: 1, minHeight: size.target, paddingVertical: space.sm },
});
