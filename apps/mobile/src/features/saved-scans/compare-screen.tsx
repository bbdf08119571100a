import { COMPARED_SCANS } from '@pfs/core/food/compare';
import { foodName } from '@pfs/core/food/food-name';
import { useNavigation } from '@react-navigation/native';
import Columns from 'lucide-react-native/icons/columns-3';
import { StyleSheet, View } from 'react-native';
import type { ScannedFood } from '../../data/household-data';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useBasis } from '../../parts/basis-switch';
import type { ScreenProps } from '../../routes';
import { SCAN_DISCLAIMER } from '../../text/scans';
import { Divider, Row } from '../../ui/layout';
import { PageScroll } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { Note, Text } from '../../ui/text';
import { size, space, useLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Comparison } from './comparison';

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

function ComparedScans({ scans }: { scans: ScannedFood[] }) {
  const { basis, basisSwitch } = useBasis(scans);
  return (
    <>
      <View style={styles.basis}>{basisSwitch}</View>
      <PinnedNames scans={scans} />
      <PageScroll>
        <Comparison scans={scans} basis={basis} />
        {basisSwitch && (
          <Note>Wet and dry foods compare fairly only as dry matter or per 100 kcal.</Note>
        )}
        <Note>{SCAN_DISCLAIMER}</Note>
      </PageScroll>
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
            <ComparedScans scans={scans} />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  basis: { paddingHorizontal: space.lg },
  // Lines the names up with the table's columns.
  names: { paddingHorizontal: space.lg + space.md },
  name: { flex: 1, minHeight: size.target, paddingVertical: space.sm },
});
