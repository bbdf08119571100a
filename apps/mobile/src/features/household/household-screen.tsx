import DoorOpen from 'lucide-react-native/icons/door-open';
import HousePlus from 'lucide-react-native/icons/house-plus';
import { useEffect, useState } from 'react';
import { usePets } from '../../hooks/use-records';
import { useSession } from '../../hooks/use-session';
import { FailureNotice } from '../../ui/failure-notice';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { EarlierCopyOffer } from './earlier-copy-offer';
import { Invite } from './invite';
import { JoinForm } from './join-form';
import { Members } from './members';
import { NamesForm } from './names-form';
import { useDeparture } from './use-departure';

export function HouseholdScreen() {
  const session = useSession();
  useEffect(() => void session.refresh(), [session]);

  return (
    <Screen title="Household">
      <EarlierCopyOffer />
      <Members />
      <Section title="Invite someone">
        <Invite />
      </Section>
      <Section title="Names">
        <NamesForm />
      </Section>
      <WaysOut />
    </Screen>
  );
}

function WaysOut() {
  const { data: pets } = usePets();
  const { leave, busy, failure } = useDeparture();
  const [joining, setJoining] = useState(false);

  if (joining && pets) {
    return <JoinForm petNames={pets.map(({ name }) => name)} onCancel={() => setJoining(false)} />;
  }
  return (
    <>
      <FailureNotice failure={failure} onRetry={leave} />
      <RowGroup>
        <ListRow icon={HousePlus} title="Join another household" onPress={() => setJoining(true)} />
        <ListRow
          danger
          icon={DoorOpen}
          title={busy ? 'Leaving…' : 'Leave household'}
          onPress={busy ? undefined : leave}
        />
      </RowGroup>
    </>
  );
}
