import { LogEntryScreen } from '../screens/log-entry-screen';
import type { StackScreens } from './stack-screens';

export const feedingScreens: StackScreens = {
  LogEntry: { path: 'log', component: LogEntryScreen },
};
