import { FEEDING } from './harmless';
import type { Reading } from './reading';
import { terms } from './terms';
import { clearOf, type Mention, type Word } from './words';

const OPENERS = terms(`
  how much/many/often/soon/long/do/can/should, what, which, when is/do/can/should,
  can/could/should/shall/may/do i, can/could/should/does he, is it/there,
  could it, any tip/advice/good, best, recommend`);
const FOOD = terms(`${FEEDING}, eat, give`);
const SUBJECTS = terms('he, dog/cat/puppy/kitten is/has/was/keeps/just/got');
const CONDITIONS = terms('if/when/while/after/before/so/until he/dog/cat/puppy/kitten');

/**
 * What is left of a message without its questions about food. Each runs to the end of its clause,
 * or to where an unpunctuated message turns back to the pet: "can I feed him he is shaking".
 */
export function withoutFeedingQuestions({ words, occurring }: Reading): Word[] {
  const openers = occurring(OPENERS);
  const foods = occurring(FOOD);
  const subjects = clearOf(occurring(SUBJECTS), occurring(CONDITIONS));
  const firstAfter = ({ clause, end }: Mention, mentions: Mention[]) =>
    mentions.find((mention) => mention.clause === clause && mention.start >= end);

  const questions = openers.flatMap((opener) => {
    const food = firstAfter(opener, foods);
    if (!food || openers.some(({ start }) => opener.end < start && start < food.start)) return [];
    return [{ ...opener, end: firstAfter(food, subjects)?.start ?? words.length }];
  });
  return words.filter((word, at) =>
    questions.every(({ clause, start, end }) => word.clause !== clause || at < start || at >= end),
  );
}
