import type { StackScreens } from './stack-screens';

export const feedingScreens: StackScreens = {};
