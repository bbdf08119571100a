import { poisonLinesFor } from '@pfs/core/assistant/poison-lines';
import { numberToDial } from '@pfs/core/pets/vet';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { usePlatform } from '../hooks/use-platform';
import { useVets } from '../hooks/use-vets';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { ListRow, RowGroup } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { openLink } from '../ui/open-link';
import { Sheet } from '../ui/sheet';
import { Note, Text } from '../ui/text';

const NEARBY_VETS = 'https://www.google.com/maps/search/?api=1&query=emergency+vet';

function call(phone: string): void {
  openLink(`tel:${numberToDial(phone) ?? ''}`, `Dial ${phone} on a phone`);
}

/** Fixed words: they depend on no model, network, pet or subscription. */
export function EmergencyHelp({ onLeave }: { onLeave?: () => void }) {
  const navigation = useNavigation();
  const { locale } = usePlatform();
  const vets = useVets().data;

  function addVet() {
    onLeave?.();
    navigation.navigate('VetForm');
  }

  return (
    <Column gap="sm">
      <Notice
        tone="danger"
        icon={Siren}
        title="Contact an emergency vet now"
        message="Even if your pet seems well."
      />
      {vets?.map(({ id, name, phone }) => (
        <Column key={id} gap="xs">
          <Button label={`Call ${name}`} icon={Phone} onPress={() => call(phone)} />
          <Note selectable centered>
            {phone}
          </Note>
        </Column>
      ))}
      <RowGroup>
        <ListRow
          icon={MapPin}
          title="Find an emergency vet nearby"
          onPress={() => openLink(NEARBY_VETS, 'Couldn’t open the map')}
        />
        {poisonLinesFor(locale).map(({ name, number, charges }) => (
          <ListRow
            key={number}
            icon={Phone}
            title={`Call ${number}`}
            detail={charges ? `${name} · charges a fee` : name}
            onPress={() => call(number)}
          />
        ))}
      </RowGroup>
      <Text variant="secondaryStrong">
        Don’t make your pet vomit or give any medicine unless a vet tells you to.
      </Text>
      <Note>
        If something was swallowed, take its packet or a piece of it with you. This app can’t give
        emergency support.
      </Note>
      {vets?.length === 0 && (
        <Button label="Save your vet’s number" variant="plain" onPress={addVet} />
      )}
    </Column>
  );
}

export function EmergencySheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="In an emergency" onClose={onClose}>
      <EmergencyHelp onLeave={onClose} />
      <Button label="Close" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
