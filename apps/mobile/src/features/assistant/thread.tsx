import type { Stored } from '@pfs/core/sync/record-types';
import { memo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { threadDeletionChanges } from '../../data/chat';
import { useData } from '../../hooks/use-data';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useWrite } from '../../hooks/use-write';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Column } from '../../ui/layout';
import { pageContent } from '../../ui/page';
import { Loaded } from '../../ui/states';
import { space } from '../../ui/theme';
import { Introduction } from './introduction';
import { LatestTurn, Messages } from './messages';
import type { Turn } from './use-conversation';

const MESSAGES_PER_PAGE = 30;

interface ThreadProps {
  pet: Stored<'pet'> | undefined;
  turn: Turn | null;
  onSuggest: (question: string) => void;
}

/** Memoised, so that typing doesn't draw the messages again. */
export const Thread = memo(function Thread({ pet, turn, onSuggest }: ThreadProps) {
  const scroller = useRef<ScrollView>(null);
  const revealed = useRef<string>(undefined);
  const [limit, setLimit] = useState(MESSAGES_PER_PAGE);
  const thread = useLiveQuery({
    key: ['chat', pet?.id, limit],
    topics: ['chat'],
    keepPrevious: true,
    load: async ({ records }) =>
      pet ? (await records.list('chat', { petId: pet.id, limit })).reverse() : [],
  });

  /** Once for each exchange, and to its top: the end would hide the start of a long reply. */
  function reveal(exchange: string | undefined, { nativeEvent }: LayoutChangeEvent) {
    if (revealed.current === exchange) return;
    revealed.current = exchange;
    scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  function content(messages: Stored<'chat'>[]) {
    if (messages.length === 0 && !turn) return <Introduction pet={pet} onSuggest={onSuggest} />;
    const latest = turn ? [] : messages.slice(-2);
    const exchange = turn ? turn.status + turn.text : latest[0]?.id;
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
        <Messages messages={messages.slice(0, messages.length - latest.length)} pet={pet} />
        <Column key={exchange} onLayout={(event) => reveal(exchange, event)}>
          {turn ? <LatestTurn turn={turn} pet={pet} /> : <Messages messages={latest} pet={pet} />}
        </Column>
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
      <Loaded query={thread}>{content}</Loaded>
    </ScrollView>
  );
});

function DeleteChatButton({ pet }: { pet: Stored<'pet'> }) {
  const { records } = useData();
  const { write } = useWrite();
  const dialog = useDialog();

  async function clear() {
    const title = `Delete your chat about ${pet.name}?`;
    if (await dialog.confirm({ title, confirmLabel: 'Delete', danger: true })) {
      await write(await threadDeletionChanges(records, pet.id));
    }
  }
  return <Button label="Delete this chat" variant="plain" onPress={clear} />;
}

const styles = StyleSheet.create({ content: { paddingBottom: space.lg } });
