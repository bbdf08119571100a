import { useData } from '../../hooks/use-data';
import { useRequest } from '../../hooks/use-request';
import { useSession } from '../../hooks/use-session';
import { countOf } from '../../text/grammar';
import { useDialog } from '../../ui/dialog';
import { showToast } from '../../ui/toast';
import { useLastFetch } from './use-last-fetch';

export function useCloudCopyFetch() {
  const { sync } = useData();
  const { track, busy, failure } = useRequest();

  async function start() {
    const fetched = !busy && (await track(sync.fetchEverything()));
    if (!fetched) return;
    const missing =
      fetched.missingPhotos > 0 ? `, but for ${countOf(fetched.missingPhotos, 'photo')}` : '';
    showToast(`Cloud copy fetched${missing}`);
  }

  return { start, busy, failure };
}

export function useCloudCopyDeletion() {
  const { sync } = useData();
  const session = useSession();
  const dialog = useDialog();
  const fetchForLastTime = useLastFetch();
  const { track, busy, failure } = useRequest();

  async function start() {
    if (busy) return;
    const agreed = await dialog.confirm({
      title: 'Delete the cloud copy?',
      message:
        'This device first fetches anything it lacks. Then your records and photos leave the server and backup is off, so they can’t be recovered if you lose your devices.',
      confirmLabel: 'Delete from the server',
      danger: true,
    });
    if (!agreed || !(await track(fetchForLastTime('Delete anyway')))) return;
    if (await track(sync.deleteCloudCopy())) showToast('Cloud copy deleted');
    await session.refresh();
  }

  return { start, busy, failure };
}
