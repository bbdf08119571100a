import { CompareScreen } from '../../features/saved-scans/compare-screen';
import { SavedScansScreen } from '../../features/saved-scans/saved-scans-screen';
import { ExampleResultScreen } from '../../features/scan-result/example-result';
import { ScanCorrectionScreen } from '../../features/scan-result/scan-correction-screen';
import { ScanResultScreen } from '../../features/scan-result/scan-result-screen';
import { TypeLabelScreen } from '../../features/scan/type-label-screen';
import { SearchScreen } from '../../features/search/search-screen';
import type { StackScreens } from './stack-screens';

export const scanScreens: StackScreens = {
  TypeLabel: { path: 'type-label', component: TypeLabelScreen },
  Search: { path: 'search', component: SearchScreen },
  ExampleResult: { path: 'example', component: ExampleResultScreen },
  SavedScans: { path: 'scans', component: SavedScansScreen },
  ScanResult: { path: 'scans/:scanId', component: ScanResultScreen },
  ScanCorrection: { path: 'scans/:scanId/correct', component: ScanCorrectionScreen },
  Compare: { path: 'compare/:scanIds', component: CompareScreen },
};
