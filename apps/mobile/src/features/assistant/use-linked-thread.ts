import { petForFood } from '@pfs/core/assistant/which-pet';
import { chosenPets } from '@pfs/core/food/pet-verdicts';
import type { Stored } from '@pfs/core/sync/record-types';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useScannedFood } from '../../hooks/use-records';
import type { TabRoutes } from '../../routes';
import { useChat } from './use-chat';

type Props = BottomTabScreenProps<TabRoutes, 'Assistant'>;

/** Moves a link's pet and scan into the chat, since the tab bar drops a tab's params. */
export function useLinkedThread(current: Stored<'pet'> | undefined, pets: Stored<'pet'>[]): void {
  const chat = useChat();
  const navigation = useNavigation<Props['navigation']>();
  const { petId, scanId } = useRoute<Props['route']>().params ?? {};
  const scan = useScannedFood(scanId).data;

  const follow = useEffectEvent(() => {
    const all = current ? [current, ...pets] : pets;
    const linked = chosenPets(petId ? [petId] : (scan?.petIds ?? []), all);
    const pet = petForFood(scan?.product?.species ?? null, [...linked, ...all]);
    chat.editDraft(pet?.id ?? null, scan ? { scanId: scan.id } : {});
    navigation.setParams({ petId: undefined, scanId: undefined });
  });

  useEffect(() => {
    if ((petId ?? scanId) && scan !== undefined) follow();
  }, [petId, scanId, scan]);
}
