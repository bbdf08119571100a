import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useFormats } from '../../hooks/use-formats';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { listRow, ListRow, RowGroup } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import type { PlanProps } from './plan-props';
import { estimateSteps } from './plan-text';

const TITLE = 'How this was estimated';

export function EstimateSteps({ pet, plan }: PlanProps) {
  const [open, setOpen] = useState(false);
  const steps = estimateSteps(plan, pet, useFormats());
  if (steps.length === 0) return null;
  return (
    <RowGroup>
      <Touchable label={TITLE} aria-expanded={open} onPress={() => setOpen(!open)} style={listRow}>
        <Column grow>
          <Text>{TITLE}</Text>
        </Column>
        <Icon glyph={open ? ChevronUp : ChevronDown} color="textMuted" size={20} />
      </Touchable>
      {open && steps.map(({ what, sum }) => <ListRow key={what} title={what} detail={sum} />)}
    </RowGroup>
  );
}
