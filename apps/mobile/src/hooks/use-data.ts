import type { HouseholdData } from '../data/household-data';
import { createRequiredContext } from '../ui/required-context';

export const [DataContext, useData] = createRequiredContext<HouseholdData>('HouseholdData');
