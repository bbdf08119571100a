import { useMemo, useState, type ReactNode } from 'react';
import { Alert, Platform, type AlertButton } from 'react-native';
import { Button, type ButtonVariant } from './button';
import { Column } from './layout';
import { createRequiredContext } from './required-context';
import { Sheet } from './sheet';
import { Text } from './text';

interface Prompt {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface Choice {
  label: string;
  variant?: ButtonVariant;
}

interface Dialog {
  /** Null when the user cancels. */
  choose: <const Value>(
    prompt: Prompt & { choices: (Choice & { value: Value })[] },
  ) => Promise<Value | null>;
  confirm: (prompt: Prompt & { confirmLabel: string; danger?: boolean }) => Promise<boolean>;
}

interface Question extends Prompt {
  choices: Choice[];
  cancelLabel: string;
  answer: (choice: Choice | null) => void;
}

const [DialogContext, useDialog] = createRequiredContext<Dialog>('Dialog');
export { useDialog };

function createDialog(ask: (question: Question) => void): Dialog {
  const choose: Dialog['choose'] = async ({ cancelLabel = 'Cancel', ...prompt }) => {
    const picked = await new Promise<Choice | null>((answer) =>
      ask({ ...prompt, cancelLabel, answer }),
    );
    return prompt.choices.find((choice) => choice === picked)?.value ?? null;
  };
  return {
    choose,
    async confirm({ confirmLabel, danger, ...prompt }) {
      const variant = danger ? 'danger' : 'primary';
      return (
        (await choose({ ...prompt, choices: [{ value: true, label: confirmLabel, variant }] })) ??
        false
      );
    },
  };
}

/** iOS won't open a sheet while another is open or still closing. Its alert has a window of its own. */
function askWithAlert({ title, message, choices, cancelLabel, answer }: Question): void {
  Alert.alert(title, message, [
    ...choices.map((choice): AlertButton => ({
      text: choice.label,
      style: choice.variant === 'danger' ? 'destructive' : 'default',
      onPress: () => answer(choice),
    })),
    { text: cancelLabel, style: 'cancel', onPress: () => answer(null) },
  ]);
}

export function DialogProvider({ children }: { children: ReactNode }) {
  const [questions, setQuestions] = useState<Question[]>([]);
  const dialog = useMemo(() => {
    const askWithSheet = (asked: Question) => setQuestions((open) => [...open, asked]);
    return createDialog(Platform.OS === 'ios' ? askWithAlert : askWithSheet);
  }, []);
  const [question] = questions;

  function close(choice: Choice | null) {
    setQuestions((open) => open.filter((other) => other !== question));
    question?.answer(choice);
  }

  return (
    <DialogContext value={dialog}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={() => close(null)}>
          {question.message ? <Text>{question.message}</Text> : null}
          <Column gap="sm">
            {question.choices.map((choice) => (
              <Button
                key={choice.label}
                label={choice.label}
                variant={choice.variant}
                onPress={() => close(choice)}
              />
            ))}
            <Button label={question.cancelLabel} variant="plain" onPress={() => close(null)} />
          </Column>
        </Sheet>
      )}
    </DialogContext>
  );
}
