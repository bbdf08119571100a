import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Carrot from 'lucide-react-native/icons/carrot';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { useProGate } from '../../hooks/use-pro-gate';
import { usePets } from '../../hooks/use-records';
import { SEE_EXAMPLE } from '../../text/app';
import { KITCHEN_TITLE } from '../../text/kitchen';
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
      <IconButton
        label={KITCHEN_TITLE}
        icon={Carrot}
        onPress={() => navigation.navigate('Kitchen')}
      />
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
