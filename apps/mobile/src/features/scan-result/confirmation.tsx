import { confirmProduct } from '@pfs/core/api/catalogue';
import { confirmScan } from '@pfs/core/reading/scan/corrections';
import { hasIngredients } from '@pfs/core/reading/scan/scan';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useProGate } from '../../hooks/use-pro-gate';
import { useRequest } from '../../hooks/use-request';
import { useApi } from '../../hooks/use-session';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Note } from '../../ui/text';
import type { ShownScan } from './shown-scan';
import { useScanEdits } from './use-scan-edits';

export function Confirmation({ scanId, scan }: ShownScan) {
  const api = useApi();
  const { edit } = useScanEdits(scanId);
  const { gated } = useProGate();
  const { busy, failure, track } = useRequest();
  const { barcode, product } = scan;
  if (barcode === null || !hasIngredients(scan) || scan.origin === 'food-photo') return null;

  const confirm = async () => {
    const answer = await track(api.call(confirmProduct, { barcode, product }));
    // The owner vouched for the fields on the screen, whatever has arrived since.
    if (answer) await edit((current) => confirmScan({ ...current, product }, answer.listing));
  };

  if (scan.confirmed) {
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
      <Button label="Matches the pack" variant="secondary" busy={busy} {...gated(confirm)} />
    </Card>
  );
}
