import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useVets } from '../../hooks/use-vets';
import { ListRow, RowGroup, Section } from '../../ui/list-row';

export function VetsSection() {
  const navigation = useNavigation();
  const vets = useVets().data ?? [];
  return (
    <Section title="Your vet">
      <RowGroup>
        {vets.map(({ id, name, phone }) => (
          <ListRow
            key={id}
            icon={Stethoscope}
            title={name}
            detail={phone}
            onPress={() => navigation.navigate('VetForm', { vetId: id })}
          />
        ))}
        <ListRow
          icon={Plus}
          title={vets.length === 0 ? 'Add your vet' : 'Add another'}
          detail={vets.length === 0 ? 'To call in an emergency' : undefined}
          onPress={() => navigation.navigate('VetForm')}
        />
      </RowGroup>
    </Section>
  );
}
