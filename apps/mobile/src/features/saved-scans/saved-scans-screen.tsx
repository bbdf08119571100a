import { COMPARED_SCANS } from '@pfs/core/food/compare';
import { foodName } from '@pfs/core/food/food-name';
import { chosenPets } from '@pfs/core/food/pet-verdicts';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import type { ScannedFood } from '../../data/household-data';
import { useProGate } from '../../hooks/use-pro-gate';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { usePets, useSavedFoods } from '../../hooks/use-records';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/form/text-field';
import { pageContent } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { Heading, Note } from '../../ui/text';
import { BAR_TEXT_GROWTH, size, space } from '../../ui/theme';
import { CheckMark } from '../../ui/toggle-row';
import { Touchable } from '../../ui/touchable';
import { QueuedRow, ScanRow } from './scan-row';
import { useScanSections } from './use-scan-sections';

interface CompareBoxProps {
  scan: ScannedFood;
  tickedIds: string[];
  onChange: (tickedIds: string[]) => void;
}

function CompareBox({ scan, tickedIds, onChange }: CompareBoxProps) {
  const checked = tickedIds.includes(scan.id);
  const disabled = !checked && tickedIds.length >= COMPARED_SCANS.max;
  return (
    <Touchable
      role="checkbox"
      label={foodName(scan.product)}
      aria-checked={checked}
      disabled={disabled}
      onPress={() =>
        onChange(checked ? tickedIds.filter((id) => id !== scan.id) : [...tickedIds, scan.id])
      }
      style={styles.checkbox}
    >
      <CheckMark checked={checked} disabled={disabled} />
    </Touchable>
  );
}

function CompareBar({ count, onCompare }: { count: number; onCompare: () => void }) {
  const enough = count >= COMPARED_SCANS.min;
  return (
    <>
      <Note role="status" centered maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
        {count < COMPARED_SCANS.max
          ? 'Tick two or three foods to compare.'
          : 'Three is the most. Untick one to choose another.'}
      </Note>
      <Button
        label={enough ? `Compare ${count}` : 'Compare'}
        disabled={!enough}
        onPress={onCompare}
      />
    </>
  );
}

export function SavedScansScreen({ navigation }: ScreenProps<'SavedScans'>) {
  const { gated } = useProGate();
  const refreshControl = usePullToRefresh();
  const { data: pets = [] } = usePets();
  const { data: saved = [] } = useSavedFoods();
  const [search, setSearch] = useState('');
  const [everTickedIds, setTickedIds] = useState<string[]>([]);
  const { query, isEmpty, showMore } = useScanSections(useDeferredValue(search));
  const tickedIds = everTickedIds.filter((id) => saved.some((scan) => scan.id === id));

  const compare = () => navigation.navigate('Compare', { scanIds: tickedIds.join(',') });
  const nothingToShow = isEmpty ? (
    <EmptyState
      icon={Bookmark}
      title="Save a scan to compare it later"
      action={{
        label: 'Scan a food',
        ...gated(() => navigation.popTo('Tabs', { screen: 'Scan' })),
      }}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title="No scan matches that"
      action={{ label: 'Clear the search', onPress: () => setSearch('') }}
    />
  );

  return (
    <Screen
      title="Saved scans"
      scrolls={false}
      footer={saved.length > 0 && <CompareBar count={tickedIds.length} onCompare={compare} />}
    >
      {!isEmpty && (
        <View style={styles.search}>
          <TextField
            label="Search"
            placeholder="Name, brand, ingredient or barcode"
            inputMode="search"
            autoCorrect={false}
            value={search}
            onChangeText={setSearch}
          />
        </View>
      )}
      <Loaded query={query}>
        {(sections) => (
          <SectionList
            sections={sections}
            contentContainerStyle={pageContent}
            keyboardShouldPersistTaps="handled"
            stickySectionHeadersEnabled={false}
            onEndReached={showMore}
            refreshControl={refreshControl}
            ListEmptyComponent={nothingToShow}
            renderSectionHeader={({ section }) => <Heading>{section.key}</Heading>}
            renderItem={({ item }) =>
              'status' in item ? (
                <QueuedRow queued={item} />
              ) : (
                <ScanRow
                  scan={item}
                  pets={chosenPets(item.petIds, pets)}
                  checkbox={
                    item.saved && (
                      <CompareBox scan={item} tickedIds={tickedIds} onChange={setTickedIds} />
                    )
                  }
                />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  checkbox: {
    width: size.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: space.md,
    outlineOffset: -2,
  },
});
