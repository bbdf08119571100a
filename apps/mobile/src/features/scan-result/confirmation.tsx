import { confirmProduct } from '@pfs/core/api/catalogue';
import { hasIngredients } from '@pfs/core/food/product';
import { confirmScan, correctFields, needsName } from '@pfs/core/reading/scan/corrections';
import { labelOf } from '@pfs/core/reading/scan/label';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import type { ShownScan } from '../../data/scans/scan-records';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useRequest } from '../../hooks/use-request';
import { useApi } from '../../hooks/use-session';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Note } from '../../ui/text';
import type { Naming } from './correction-form';
import { NameSheet } from './name-sheet';
import { useScanEdits } from './use-scan-edits';

export function Confirmation(shown: ShownScan) {
  const { scan, food } = shown;
  const { clock } = usePlatform();
  const api = useApi();
  const { edit } = useScanEdits(shown);
  const { gated } = useProGate();
  const { busy, failure, track } = useRequest();
  const [isNaming, setNaming] = useState(false);
  const { barcode, confirmed } = labelOf(scan);
  if (barcode === null || !hasIngredients(food) || food.origin === 'food-photo') return null;

  const confirm = async (naming: Partial<Naming>) => {
    const named = correctFields(scan, naming);
    const { product } = labelOf(named);
    const answer = await track(api.call(confirmProduct, { barcode, product }));
    if (answer) await edit(() => confirmScan(named, answer.listing, clock.now()));
  };

  if (confirmed) {
    return (
      <Notice
        icon={BadgeCheck}
        message={`Confirmed against the pack. Barcode ${barcode} is in the catalogue.`}
      />
    );
  }
  return (
    <Card>
      <Heading>Is this what the pack says?</Heading>
      <Note>
        Confirming shares the label’s fields for barcode {barcode} with everyone, and nothing else:
        no photo, pet or account details.
      </Note>
      <FailureNotice failure={failure} />
      <Button
        label="Matches the pack"
        variant="secondary"
        busy={busy}
        {...gated(() => (needsName(scan) ? setNaming(true) : confirm({})))}
      />
      {isNaming && (
        <NameSheet
          shown={shown}
          occasion="sharing"
          onNamed={confirm}
          onClose={() => setNaming(false)}
        />
      )}
    </Card>
  );
}
