import type { Stored } from '@pfs/core/sync/record-types';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { questionsOf } from '../../data/chat/chat-state';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useWrite } from '../../hooks/use-write';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Column } from '../../ui/layout';
import { pageContent } from '../../ui/page';
import { Loaded } from '../../ui/states';
import { space } from '../../ui/theme';
import { Introduction } from './introduction';
import { Message, OpenTurn } from './messages';
import { isAlarm, turnsOf } from './turns';
import { useChat } from './use-chat';

const MESSAGES_PER_PAGE = 30;

interface ThreadProps {
  pet: Stored<'pet'> | undefined;
  /** Scroll with the messages. */
  above: ReactNode;
  below: ReactNode;
}

export function Thread({ pet, above, below }: ThreadProps) {
  const chat = useChat();
  const petId = pet?.id ?? null;
  const questions = useStore(
    chat.store,
    useShallow((state) => questionsOf(state, petId)),
  );
  const stages = useStore(chat.store, (state) => state.stages);
  const scroller = useRef<ScrollView>(null);
  const revealed = useRef(new Set<string>());
  const [limit, setLimit] = useState(MESSAGES_PER_PAGE);
  const thread = useLiveQuery({
    key: ['chat', petId, limit],
    keepPrevious: true,
    load: async ({ records }) =>
      petId ? (await records.list('chat', { petId, limit })).reverse() : [],
  });

  /** Once for each turn, and to its top: the end would hide the start of a long reply. */
  function reveal(key: string, { nativeEvent }: LayoutChangeEvent) {
    if (revealed.current.has(key)) return;
    revealed.current.add(key);
    scroller.current?.scrollTo({ y: nativeEvent.layout.y - space.sm, animated: false });
  }

  function content(messages: Stored<'chat'>[]) {
    const turns = turnsOf(messages, questions, stages);
    if (turns.length === 0)
      return <Introduction pet={pet} onSuggest={(text) => chat.editDraft(petId, { text })} />;
    return (
      <>
        {pet && messages.length > 0 && <DeleteChatButton pet={pet} />}
        {messages.length === limit && (
          <Button
            label="Show earlier messages"
            variant="plain"
            onPress={() => setLimit(limit + MESSAGES_PER_PAGE)}
          />
        )}
        {turns.map((turn) => (
          <Column
            key={turn.key}
            onLayout={(event) =>
              (turn === turns.at(-1) || isAlarm(turn)) && reveal(turn.key, event)
            }
          >
            {'question' in turn ? (
              <OpenTurn question={turn.question} stage={turn.stage} pet={pet} />
            ) : (
              turn.messages.map((one) => <Message key={one.id} message={one} pet={pet} />)
            )}
          </Column>
        ))}
      </>
    );
  }

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label="Chat"
      aria-live="polite"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageContent, styles.content]}
    >
      {above}
      <Loaded query={thread}>{content}</Loaded>
      {below}
    </ScrollView>
  );
}

function DeleteChatButton({ pet }: { pet: Stored<'pet'> }) {
  const chat = useChat();
  const dialog = useDialog();
  const { wasSaved } = useWrite();

  async function clear() {
    const title = `Delete your chat about ${pet.name}?`;
    if (await dialog.confirm({ title, confirmLabel: 'Delete', danger: true })) {
      wasSaved(await chat.deleteThread(pet.id));
    }
  }
  return <Button label="Delete this chat" variant="plain" onPress={clear} />;
}

const styles = StyleSheet.create({ content: { paddingBottom: space.lg } });
