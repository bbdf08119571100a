import DoorOpen from 'lucide-react-native/icons/door-open';
import HousePlus from 'lucide-react-native/icons/house-plus';
import { useState } from 'react';
import { useLiveQuery } from '../../hooks/use-live-query';
import { FailureNotice } from '../../ui/failure-notice';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { EarlierCopyOffer } from './earlier-copy-offer';
import { Invite } from './invite';
import { JoinForm } from './join-form';
import { Members } from './members';
import { NamesForm } from './names-form';
import { useDeparture } from './use-departure';
import { useFreshHousehold } from './use-household';

export function HouseholdScreen() {
  useFreshHousehold();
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
  const { data: toBring } = useLiveQuery({
    key: ['to-bring'],
    load: ({ earlierCopies }) => earlierCopies.toBring(),
  });
  const { leave, busy, failure } = useDeparture();
  const [joining, setJoining] = useState(false);

  if (joining && toBring) {
    return <JoinForm toBring={toBring} onCancel={() => setJoining(false)} />;
  }
  return (
    <>
      <FailureNotice failure={failure} onRetry={leave} />
      <RowGroup>
        <ListRow icon={HousePlus} title="Join another household" onPress={() => setJoining(true)} />
        <ListRow
          danger
          icon={DoorOpen}
          title="Leave household"
          detail={busy ? 'Syncing first…' : undefined}
          onPress={busy ? undefined : leave}
        />
      </RowGroup>
    </>
  );
}
