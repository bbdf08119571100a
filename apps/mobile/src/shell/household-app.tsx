import { ReminderScheduler } from '../features/reminders/reminder-scheduler';
import { ScanQueueProvider } from '../hooks/use-scan-queue';
import { HouseholdScope } from './household-scope';
import { Navigation } from './navigation';

export function HouseholdApp({ householdId }: { householdId: string }) {
  return (
    <HouseholdScope householdId={householdId}>
      <ReminderScheduler />
      <ScanQueueProvider>
        <Navigation />
      </ScanQueueProvider>
    </HouseholdScope>
  );
}
