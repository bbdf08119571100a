import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PetSegment = 'journal' | 'care' | 'plan' | 'scans';
export type LogKind = 'meal' | 'symptom' | 'dose' | 'walk' | 'weight' | 'vaccination';

export type TabRoutes = {
  Pets: undefined;
  /** With `scanId`, the next label photo is added to that scan. */
  Scan: { mode?: 'barcode' | 'label' | 'food'; petId?: string; scanId?: string } | undefined;
  Assistant: { petId?: string; scanId?: string } | undefined;
  Training: undefined;
};

/** Params are strings, since a browser keeps them in its address bar. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PetForm: { petId?: string } | undefined;
  PetDetail: { petId: string; segment?: PetSegment; editing?: 'switch' };
  /** `vaccine` names a due vaccination that has now been given. */
  LogEntry: {
    petId?: string;
    kind?: LogKind;
    recordId?: string;
    scanId?: string;
    draftId?: string;
    vaccine?: string;
  };
  Medicines: { petId: string };
  MedicineForm: { petId: string; medicineId?: string };
  ScanResult: { scanId: string };
  ScanCorrection: { scanId: string; field?: string };
  TypeLabel: { scanId?: string } | undefined;
  Search: { query?: string } | undefined;
  ExampleResult: undefined;
  SavedScans: undefined;
  /** Comma-separated. */
  Compare: { scanIds: string };
  TrialSetup: { petId: string };
  Trial: { petId: string };
  FoodHistory: { petId: string };
  /** `tags` is a JSON array of the sensitivities that were just added. */
  SensitivityCheck: { petId: string; tags: string };
  TrainingSession: { skill: string; petId?: string };
  Settings: undefined;
  Household: undefined;
  DeleteAccount: undefined;
  Reminders: undefined;
  VetReport: { petId?: string; firstDay?: string; lastDay?: string } | undefined;
  SitterSheet: { petId?: string } | undefined;
  DataExport: undefined;
  Import: undefined;
  VetForm: { vetId?: string } | undefined;
  /** `question`: it stands between the user and an answer. */
  Paywall: { for?: 'question' } | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackRoutes {}
  }
}
