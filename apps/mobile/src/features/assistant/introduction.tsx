import type { Pet } from '@pfs/core/pets/pet';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useOnline } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { Chip } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { EmptyState } from '../../ui/states';

const SUGGESTIONS = ['How do I switch to a new food?', 'How many treats a day are fine?'];

interface IntroductionProps {
  pet: Pet | undefined;
  onSuggest: (question: string) => void;
}

export function Introduction({ pet, onSuggest }: IntroductionProps) {
  const navigation = useNavigation();
  const online = useOnline();
  const { gated } = useProGate();

  if (!pet) {
    return (
      <EmptyState
        icon={MessageCircle}
        title="Ask about food and feeding"
        detail="Answers use your pet’s age, weight and meals."
        action={{ label: 'Add a pet', ...gated(() => navigation.navigate('PetForm')) }}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon={MessageCircle}
        title={`Ask about feeding ${pet.name}`}
        detail="The assistant can make mistakes and doesn’t replace a vet. Your household doesn’t see this chat."
      />
      {online && (
        <Column gap="sm" align="center">
          {SUGGESTIONS.map((question) => (
            <Chip key={question} label={question} onPress={() => onSuggest(question)} />
          ))}
        </Column>
      )}
    </>
  );
}
