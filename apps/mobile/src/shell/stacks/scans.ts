import type { StackScreens } from './stack-screens';

export const scanScreens: StackScreens = {};
