import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { ListRow } from '../ui/list-row';

export function SitterSheetRow({ petId }: { petId?: string }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ClipboardList}
      title="Sheet for the sitter"
      detail="Meals, medicines and whom to call"
      onPress={() => navigation.navigate('SitterSheet', { petId })}
    />
  );
}
