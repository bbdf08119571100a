import { poisonLinesFor, type PoisonLine } from '@pfs/core/assistant/poison-lines';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { Linking } from 'react-native';
import { usePlatform } from '../../hooks/use-platform';
import { Column } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Note } from '../../ui/text';
import { showToast } from '../../ui/toast';

const NEARBY_VETS = 'https://www.google.com/maps/search/?api=1&query=emergency+vet';

function open(url: string, otherwise: string) {
  Linking.openURL(url).catch(() => showToast(otherwise));
}

function PoisonLineRow({ name, number, charges }: PoisonLine) {
  return (
    <ListRow
      icon={Phone}
      title={`Call ${number}`}
      detail={charges ? `${name} · charges a fee` : name}
      onPress={() => open(`tel:${number.replace(/\D/g, '')}`, `Dial ${number} on a phone`)}
    />
  );
}

/** Fixed words: they depend on no model, network or subscription. */
export function EmergencyReply() {
  const { locale } = usePlatform();
  return (
    <Column gap="sm">
      <Notice
        tone="danger"
        icon={Siren}
        title="Contact an emergency vet now"
        message="Call your own vet or the nearest emergency clinic, even if your pet seems well. Don’t make your pet vomit or give any medicine unless they tell you to."
      />
      <RowGroup>
        <ListRow
          icon={MapPin}
          title="Find an emergency vet nearby"
          onPress={() => open(NEARBY_VETS, 'Couldn’t open the map')}
        />
        {poisonLinesFor(locale).map((line) => (
          <PoisonLineRow key={line.number} {...line} />
        ))}
      </RowGroup>
      <Note>
        If something was swallowed, take its packet or a piece of it with you. This app can’t give
        emergency support.
      </Note>
    </Column>
  );
}
