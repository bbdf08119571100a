import { useMutation } from '@tanstack/react-query';
import type { ApiResult } from '../ports/api';

/** Tracks a call that the user started, for a busy button and a failure notice. */
export function useRequest() {
  const {
    mutateAsync,
    isPending,
    data: last,
  } = useMutation({ mutationFn: (call: Promise<ApiResult<unknown>>) => call, gcTime: 0 });

  /** Null if the call failed. */
  async function track<Value>(call: Promise<ApiResult<Value>>): Promise<Value | null> {
    await mutateAsync(call);
    const result = await call;
    return result.ok ? result.value : null;
  }

  return {
    busy: isPending,
    failure: last?.ok === false && last.code !== 'cancelled' ? last : null,
    track,
  };
}
