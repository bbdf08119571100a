import { HOUR_MS } from '@pfs/core/values/days';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { OpenQuestion } from '../../data/chat/chat-state';
import { useFormats } from '../../hooks/use-formats';
import { useOnline, usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useProfile } from '../../hooks/use-session';
import { DontWait } from '../../parts/emergency-buttons';
import { Button, type ButtonProps } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { showToast } from '../../ui/toast';
import { useAsk } from './use-ask';
import { useChat } from './use-chat';

export const UNAVAILABLE = 'The assistant is unavailable on this server.';
export const NEEDS_PRO = 'Answers need Pro.';
export const NEEDS_CONNECTION = 'Questions need a connection.';

interface NoAnswerProps {
  question: OpenQuestion;
  petId: string | undefined;
}

interface Cause {
  title?: string;
  message: string;
  remedy?: ButtonProps;
}

/** Worked out from how things are now, so that it can't outlive what it reports. */
function useCause({ question, petId }: NoAnswerProps): Cause {
  const navigation = useNavigation();
  const formats = useFormats();
  const online = useOnline();
  const { clock } = usePlatform();
  const { services } = useProfile();
  const { isPro } = useProGate();
  const ask = useAsk(petId);
  // Coming back to the tab reads the clock again.
  useIsFocused();

  const onPress = () => ask(question);
  if (!services.assistant) return { message: UNAVAILABLE };
  if (!online) return { message: NEEDS_CONNECTION };
  if (!isPro) return { message: NEEDS_PRO, remedy: { label: 'See Pro', onPress } };
  if (!petId) {
    const remedy = { label: 'Add a pet', onPress: () => navigation.navigate('PetForm') };
    return { message: 'Add a pet first, so that the answer can fit.', remedy };
  }

  const { failure, at } = question;
  // The longest wait that a failure names is the hourly limit's.
  if (!failure || failure.code === 'pro-needed' || clock.now() - at > HOUR_MS)
    return { message: 'This question is ready to ask.', remedy: { label: 'Ask now', onPress } };
  return {
    title: `No answer at ${formats.time(at)}`,
    message: failure.message,
    remedy: { label: 'Try again', onPress },
  };
}

export function NoAnswer({ question, petId }: NoAnswerProps) {
  const chat = useChat();
  const { title, message, remedy } = useCause({ question, petId });

  function edit() {
    if (!chat.takeBack(question, petId ?? null)) showToast('First send or clear what you typed');
  }

  return (
    <>
      <DontWait />
      <Notice
        tone={title ? 'danger' : 'neutral'}
        title={title ?? 'No answer yet'}
        message={message}
      >
        <Row gap="xs" wrap>
          {remedy && <Button grow {...remedy} />}
          <Button label="Edit" spokenLabel="Edit question" variant="plain" onPress={edit} />
          <Button
            label="Remove"
            spokenLabel="Remove question"
            variant="plain"
            onPress={() => chat.dismiss(question.id)}
          />
        </Row>
      </Notice>
    </>
  );
}
