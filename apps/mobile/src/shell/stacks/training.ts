import type { StackScreens } from './stack-screens';

export const trainingScreens: StackScreens = {};
