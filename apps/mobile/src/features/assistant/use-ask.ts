import { otherPetsMeant } from '@pfs/core/assistant/which-pet';
import type { OpenQuestion } from '../../data/chat/chat-state';
import { hasModelConsent } from '../../data/model-consent';
import { useData } from '../../hooks/use-data';
import { useModelConsent } from '../../hooks/use-model-consent';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useProfile } from '../../hooks/use-session';
import { useDialog } from '../../ui/dialog';
import { useChat } from './use-chat';

/** Takes an open question as far as it can go. Where it stops, `NoAnswer` says why. */
export function useAsk(petId: string | undefined): (question: OpenQuestion) => void {
  const chat = useChat();
  const dialog = useDialog();
  const consent = useModelConsent('questions');
  const { online } = usePlatform();
  const { records, local } = useData();
  const { services } = useProfile();
  const { withPro } = useProGate();

  async function petMeantBy({ text, failure }: OpenQuestion): Promise<string | null> {
    const pets = await records.list('pet');
    const chosen = pets.find(({ id }) => id === petId);
    if (!chosen) return null;
    // Before its failure, the user was asked already.
    const others = failure ? [] : otherPetsMeant(text, chosen, pets);
    if (others.length === 0) return chosen.id;

    return dialog.choose({
      title: 'Which pet is this about?',
      message: 'The answer uses that pet’s age, weight and meals.',
      choices: [...others, chosen].map(({ id, name }) => ({
        value: id,
        label: name,
        variant: 'secondary',
      })),
    });
  }

  async function confirmPet(question: OpenQuestion): Promise<string | null> {
    const meantId = await petMeantBy(question);
    if (meantId === null) return null;
    if (!(await hasModelConsent(local, 'questions')) && !(await consent.ask())) return null;
    if (meantId !== petId) chat.choosePet(meantId);
    return meantId;
  }

  return (question) => {
    if (services.assistant && online.get())
      withPro(() => chat.ask(question.id, () => confirmPet(question)), { for: 'question' });
  };
}
