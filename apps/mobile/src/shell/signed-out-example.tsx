import { unitSystemOf } from '@pfs/core/values/units';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { ExampleResult } from '../features/scan-result/example-result';
import { usePlatform } from '../hooks/use-platform';
import { EXAMPLE_TITLE } from '../text/app';
import { Button, IconButton } from '../ui/button';
import { Page } from '../ui/page';
import { Localised } from './locale-scope';

export function SignedOutExample({ onClose }: { onClose: () => void }) {
  const { locale } = usePlatform();
  return (
    <Page
      title={EXAMPLE_TITLE}
      leading={<IconButton label="Back" icon={ChevronLeft} onPress={onClose} />}
      footer={<Button label="Sign in to check your own" onPress={onClose} />}
    >
      <Localised unitSystem={unitSystemOf(locale)}>
        <ExampleResult />
      </Localised>
    </Page>
  );
}
