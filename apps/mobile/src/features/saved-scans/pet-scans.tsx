import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { FlatList } from 'react-native';
import { useProGate } from '../../hooks/use-pro-gate';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { useQueuedScans } from '../../hooks/use-scan-queue';
import { Button } from '../../ui/button';
import { Footer, pageContent } from '../../ui/page';
import { EmptyState, Loaded } from '../../ui/states';
import { QueuedRow, ScanRow } from './scan-row';
import { useLatestScans } from './use-scans';

export function PetScans({ pet }: { pet: Stored<'pet'> }) {
  const navigation = useNavigation();
  const { gated } = useProGate();
  const refreshControl = usePullToRefresh();
  const { query, showMore } = useLatestScans({ petId: pet.id });
  const unfinished =
    useQueuedScans().data?.filter(({ scan }) => scan.petIds.includes(pet.id)) ?? [];

  const scanForPet = () =>
    navigation.navigate('Tabs', { screen: 'Scan', params: { petId: pet.id } }, { pop: true });

  return (
    <>
      <Loaded query={query}>
        {(scans) => (
          <FlatList
            data={[...unfinished, ...scans]}
            keyExtractor={(item) => ('status' in item ? `queued ${item.id}` : item.id)}
            contentContainerStyle={pageContent}
            onEndReached={showMore}
            refreshControl={refreshControl}
            ListEmptyComponent={
              <EmptyState icon={ScanBarcode} title={`No foods checked for ${pet.name} yet`} />
            }
            renderItem={({ item }) =>
              'status' in item ? <QueuedRow queued={item} /> : <ScanRow scan={item} pets={[pet]} />
            }
          />
        )}
      </Loaded>
      <Footer>
        <Button label="Scan a food" icon={ScanBarcode} {...gated(scanForPet)} />
      </Footer>
    </>
  );
}
