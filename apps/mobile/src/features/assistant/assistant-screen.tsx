import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePets, useRecord } from '../../hooks/use-records';
import type { TabRoutes } from '../../routes';
import { Button, IconButton } from '../../ui/button';
import { PetPicker } from '../../ui/pet-picker';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Loaded } from '../../ui/states';
import { space, useLargeText } from '../../ui/theme';
import { Composer } from './composer';
import { EmergencyReply } from './emergency-reply';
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
    <Screen title="Assistant" actions={<EmergencyButton />} footer={footer} scrolls={false}>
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

function EmergencyButton() {
  const largeText = useLargeText();
  const [open, setOpen] = useState(false);
  const button = { label: 'Emergency?', onPress: () => setOpen(true) };
  return (
    <View style={styles.action}>
      {largeText ? (
        <IconButton icon={Siren} color="danger" fill="dangerSoft" {...button} />
      ) : (
        <Button variant="danger" {...button} />
      )}
      {open && (
        <Sheet title="In an emergency" onClose={() => setOpen(false)}>
          <EmergencyReply />
          <Button label="Close" variant="plain" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  action: { marginRight: space.md },
});
