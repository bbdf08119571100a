import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Search from 'lucide-react-native/icons/search';
import { useProGate } from '../../hooks/use-pro-gate';
import { usePets } from '../../hooks/use-records';
import { SEE_EXAMPLE } from '../../text/app';
import { Button, IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { Scanner } from './scanner';
import { useScanRoute } from './use-scan-route';

export function ScanScreen() {
  const navigation = useNavigation();
  const route = useScanRoute();
  const pets = usePets();
  const { gated } = useProGate();

  const actions = (
    <>
      <IconButton label="Search" icon={Search} onPress={() => navigation.navigate('Search')} />
      <Button
        label="Saved"
        spokenLabel="Saved scans"
        icon={Bookmark}
        variant="plain"
        onPress={() => navigation.navigate('SavedScans')}
      />
    </>
  );
  return (
    <Screen title="Scan" actions={actions} scrolls={false}>
      <Loaded query={pets}>
        {({ length }) =>
          length > 0 ? (
            <Scanner key={route.visit} route={route} />
          ) : (
            <EmptyState
              icon={PawPrint}
              title="Add a pet to scan for"
              detail="A verdict depends on who will eat the food."
              action={{ label: 'Add a pet', ...gated(() => navigation.navigate('PetForm')) }}
              otherAction={{
                label: SEE_EXAMPLE,
                onPress: () => navigation.navigate('ExampleResult'),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
