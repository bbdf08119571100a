import { KitchenScreen } from '../../features/kitchen/kitchen-screen';
import { CompareScreen } from '../../features/saved-scans/compare-screen';
import { SavedScansScreen } from '../../features/saved-scans/saved-scans-screen';
import { ExampleResultScreen } from '../../features/scan-result/example-result';
import { ScanCorrectionScreen } from '../../features/scan-result/scan-correction-screen';
import { ScanResultScreen } from '../../features/scan-result/scan-result-screen';
import { CatalogueSearchScreen } from '../../features/scan/catalogue-search-screen';
import { TypeLabelScreen } from '../../features/scan/type-label-screen';
import type { StackScreens } from './stack-screens';

export const scanScreens: StackScreens = {
  TypeLabel: { path: 'type-label', component: TypeLabelScreen },
  CatalogueSearch: { path: 'search', component: CatalogueSearchScreen },
  Kitchen: { path: 'kitchen', component: KitchenScreen },
  ExampleResult: { path: 'example', component: ExampleResultScreen },
  SavedScans: { path: 'scans', component: SavedScansScreen },
  ScanResult: { path: 'scans/:scanId', component: ScanResultScreen },
  ScanCorrection: { path: 'scans/:scanId/correct', component: ScanCorrectionScreen },
  Compare: { path: 'compare/:scanIds', component: CompareScreen },
};
