import { useEffect, useState } from 'react';
import { Button, type ButtonProps } from '../ui/button';

/** Longer than a double tap, whose second half may land here from the screen before. */
const PAUSE_MS = 2000;

/** Rests for a moment after each code that is sent. */
export function ResendButton({
  requestId,
  ...button
}: { requestId: string } & Pick<ButtonProps, 'busy' | 'onPress'>) {
  const [restedFor, setRestedFor] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setRestedFor(requestId), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [requestId]);
  return (
    <Button
      label="Send a new code"
      variant="plain"
      disabled={restedFor !== requestId}
      {...button}
    />
  );
}
