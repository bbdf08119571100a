import Share from 'lucide-react-native/icons/share';
import { usePlatform } from '../hooks/use-platform';
import { Button, type ButtonProps } from '../ui/button';
import { showToast } from '../ui/toast';

export function ShareButton({
  text,
  ...look
}: Pick<ButtonProps, 'label' | 'variant'> & { text: () => string }) {
  const { documents } = usePlatform();
  const share = () =>
    documents.shareText(text()).then(
      (way) => way === 'copied' && showToast('Copied. Paste it into a message.'),
      () => showToast('Couldn’t share that. Try again.'),
    );
  return <Button icon={Share} onPress={share} {...look} />;
}
