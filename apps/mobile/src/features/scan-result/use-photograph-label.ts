import { useNavigation } from '@react-navigation/native';
import { useProGate } from '../../hooks/use-pro-gate';

/** The props of a button that opens the camera for a label photo to add to this scan. */
export function usePhotographLabel(scanId: string) {
  const navigation = useNavigation();
  const { gated } = useProGate();
  return gated(() =>
    navigation.navigate(
      'Tabs',
      { screen: 'Scan', params: { mode: 'label', scanId } },
      { pop: true },
    ),
  );
}
