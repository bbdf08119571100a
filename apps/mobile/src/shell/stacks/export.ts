import { DataExportScreen } from '../../features/export/data-export-screen';
import { ImportScreen } from '../../features/export/import-screen';
import { SitterSheetScreen } from '../../features/export/sitter/sitter-sheet-screen';
import { VetReportScreen } from '../../features/export/vet-report-screen';
import type { StackScreens } from './stack-screens';

export const exportScreens: StackScreens = {
  VetReport: { path: 'export/pdf', component: VetReportScreen },
  SitterSheet: { path: 'export/sitter', component: SitterSheetScreen },
  DataExport: { path: 'export/data', component: DataExportScreen },
  Import: { path: 'import', component: ImportScreen },
};
