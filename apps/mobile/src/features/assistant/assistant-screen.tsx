import type { Stored } from '@pfs/core/sync/record-types';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useCloseWarning } from '../../hooks/use-close-warning';
import { usePlatform } from '../../hooks/use-platform';
import { usePets } from '../../hooks/use-records';
import { EmergencyAction } from '../../parts/emergency-buttons';
import { Footer } from '../../ui/page';
import { PetPicker } from '../../ui/pet-picker';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { space, useLargeText } from '../../ui/theme';
import { Composer } from './composer';
import { ScanInQuestion } from './scan-in-question';
import { Thread } from './thread';
import { ChatContext, useChat, useOpenedChat } from './use-chat';
import { useLinkedThread } from './use-linked-thread';

/** Below this, fixed bars would leave too little of the chat. */
const ROOMY_HEIGHT = 640;

export function AssistantScreen() {
  const opened = useOpenedChat();
  const pets = usePets();
  return (
    <Screen title="Assistant" actions={<EmergencyAction />} scrolls={false}>
      <Loaded query={opened}>
        {(chat) => (
          <ChatContext value={chat}>
            <Loaded query={pets}>{(all) => <Conversation pets={all} />}</Loaded>
          </ChatContext>
        )}
      </Loaded>
    </Screen>
  );
}

function Conversation({ pets }: { pets: Stored<'pet'>[] }) {
  const chat = useChat();
  const { online } = usePlatform();
  const { height } = useWindowDimensions();
  const cramped = useLargeText() || height < ROOMY_HEIGHT;
  const chosenId = useStore(chat.store, (state) => state.chosenPetId);
  const pet = pets.find(({ id }) => id === chosenId) ?? pets[0];

  const awaiting = useStore(chat.store, ({ stages }) => Object.values(stages).includes('awaited'));
  const unsaved = useStore(chat.saving, ({ failed }) => failed);
  useCloseWarning(unsaved || awaiting);
  useLinkedThread(pet, pets);
  useEffect(() => online.subscribe(() => online.get() && chat.reconnected()), [online, chat]);

  const picker = <PetPicker pets={pets} chosenId={pet?.id} onChoose={chat.choosePet} />;
  const scan = pet && <ScanInQuestion pet={pet} />;
  return (
    <>
      {!cramped && <View style={styles.picker}>{picker}</View>}
      <Thread key={pet?.id} pet={pet} above={cramped && picker} below={cramped && scan} />
      <Footer>
        {!cramped && scan}
        <Composer pet={pet} pets={pets} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
