import Users from 'lucide-react-native/icons/users';
import { useEffect, useEffectEvent } from 'react';
import { useData } from '../../hooks/use-data';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useProfile, useSession } from '../../hooks/use-session';
import { STORAGE_FAILED } from '../../text/saving';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { showToast } from '../../ui/toast';
import { newsSince, seenSchema } from './household-news';
import { useHousehold } from './use-household';
import { useSyncThenRefresh } from './use-sync-status';

const KEY = 'last';
const seenHousehold = { name: 'seen-household', schema: seenSchema };

/** Says who has come or gone, who the owner now is, and why records went, until it is dismissed. */
export function NewsNotice() {
  const { local } = useData();
  const { pro } = useSession();
  const profile = useProfile();
  const household = useHousehold();
  const { data: seen } = useLiveQuery({
    key: ['seen-household'],
    load: (data) => data.local.get(seenHousehold, KEY),
  });
  const markSeen = () => local.put(seenHousehold, KEY, household);

  const isFirstSight = seen !== undefined && seen?.id !== household.id;
  const onFirstSight = useEffectEvent(() => void markSeen().catch(() => undefined));
  useEffect(() => {
    if (isFirstSight) onFirstSight();
  }, [isFirstSight]);

  // Records that waited for Pro may turn out to be a deleted account's.
  const onProChange = useEffectEvent(useSyncThenRefresh());
  useEffect(() => pro.subscribe(() => void (pro.get() && onProChange())), [pro]);

  const news = seen?.id === household.id && newsSince(seen, household, profile);
  if (!news) return null;
  return (
    <Notice tone="accent" icon={Users} title={`${household.name} has changed`} message={news}>
      <Button
        label="Got it"
        variant="plain"
        onPress={() => markSeen().catch(() => showToast(STORAGE_FAILED))}
      />
    </Notice>
  );
}
