import { MAX_QUESTION_LENGTH } from '@pfs/core/assistant/chat';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, TextInput } from 'react-native';
import { useOnline } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useProfile } from '../../hooks/use-session';
import { IconButton } from '../../ui/button';
import { useInputBox } from '../../ui/form/field';
import { Column, Row } from '../../ui/layout';
import { Note } from '../../ui/text';
import { space, typography, useColors } from '../../ui/theme';
import { UNAVAILABLE } from './use-conversation';

interface ComposerProps {
  draft: string;
  onChange: (draft: string) => void;
  onSend: () => void;
}

function useHint(): string {
  const online = useOnline();
  const { services } = useProfile();
  const { isPro } = useProGate();
  if (!online) return 'Questions need a connection.';
  if (!services.assistant) return UNAVAILABLE;
  return isPro ? 'Your question' : 'Answers need Pro.';
}

export function Composer({ draft, onChange, onSend }: ComposerProps) {
  const colors = useColors();
  const online = useOnline();
  const hint = useHint();
  const box = useInputBox({ disabled: !online });
  const canSend = online && draft.trim() !== '';

  return (
    <Column gap="xs">
      <Row spread>
        <Note variant="caption">{hint}</Note>
        <Note variant="caption" style={styles.count}>
          {draft.length}/{MAX_QUESTION_LENGTH}
        </Note>
      </Row>
      <Row gap="sm">
        <TextInput
          aria-label="Your question"
          aria-disabled={!online}
          placeholder="Ask about feeding"
          placeholderTextColor={colors.textMuted}
          value={draft}
          onChangeText={onChange}
          onSubmitEditing={canSend ? onSend : undefined}
          readOnly={!online}
          maxLength={MAX_QUESTION_LENGTH}
          multiline
          // The browser's input sends on Enter only with this older name for `submitBehavior`.
          blurOnSubmit
          enterKeyHint="send"
          style={[box, styles.input, { color: colors.text }]}
        />
        <IconButton
          label="Send"
          icon={ArrowUp}
          color="onAccent"
          fill={canSend ? 'accent' : 'inset'}
          disabled={!canSend}
          onPress={onSend}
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
});
