import { foodName } from '@pfs/core/food/food-name';
import { judgeFood } from '@pfs/core/food/verdict';
import type { Stored } from '@pfs/core/sync/record-types';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { draftOf } from '../../data/chat/chat-state';
import { useToday } from '../../hooks/use-formats';
import { useScannedFood } from '../../hooks/use-records';
import { VerdictLines } from '../../parts/verdict-lines';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useChat } from './use-chat';

/** The app's own verdict stays in sight, whatever a model says about the food. */
export function ScanInQuestion({ pet }: { pet: Stored<'pet'> }) {
  const chat = useChat();
  const scanId = useStore(chat.store, (state) => draftOf(state, pet.id).scanId);
  const scan = useScannedFood(scanId ?? undefined).data;
  const today = useToday();
  const verdict = useMemo(() => scan && judgeFood(scan, pet, today), [scan, pet, today]);
  if (!scan || !verdict) return null;

  const remove = () => chat.editDraft(pet.id, { scanId: null });
  return (
    <Row gap="sm">
      <Column gap="xs" grow>
        <Text variant="secondaryStrong" numberOfLines={1}>
          About {foodName(scan.product)}
        </Text>
        <VerdictLines verdicts={[{ pet, verdict }]} />
      </Column>
      <IconButton label="Stop asking about this scan" icon={X} onPress={remove} />
    </Row>
  );
}
