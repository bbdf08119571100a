import { ReminderScheduler } from '../features/reminders/reminder-scheduler';
import { ScanQueueProvider } from '../hooks/use-scan-queue';
import { HouseholdScope } from './household-scope';
import { Navigation } from './navigation';
import { NewerRecordsNotice } from './newer-records-notice';

export function HouseholdApp({ householdId }: { householdId: string }) {
  return (
    <HouseholdScope householdId={householdId}>
      <ReminderScheduler />
      <NewerRecordsNotice />
      <ScanQueueProvider>
        <Navigation />
      </ScanQueueProvider>
    </HouseholdScope>
  );
}
