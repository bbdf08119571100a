import { recentlyDoubled } from '@pfs/core/diary/medicine/spacing';
import type { Stored } from '@pfs/core/sync/record-types';
import { EmergencyButton } from '../../parts/emergency-buttons';
import { capitalised } from '../../text/grammar';
import { Notice } from '../../ui/notice';
import { doseText } from './medicine-text';
import { useTelling } from './use-medication';

export function DoubledNotice({ doses, petName }: { doses: Stored<'dose'>[]; petName: string }) {
  const telling = useTelling();
  return recentlyDoubled(doses, telling.now).map(([earlier, later]) => (
    <Notice
      key={later.id}
      tone="danger"
      title={`${later.name} is logged twice`}
      message={`${capitalised(doseText(earlier, telling))}, and ${doseText(later, telling)}. If ${petName} had both, call your vet now, even if all seems well. If not, delete the wrong one.`}
    >
      <EmergencyButton label="Call a vet" />
    </Notice>
  ));
}
