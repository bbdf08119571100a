import { SEARCH_LENGTH } from '@pfs/core/api/catalogue';
import { searchKitchen } from '@pfs/core/food/kitchen/search';
import { useState } from 'react';
import { usePets } from '../../hooks/use-records';
import { usePetsOnTrial } from '../../hooks/use-shopping';
import { EmergencyButton } from '../../parts/emergency-buttons';
import type { ScreenProps } from '../../routes';
import { TextField } from '../../ui/form/text-field';
import { Section } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { FilterChips, useFilters } from './filters';
import { FoldedKitchen, KitchenAnswers, KitchenIdeas } from './kitchen-answers';
import { kitchenPlace } from './kitchen-place';
import { PetFoods } from './pet-foods';
import { useFoodSearch } from './use-food-search';

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const [typed, setTyped] = useState(route.params?.query ?? '');
  const [unfoldedFor, setUnfoldedFor] = useState<string>();
  const query = typed.trim();
  const isAsked = query.length >= SEARCH_LENGTH.min;

  const household = usePets();
  const filters = useFilters();
  const onTrial = usePetsOnTrial(filters.pets);
  const search = useFoodSearch(query, filters);
  const canFilter = search.status !== 'needs-pro' && search.status !== 'offline';

  const found = searchKitchen(
    isAsked ? query : '',
    filters.pets.map(({ name }) => name),
  );
  const isFiltered = canFilter && filters.fitting !== undefined;
  const place =
    unfoldedFor === query ? 'first' : kitchenPlace(found, { isEmpty: search.isEmpty, isFiltered });
  const kitchen = (
    <Loaded query={household}>
      {(pets) => onTrial && <KitchenAnswers found={found} pets={pets} onTrial={onTrial} />}
    </Loaded>
  );
  const help = <EmergencyButton label="Already eaten?" />;

  return (
    <Screen title="Search" footer={place === 'first' && help}>
      <TextField
        label="Pet food or kitchen food"
        placeholder="Name, brand or barcode"
        value={typed}
        onChangeText={setTyped}
        maxLength={SEARCH_LENGTH.max}
        inputMode="search"
        autoCorrect={false}
        autoFocus
      />
      {!isAsked && <KitchenIdeas onChoose={setTyped} />}
      {place === 'first' && kitchen}
      {place === 'folded' && <FoldedKitchen found={found} onOpen={() => setUnfoldedFor(query)} />}
      {isAsked && (
        <Section title="Pet foods">
          {canFilter && <FilterChips filters={filters} onTrial={onTrial ?? []} />}
          <PetFoods query={query} search={search} filters={filters} />
        </Section>
      )}
      {place === 'last' && kitchen}
      {place === 'last' && help}
    </Screen>
  );
}
