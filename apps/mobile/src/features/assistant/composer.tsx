import { MAX_QUESTION_LENGTH } from '@pfs/core/assistant/chat';
import type { Stored } from '@pfs/core/sync/record-types';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { useStore } from 'zustand';
import { draftOf } from '../../data/chat/chat-state';
import { useOnline } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useProfile } from '../../hooks/use-session';
import { IconButton } from '../../ui/button';
import { useInputBox } from '../../ui/form/field';
import { Column, Row } from '../../ui/layout';
import { Note } from '../../ui/text';
import { BAR_TEXT_GROWTH, space, typography, useColors, useLargeText } from '../../ui/theme';
import { NEEDS_CONNECTION, NEEDS_PRO, UNAVAILABLE } from './no-answer';
import { useAsk } from './use-ask';
import { useChat } from './use-chat';

interface ComposerProps {
  pet: Stored<'pet'> | undefined;
  pets: Stored<'pet'>[];
}

function useHint(pet: ComposerProps['pet']): string {
  const online = useOnline();
  const { services } = useProfile();
  const { isPro } = useProGate();
  if (!online) return NEEDS_CONNECTION;
  if (!services.assistant) return UNAVAILABLE;
  if (!isPro) return NEEDS_PRO;
  return pet ? `About ${pet.name}` : 'Your question';
}

export function Composer({ pet, pets }: ComposerProps) {
  const chat = useChat();
  const petId = pet?.id ?? null;
  const draft = useStore(chat.store, (state) => draftOf(state, petId).text);
  const ask = useAsk(pet?.id);
  const colors = useColors();
  const oneLine = useLargeText();
  const online = useOnline();
  const hint = useHint(pet);
  const box = useInputBox({ disabled: !online });
  const canSend = online && draft.trim() !== '';

  function send() {
    const question = chat.submitDraft(petId, pets);
    // The keyboard would cover the reply, or the way to emergency help.
    Keyboard.dismiss();
    if (question && !question.alarm) ask(question);
  }

  return (
    <Column gap="xs">
      <Row spread>
        <Note variant="caption" numberOfLines={2} maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
          {hint}
        </Note>
        <Note variant="caption" maxFontSizeMultiplier={BAR_TEXT_GROWTH} style={styles.count}>
          {draft.length}/{MAX_QUESTION_LENGTH}
        </Note>
      </Row>
      <Row gap="sm">
        <TextInput
          aria-label="Your question"
          aria-disabled={!online}
          placeholder={oneLine ? 'Ask' : 'Ask about feeding'}
          placeholderTextColor={colors.textMuted}
          value={draft}
          onChangeText={(text) => chat.editDraft(petId, { text })}
          onSubmitEditing={canSend ? send : undefined}
          readOnly={!online}
          maxLength={MAX_QUESTION_LENGTH}
          multiline={!oneLine}
          // The browser's input sends on Enter only with this older name for `submitBehavior`.
          blurOnSubmit
          enterKeyHint="send"
          style={[box, styles.input, oneLine && styles.oneLine, { color: colors.text }]}
        />
        <IconButton
          label="Send"
          icon={ArrowUp}
          color="onAccent"
          fill={canSend ? 'accent' : 'inset'}
          disabled={!canSend}
          onPress={send}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 144,
    padding: space.md,
    fontSize: typography.body.fontSize,
  },
  oneLine: { paddingVertical: space.xs },
});
