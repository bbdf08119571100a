import { Button } from './button';
import { Notice } from './notice';

const PASSING_FAULTS = ['unreachable', 'timeout', 'unavailable', 'server-error'];

interface FailureNoticeProps {
  failure: { code: string; message: string } | null;
  /** Offered only when the same request could work a second time. */
  onRetry?: () => unknown;
}

export function FailureNotice({ failure, onRetry }: FailureNoticeProps) {
  if (!failure) return null;
  return (
    <Notice tone="danger" message={failure.message}>
      {onRetry && PASSING_FAULTS.includes(failure.code) && (
        <Button label="Retry" variant="plain" onPress={onRetry} />
      )}
    </Notice>
  );
}
