import { poisonLinesFor, type PoisonLine } from '@pfs/core/assistant/poison-lines';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { usePlatform } from '../../hooks/use-platform';
import { Column } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { openLink } from '../../ui/open-link';
import { Note } from '../../ui/text';

const NEARBY_VETS = 'https://www.google.com/maps/search/?api=1&query=emergency+vet';

function PoisonLineRow({ name, number, charges }: PoisonLine) {
  return (
    <ListRow
      icon={Phone}
      title={`Call ${number}`}
      detail={charges ? `${name} · charges a fee` : name}
      onPress={() => openLink(`tel:${number.replace(/\D/g, '')}`, `Dial ${number} on a phone`)}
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
          onPress={() => openLink(NEARBY_VETS, 'Couldn’t open the map')}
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
