import { useQuery } from '@tanstack/react-query';
import Cloud from 'lucide-react-native/icons/cloud';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { use, useEffect } from 'react';
import { usePlatform } from '../../hooks/use-platform';
import { useGatedAction, useProGate } from '../../hooks/use-pro-gate';
import { useProfile, useSession } from '../../hooks/use-session';
import { DontWait } from '../../parts/emergency-buttons';
import type { ScreenProps } from '../../routes';
import { SEE_EXAMPLE } from '../../text/app';
import { Button, TextButton } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { LegalLinks } from '../../ui/legal-links';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { BackupOnContext } from '../../ui/sync-mark';
import { Heading, Note } from '../../ui/text';
import { useBilling } from './use-billing';

const BACKUP_TERMS = {
  on: 'Cloud backup turns on when Pro starts, and you can turn it off in Settings',
  off: 'You turned cloud backup off. With Pro you can turn it on again in Settings',
};

const benefits = (backupOn: boolean) => [
  {
    icon: ScanBarcode,
    title: 'Scan barcodes and labels',
    detail: 'A verdict for each pet, with its reasons',
  },
  {
    icon: NotebookPen,
    title: 'Pets, plans and journal',
    detail: 'Portions, meals, care and food trials',
  },
  {
    icon: Cloud,
    title: 'Backup and sharing',
    detail: BACKUP_TERMS[backupOn ? 'on' : 'off'],
  },
  { icon: MessageCircle, title: 'Assistant', detail: 'Answers about food and feeding' },
  { icon: FileText, title: 'PDF report', detail: 'A history to take to your vet' },
];

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>) {
  const session = useSession();
  const gatedAction = useGatedAction();
  const { isPro } = useProGate();
  const { entitlement } = useProfile();
  const backupOn = use(BackupOnContext);

  useEffect(() => {
    session.report({ event: 'paywall_shown' });
    // Pro may have started elsewhere: on another device, or through the household's owner.
    void session.refresh();
    return () => gatedAction.setState({ resume: null });
  }, [session, gatedAction]);

  useEffect(() => {
    if (!isPro) return;
    navigation.goBack();
    gatedAction.getState().resume?.();
  }, [isPro, navigation, gatedAction]);

  return (
    <Screen title="Pro" footer={<Purchase />}>
      {route.params?.for === 'question' && <DontWait />}
      <Heading variant="title">Know what goes in the bowl</Heading>
      <TextButton label={SEE_EXAMPLE} onPress={() => navigation.navigate('ExampleResult')} />
      {entitlement.active && !isPro && (
        <Notice
          tone="accent"
          message="Your subscription hasn’t been checked for a day. Connect to the internet to carry on with Pro."
        />
      )}
      <RowGroup>
        {benefits(backupOn).map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </RowGroup>
      <Note>
        The owner’s Pro covers a household of up to six. Without Pro you can still view, compare,
        export and delete your records, and use training.
      </Note>
      <LegalLinks />
    </Screen>
  );
}

function Purchase() {
  const { billing } = usePlatform();
  const { purchase, restore, busy, failure } = useBilling();
  const { data: offer, refetch } = useQuery({ queryKey: ['offer'], queryFn: billing.getOffer });
  return (
    <>
      <FailureNotice failure={failure} />
      {!offer && <Note centered>Getting the price…</Note>}
      {offer?.status === 'phone-only' && (
        <Notice message="Subscribe in the app on your phone. Pro then works here too." />
      )}
      {offer?.status === 'store-unreachable' && (
        <FailureNotice
          failure={{ code: 'unreachable', message: 'Can’t reach the store.' }}
          onRetry={refetch}
        />
      )}
      {offer?.status === 'available' && (
        <>
          <Button
            label={`Subscribe for ${offer.pricePerMonth} a month`}
            busy={busy}
            onPress={purchase}
          />
          <Note centered>Renews monthly until you cancel in your store.</Note>
        </>
      )}
      <Button label="Restore purchase" variant="plain" onPress={restore} />
    </>
  );
}
