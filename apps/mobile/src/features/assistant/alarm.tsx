import type { OpenQuestion } from '../../data/chat/chat-state';
import { EmergencyHelp } from '../../parts/emergency-help';
import { Button } from '../../ui/button';
import { Card } from '../../ui/layout';
import { Note } from '../../ui/text';
import { useAsk } from './use-ask';
import { useChat } from './use-chat';

/** The question comes after the help, which a long one would push off a small screen. */
export function Alarm({ question, petId }: { question: OpenQuestion; petId: string | undefined }) {
  const chat = useChat();
  const ask = useAsk(question.petId ?? petId);

  function askAnyway() {
    if (question.petId) chat.choosePet(question.petId);
    chat.overruleAlarm(question.id);
    ask(question);
  }

  return (
    <>
      <EmergencyHelp />
      <Card gap="sm">
        <Note selectable>You asked: “{question.text}”</Note>
        {question.notAnEmergency ? (
          <Note>The assistant won’t answer, since it still reads this as an emergency.</Note>
        ) : (
          <Button label="Not an emergency: ask anyway" variant="secondary" onPress={askAnyway} />
        )}
        <Button label="Dismiss" variant="plain" onPress={() => chat.dismiss(question.id)} />
      </Card>
    </>
  );
}
