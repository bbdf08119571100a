import type { StackScreens } from './stack-screens';

export const householdScreens: StackScreens = {};
