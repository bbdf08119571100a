import type { StackScreens } from './stack-screens';

export const trialScreens: StackScreens = {};
