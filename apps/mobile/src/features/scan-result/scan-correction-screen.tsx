import type { Product } from '@pfs/core/food/product';
import { labelOf } from '@pfs/core/reading/scan/label';
import { photoIdsIn } from '@pfs/core/reading/scan/scan';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShownScan } from '../../data/scans/scan-records';
import { energyDoubtText } from '../../fields/food-field';
import { useFormats } from '../../hooks/use-formats';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { useProGate } from '../../hooks/use-pro-gate';
import { useScanState } from '../../hooks/use-scan-queue';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Form } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Footer, PageScroll } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { space } from '../../ui/theme';
import { CorrectionFields } from './correction-fields';
import {
  applyCorrection,
  changedFields,
  correctionSchema,
  typedCorrectionOf,
  type Correction,
  type TypedCorrection,
} from './correction-form';
import { PhotoViewer } from './photo-viewer';
import { useScanEdits } from './use-scan-edits';

const ENERGY_QUERY = {
  title: 'Check the calories',
  confirmLabel: 'Save anyway',
  cancelLabel: 'Keep editing',
};

/** Plans follow this figure, and a tenfold slip in it is a tenfold portion. */
function newEnergyDoubt(before: Product, product: Product): string | null {
  const { kcalPerKg, species } = product;
  if (kcalPerKg === before.kcalPerKg) return null;
  return energyDoubtText({ product, kcalPerKg }, { species: species === 'cat' ? 'cat' : 'dog' });
}

function CorrectionForm({ shown, focused }: { shown: ShownScan; focused: string | undefined }) {
  // What syncs in while the form is open hasn't been seen, so nothing here may vouch for it.
  const [seen] = useState(shown);
  const label = labelOf(seen.scan);
  const photoIds = photoIdsIn(seen.scan);
  const navigation = useNavigation();
  const formats = useFormats();
  const dialog = useDialog();
  const { isPro, gated } = useProGate();
  const { edit } = useScanEdits(seen);
  const [opened] = useState(() => typedCorrectionOf(label, formats));
  const form = useForm({
    initialValues: opened,
    schema: correctionSchema,
    onSubmit: (correction, { values }) => save(correction, values),
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  async function save(correction: Correction, typed: TypedCorrection): Promise<void> {
    const finished = { opened, typed, correction };
    const doubt = newEnergyDoubt(label.product, {
      ...label.product,
      ...changedFields(label.product, finished),
    });
    if (doubt && !(await dialog.confirm({ ...ENERGY_QUERY, message: doubt }))) return;
    if (!(await edit((scan, newMark) => applyCorrection(scan, finished, newMark)))) return;
    allowLeaving();
    navigation.goBack();
  }

  return (
    <>
      {photoIds.length > 0 && (
        <View style={styles.photo}>
          <PhotoViewer photoIds={photoIds} />
        </View>
      )}
      <PageScroll>
        <Form form={form} readOnly={!isPro}>
          <CorrectionFields label={label} focused={focused} />
        </Form>
      </PageScroll>
      <Footer>
        <Button label="Save corrections" busy={form.isSubmitting} {...gated(form.submit)} />
      </Footer>
    </>
  );
}

export function ScanCorrectionScreen({ route }: ScreenProps<'ScanCorrection'>) {
  const { scanId, field } = route.params;
  const state = useScanState(scanId);
  return (
    <Screen title="Correct the reading" scrolls={false}>
      <Loaded query={state}>
        {({ shown }) =>
          shown ? (
            <CorrectionForm shown={shown} focused={field} />
          ) : (
            <EmptyState icon={SearchX} title="This scan has been deleted" />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A share of the height, so that the photo gives way when the keyboard opens.
  photo: { height: '32%', paddingHorizontal: space.lg, paddingVertical: space.sm },
});
