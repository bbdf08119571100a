import type { Stored } from '@pfs/core/sync/record-types';
import type { Stage } from '../../data/chat/chat';
import type { OpenQuestion } from '../../data/chat/chat-state';

/** A question and what came of it. `key` changes whenever there is something new to look at. */
type Turn = { key: string; at: number } & (
  { messages: Stored<'chat'>[] } | { question: OpenQuestion; stage: Stage }
);

export const isAlarm = (turn: Turn) => 'question' in turn && turn.question.alarm;

/** Oldest first, like `messages`. */
export function turnsOf(
  messages: Stored<'chat'>[],
  questions: OpenQuestion[],
  stages: Record<string, Stage>,
): Turn[] {
  const answered: Extract<Turn, { messages: unknown }>[] = [];
  for (const message of messages) {
    const asked = message.role === 'assistant' && answered.at(-1);
    if (asked) asked.messages.push(message);
    else answered.push({ key: message.id, at: message.at, messages: [message] });
  }

  const open = questions
    .filter(({ id }) => !answered.some(({ key }) => key === id))
    .map((question) => {
      const { id, at, alarm } = question;
      const stage = stages[id];
      return { key: [id, at, alarm, stage].join(), at, question, stage };
    });
  return [...answered, ...open].sort((one, other) => one.at - other.at);
}
