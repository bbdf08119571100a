import type { Entitlement } from '@pfs/core/api/account';
import { dayOf } from '@pfs/core/values/days';
import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import { useFormats } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { useProfile } from '../../hooks/use-session';
import type { Formats } from '../../text/formats';
import { FailureNotice } from '../../ui/failure-notice';
import { ListRow, RowGroup } from '../../ui/list-row';
import { openLink } from '../../ui/open-link';
import { useBilling } from './use-billing';

const SOURCES: Record<Entitlement['source'], string> = {
  none: 'Not subscribed',
  'app-store': 'Through the App Store',
  'play-store': 'Through Google Play',
  operator: 'Granted to your account',
  'household-owner': 'Through your household’s owner',
};

const STORE_PAGES: Partial<Record<Entitlement['source'], string>> = {
  'app-store': 'https://apps.apple.com/account/subscriptions',
  'play-store': 'https://play.google.com/store/account/subscriptions',
};

function termsOf({ source, expiresAt }: Entitlement, formats: Formats): string {
  if (expiresAt === null) return SOURCES[source];
  return `${SOURCES[source]}, until ${formats.date(dayOf(expiresAt, formats.timeZone))}`;
}

export function SubscriptionSection() {
  const navigation = useNavigation();
  const formats = useFormats();
  const { entitlement } = useProfile();
  const { isPro } = useProGate();
  const { restore, busy, failure } = useBilling();
  const storePage = STORE_PAGES[entitlement.source];
  return (
    <>
      <RowGroup>
        {isPro ? (
          <ListRow icon={Star} title="Pro is active" detail={termsOf(entitlement, formats)} />
        ) : (
          <ListRow
            icon={Star}
            title="Get Pro"
            detail="Pro is not active"
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {storePage ? (
          <ListRow icon={CreditCard} title="Manage or cancel" onPress={() => openLink(storePage)} />
        ) : null}
        <ListRow
          icon={RotateCcw}
          title="Restore purchase"
          detail={busy ? 'Checking…' : undefined}
          onPress={restore}
        />
      </RowGroup>
      <FailureNotice failure={failure} onRetry={restore} />
    </>
  );
}
