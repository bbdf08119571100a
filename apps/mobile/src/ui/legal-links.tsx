import { Button } from './button';
import { Row } from './layout';
import { openLink } from './open-link';

/** The operator's own pages, whose addresses are set when the app is built. */
export function LegalLinks() {
  const pages = [
    { label: 'Terms of use', url: String(process.env.EXPO_PUBLIC_TERMS_URL ?? '') },
    { label: 'Privacy policy', url: String(process.env.EXPO_PUBLIC_PRIVACY_URL ?? '') },
  ].filter(({ url }) => url !== '');

  if (pages.length === 0) return null;
  return (
    <Row gap="none" wrap>
      {pages.map(({ label, url }) => (
        <Button key={label} grow label={label} variant="plain" onPress={() => openLink(url)} />
      ))}
    </Row>
  );
}
