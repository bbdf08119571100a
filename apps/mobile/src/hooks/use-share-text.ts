import { showToast } from '../ui/toast';
import { usePlatform } from './use-platform';

export function useShareText() {
  const { documents } = usePlatform();
  return (text: string) =>
    documents.shareText(text).then(
      (way) => way === 'copied' && showToast('Copied. Paste it into a message.'),
      () => showToast('Couldn’t share that. Try again.'),
    );
}
