import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { TabRoutes } from '../../routes';

/**
 * The mode and the scan being added to are in the route, so they survive a reload. A visit lasts
 * until another tab is opened: Back from a result keeps the mode, and the next visit starts on Barcode.
 */
export function useScanRoute() {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Scan'>>();
  const { mode = 'barcode', petId, scanId } = useRoute<RouteProp<TabRoutes, 'Scan'>>().params ?? {};
  const [visit, setVisit] = useState(0);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const { routes, index } = navigation.getState();
        const visitEnded = routes[index]?.name !== 'Scan';
        navigation.setParams({
          petId: undefined,
          scanId: undefined,
          ...(visitEnded && { mode: undefined }),
        });
        if (visitEnded) setVisit((count) => count + 1);
      }),
    [navigation],
  );

  return {
    mode,
    petId,
    scanId,
    visit,
    change: (params: NonNullable<TabRoutes['Scan']>) => navigation.setParams(params),
  };
}

export type ScanRoute = ReturnType<typeof useScanRoute>;
