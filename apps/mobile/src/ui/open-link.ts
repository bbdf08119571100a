import { Linking } from 'react-native';
import { showToast } from './toast';

/** A device may have nothing that opens the link: a tablet can't dial. */
export function openLink(url: string, otherwise = 'Couldn’t open the page'): void {
  Linking.openURL(url).catch(() => showToast(otherwise));
}
