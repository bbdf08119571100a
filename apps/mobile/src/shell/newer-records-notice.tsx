import { useNewerRecords } from '../hooks/use-records';
import { Notice } from '../ui/notice';

/** Above every screen, since any of them could otherwise look complete with a record left out. */
export function NewerRecordsNotice() {
  const { count = 0 } = useNewerRecords() ?? {};
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      message="Update the app: some records were saved by a newer version, and can’t be shown in full."
    />
  );
}
