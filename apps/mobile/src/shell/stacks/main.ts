import { PaywallScreen } from '../../features/paywall/paywall-screen';
import { PetFormScreen } from '../../features/pets/pet-form-screen';
import { VetFormScreen } from '../../features/vets/vet-form-screen';
import { PetDetailScreen } from '../screens/pet-detail-screen';
import { SettingsScreen } from '../screens/settings-screen';
import type { StackScreens } from './stack-screens';

export const mainScreens: StackScreens = {
  PetForm: { path: 'pet-form', component: PetFormScreen },
  PetDetail: { path: 'pets/:petId', component: PetDetailScreen },
  Settings: { path: 'settings', component: SettingsScreen },
  VetForm: { path: 'settings/vet', component: VetFormScreen },
  Paywall: { path: 'pro', component: PaywallScreen },
};
