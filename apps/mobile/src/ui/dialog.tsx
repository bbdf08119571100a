import { useMemo, useState, type ReactNode } from 'react';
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
  answer: (choice: Choice | null) => void;
}

const [DialogContext, useDialog] = createRequiredContext<Dialog>('Dialog');
export { useDialog };

function createDialog(ask: (question: Question) => void): Dialog {
  const choose: Dialog['choose'] = async (prompt) => {
    const picked = await new Promise<Choice | null>((answer) => ask({ ...prompt, answer }));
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

export function DialogProvider({ children }: { children: ReactNode }) {
  const [questions, setQuestions] = useState<Question[]>([]);
  const dialog = useMemo(
    () => createDialog((asked) => setQuestions((open) => [...open, asked])),
    [],
  );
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
            <Button
              label={question.cancelLabel ?? 'Cancel'}
              variant="plain"
              onPress={() => close(null)}
            />
          </Column>
        </Sheet>
      )}
    </DialogContext>
  );
}
