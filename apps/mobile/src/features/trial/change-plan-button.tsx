import { useNavigation } from '@react-navigation/native';
import { Button } from '../../ui/button';

export function ChangePlanButton({ petId }: { petId: string }) {
  const navigation = useNavigation();
  const openPlan = () => navigation.navigate('PetDetail', { petId, segment: 'plan' });
  return <Button label="Change the plan" variant="plain" onPress={openPlan} />;
}
