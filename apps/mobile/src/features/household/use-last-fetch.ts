import { useData } from '../../hooks/use-data';
import type { ApiResult } from '../../ports/api';
import { countOf } from '../../text/grammar';
import { useDialog } from '../../ui/dialog';

export const DECLINED = { ok: false, code: 'cancelled', message: 'Cancelled.' } as const;

/** Fetches everything before the cloud copy goes out of reach, and asks if some can't be had. */
export function useLastFetch(): (confirmLabel: string) => Promise<ApiResult<unknown>> {
  const { sync } = useData();
  const dialog = useDialog();

  return async (confirmLabel) => {
    const fetched = await sync.fetchEverything();
    if (!fetched.ok || fetched.value.missingPhotos === 0) return fetched;
    const agreed = await dialog.confirm({
      title: `Couldn’t fetch ${countOf(fetched.value.missingPhotos, 'photo')}`,
      message:
        'The device that has a photo may not have sent it yet. If you go on now, this device’s copy stays without it.',
      confirmLabel,
      danger: true,
    });
    return agreed ? fetched : DECLINED;
  };
}
