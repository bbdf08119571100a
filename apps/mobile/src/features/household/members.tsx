import type { Household } from '@pfs/core/api/account';
import { MAX_MEMBERS, removeMember } from '@pfs/core/api/households';
import { dayOf } from '@pfs/core/values/days';
import { useFormats } from '../../hooks/use-formats';
import { useApi, useProfile } from '../../hooks/use-session';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { FailureNotice } from '../../ui/failure-notice';
import { Card, Column, Row } from '../../ui/layout';
import { Section } from '../../ui/list-row';
import { Note, Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useHousehold, useProfileChange } from './use-household';

type Member = Household['members'][number];

export function Members() {
  const api = useApi();
  const dialog = useDialog();
  const formats = useFormats();
  const { user } = useProfile();
  const { members, ownerId } = useHousehold();
  const { send, busy, failure } = useProfileChange();

  async function remove({ id, displayName }: Member) {
    const agreed = await dialog.confirm({
      title: `Remove ${displayName}?`,
      message:
        'They stop getting new records and your Pro stops covering them. What they logged stays, and so does the copy on their device. The invite code stops working.',
      confirmLabel: 'Remove from household',
      danger: true,
    });
    if (agreed && (await send(api.call(removeMember, { userId: id }))))
      showToast(`${displayName} was removed`);
  }

  function describe({ id, joinedAt }: Member): string {
    const role =
      id === ownerId ? 'Owner' : `Joined ${formats.date(dayOf(joinedAt, formats.timeZone))}`;
    return id === user.id ? `You · ${role}` : role;
  }

  return (
    <Section title={`Members · ${members.length} of ${MAX_MEMBERS}`}>
      <Card role="list" aria-label="Members">
        {members.map((member) => (
          <Row key={member.id} role="listitem" stacks>
            <Avatar name={member.displayName} />
            <Column gap="none" grow>
              <Text>{member.displayName}</Text>
              <Note>{describe(member)}</Note>
            </Column>
            {user.id === ownerId && member.id !== ownerId && (
              <Button
                label="Remove"
                spokenLabel={`Remove ${member.displayName}`}
                variant="plain"
                disabled={busy}
                onPress={() => remove(member)}
              />
            )}
          </Row>
        ))}
      </Card>
      <FailureNotice failure={failure} />
    </Section>
  );
}
