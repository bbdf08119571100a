import type { StackScreens } from './stack-screens';

export const exportScreens: StackScreens = {};
