import { useState } from 'react';
import type { ApiFailure, ApiResult } from '../ports/api';

/** Tracks a call that the user started, for a busy button and a failure notice. */
export function useRequest() {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  /** Null if the call failed. */
  async function track<Value>(call: Promise<ApiResult<Value>>): Promise<Value | null> {
    setBusy(true);
    setFailure(null);
    const result = await call;
    setBusy(false);
    if (result.ok) return result.value;
    if (result.code !== 'cancelled') setFailure(result);
    return null;
  }

  return { busy, failure, track };
}
