import { SEARCH_LENGTH, searchProducts, type SearchResult } from '@pfs/core/api/catalogue';
import { foodName } from '@pfs/core/food/food-name';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PackageSearch from 'lucide-react-native/icons/package-search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, useTransition } from 'react';
import { useOnline } from '../../hooks/use-platform';
import { useApi } from '../../hooks/use-session';
import type { ScreenProps } from '../../routes';
import { FOOD_KINDS } from '../../text/scans';
import { TextField } from '../../ui/form/text-field';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { EmptyState, Loading } from '../../ui/states';
import { Note } from '../../ui/text';
import { useAddScan } from './use-add-scan';

const TYPING_PAUSE_MS = 250;

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

function detailOf({ barcode, product: { brand, species } }: SearchResult): string {
  const kind = [brand, species && FOOD_KINDS[species]].filter(Boolean).join(' · ');
  return `${kind}\nBarcode ${barcode}`.trim();
}

interface ResultsProps {
  query: string;
  onChoose: (barcode: string) => void;
  onPhotograph: () => void;
}

function Results({ query, onChoose, onPhotograph }: ResultsProps) {
  const api = useApi();
  const online = useOnline();
  const { data: answer, refetch } = useQuery({
    queryKey: ['catalogue-search', query],
    queryFn: ({ signal }) => api.call(searchProducts, { query }, { signal }),
    enabled: online,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
  const photograph = { label: 'Photograph the label', onPress: onPhotograph };

  if (!online)
    return <EmptyState icon={CloudOff} title="Search needs a connection" action={photograph} />;
  if (answer === undefined) return <Loading label="Searching" />;
  if (!answer.ok) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Couldn’t search"
        detail={answer.message}
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }

  const { results, hasMore } = answer.value;
  if (results.length === 0)
    return <EmptyState icon={SearchX} title="No food by that name yet" action={photograph} />;
  return (
    <>
      <RowGroup>
        {results.map((result) => (
          <ListRow
            key={result.barcode}
            title={result.product.name ?? foodName(result.product)}
            detail={detailOf(result)}
            onPress={() => onChoose(result.barcode)}
          />
        ))}
      </RowGroup>
      {hasMore && <Note>There are more. Add a word to narrow the search.</Note>}
      {results.some(({ listing }) => listing.source === 'open-pet-food-facts') && (
        <Note>Includes data from Open Pet Food Facts (ODbL).</Note>
      )}
    </>
  );
}

export function CatalogueSearchScreen({ navigation }: ScreenProps<'CatalogueSearch'>) {
  const addScan = useAddScan();
  const [typed, setTyped] = useState('');
  const [opening, startOpening] = useTransition();
  const query = useAfterPause(typed.trim());

  function open(barcode: string) {
    if (opening) return;
    startOpening(async () => {
      const added = await addScan({ barcode });
      if (added) navigation.navigate('ScanResult', { scanId: added.id });
    });
  }

  return (
    <Screen title="Search foods">
      <TextField
        label="Name or brand"
        value={typed}
        onChangeText={setTyped}
        maxLength={SEARCH_LENGTH.max}
        inputMode="search"
        autoCorrect={false}
        autoFocus
      />
      {query.length < SEARCH_LENGTH.min ? (
        <EmptyState
          icon={PackageSearch}
          title="No pack at hand?"
          detail="Find a food in the catalogue by its name or brand."
        />
      ) : (
        <Results
          query={query}
          onChoose={open}
          onPhotograph={() =>
            navigation.popTo('Tabs', { screen: 'Scan', params: { mode: 'label' } })
          }
        />
      )}
    </Screen>
  );
}
