import { MedicineFormScreen } from '../../features/medicine/medicine-form-screen';
import { MedicinesScreen } from '../../features/medicine/medicines-screen';
import { LogEntryScreen } from '../screens/log-entry-screen';
import type { StackScreens } from './stack-screens';

export const feedingScreens: StackScreens = {
  LogEntry: { path: 'log', component: LogEntryScreen },
  Medicines: { path: 'pets/:petId/medicines', component: MedicinesScreen },
  MedicineForm: { path: 'pets/:petId/medicine', component: MedicineFormScreen },
};
