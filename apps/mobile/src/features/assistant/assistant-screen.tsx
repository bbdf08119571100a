import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { usePets, useRecord } from '../../hooks/use-records';
import { EmergencyAction } from '../../parts/emergency-buttons';
import type { TabRoutes } from '../../routes';
import { PetPicker } from '../../ui/pet-picker';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { space } from '../../ui/theme';
import { Composer } from './composer';
import { ScanInQuestion } from './scan-in-question';
import { Thread } from './thread';
import { useConversation } from './use-conversation';

export function AssistantScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Assistant'>) {
  const pets = usePets();
  const pet = pets.data?.find(({ id }) => id === route.params?.petId) ?? pets.data?.[0];
  const scan = useRecord('scan', route.params?.scanId).data;
  const { draft, setDraft, send, turn } = useConversation(pet, scan?.product ?? null);

  const footer = (
    <>
      {scan && pet && (
        <ScanInQuestion
          scan={scan}
          pet={pet}
          onRemove={() => navigation.setParams({ scanId: undefined })}
        />
      )}
      <Composer draft={draft} onChange={setDraft} onSend={send} />
    </>
  );

  return (
    <Screen title="Assistant" actions={<EmergencyAction />} footer={footer} scrolls={false}>
      <View style={styles.picker}>
        <PetPicker
          pets={pets.data ?? []}
          chosenId={pet?.id}
          onChoose={(petId) => navigation.setParams({ petId })}
        />
      </View>
      <Loaded query={pets}>
        {() => <Thread key={pet?.id} pet={pet} turn={turn} onSuggest={setDraft} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
