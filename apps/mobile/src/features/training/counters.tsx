import type { Practice, PracticeEvent } from '@pfs/core/training/practice';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { countOf } from '../../text/grammar';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface CountersProps {
  practice: Practice;
  record: (kind: PracticeEvent['kind']) => void;
}

export function Counters({ practice: { clicks, treats }, record }: CountersProps) {
  return (
    <Row spread wrap>
      <Text variant="title">{countOf(clicks, 'click')}</Text>
      <Row gap="sm">
        <IconButton
          label="Remove a treat"
          icon={Minus}
          fill={treats === 0 ? 'inset' : 'accentSoft'}
          disabled={treats === 0}
          onPress={() => record('remove-treat')}
        />
        <Text variant="bodyStrong" aria-live="polite">
          {countOf(treats, 'treat')}
        </Text>
        <IconButton
          label="Add a treat"
          icon={Plus}
          fill="accentSoft"
          onPress={() => record('add-treat')}
        />
      </Row>
    </Row>
  );
}
