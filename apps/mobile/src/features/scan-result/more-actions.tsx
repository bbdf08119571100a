import type { Food } from '@pfs/core/food/food';
import { foodName } from '@pfs/core/food/food-name';
import type { PetVerdict } from '@pfs/core/food/pet-verdicts';
import { prescriptionFor } from '@pfs/core/food/prescription';
import { hasIngredients } from '@pfs/core/food/product';
import { sourcesOfKind } from '@pfs/core/reading/scan/scan';
import Share from 'lucide-react-native/icons/share';
import type { ShownScan } from '../../data/scans/scan-records';
import { useToday } from '../../hooks/use-formats';
import { useShareText } from '../../hooks/use-share-text';
import { answerTexts } from '../../text/answer';
import { APP_NAME } from '../../text/app';
import { SCAN_DISCLAIMER } from '../../text/scans';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Prescribed } from './prescribed';
import { ReportEntry } from './report-entry';

function resultText(food: Food, verdicts: PetVerdict[]): string {
  return [
    foodName(food.product),
    ...verdicts.map((each) => `${each.pet.name}: ${answerTexts(each).join('\n')}`),
    ...(hasIngredients(food) ? [`Ingredients: ${food.product.ingredients.join(', ')}`] : []),
    `Checked with ${APP_NAME}. ${SCAN_DISCLAIMER}`,
  ].join('\n\n');
}

export function MoreActions({ scan, food, verdicts }: ShownScan & { verdicts: PetVerdict[] }) {
  const today = useToday();
  const share = useShareText();
  const isListed = sourcesOfKind(scan, 'catalogue').length > 0;

  return (
    <RowGroup>
      {verdicts.map(({ pet }) => {
        const prescription = prescriptionFor(food, pet, today);
        return (
          prescription && (
            <Prescribed key={pet.id} food={food} pet={pet} prescription={prescription} />
          )
        );
      })}
      <ListRow
        title="Share this result"
        icon={Share}
        onPress={() => share(resultText(food, verdicts))}
      />
      {isListed && scan.barcode !== null && <ReportEntry barcode={scan.barcode} />}
    </RowGroup>
  );
}
