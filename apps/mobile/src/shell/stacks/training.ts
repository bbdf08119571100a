import { SessionScreen } from '../../features/training/session-screen';
import type { StackScreens } from './stack-screens';

export const trainingScreens: StackScreens = {
  TrainingSession: { path: 'training/:skill', component: SessionScreen },
};
