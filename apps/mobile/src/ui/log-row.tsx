import type { RecordType, Stored } from '@pfs/core/sync/record-types';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps } from 'react';
import { PRO_NEEDED } from '../text/saving';
import { Badge } from './chip';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { listRow } from './list-row';
import { SyncMark, useShownSyncState } from './sync-mark';
import { Note, Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

const SPOKEN_SYNC_STATES = { synced: [], waiting: ['Waiting to sync'], refused: [PRO_NEEDED] };

interface LogRowProps {
  title: string;
  detail: string;
  note?: string | null;
  icon?: Glyph;
  badges?: ComponentProps<typeof Badge>[];
  syncState: Stored<RecordType>['syncState'];
  onPress: () => void;
}

export function LogRow({
  title,
  detail,
  note,
  icon,
  badges = [],
  syncState,
  onPress,
}: LogRowProps) {
  const spokenState = SPOKEN_SYNC_STATES[useShownSyncState(syncState)];
  const marks = [...badges.map(({ label }) => label), ...spokenState];
  return (
    <Touchable
      label={[title, detail, ...marks].join(', ')}
      onPress={onPress}
      style={[listRow, { paddingVertical: space.md }]}
    >
      {icon && <Icon glyph={icon} color="accent" />}
      <Column gap="xs" grow>
        <Column gap="none">
          <Text>{title}</Text>
          <Note>{detail}</Note>
          {note ? <Note numberOfLines={2}>“{note}”</Note> : null}
        </Column>
        {marks.length > 0 && (
          <Row gap="xs" wrap>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
            <SyncMark state={syncState} />
          </Row>
        )}
      </Column>
      <Icon glyph={ChevronRight} color="textMuted" size={20} />
    </Touchable>
  );
}
