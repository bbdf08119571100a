import { useState } from 'react';
import type { SentCode } from '../../data/session/awaited-code';
import { usePlatform } from '../../hooks/use-platform';
import { useSession } from '../../hooks/use-session';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { OpenedLink } from './emailed-link';

export function SignInScreen({ onSeeExample }: { onSeeExample: () => void }) {
  const { awaitedCode } = useSession();
  const [link, setLink] = useState(usePlatform().authBrowser.takeEmailedLink);
  const [sent, setSent] = useState(awaitedCode.get);
  const [lastEmail, setLastEmail] = useState('');

  function awaitCode(code: SentCode | null) {
    setLastEmail(sent?.email ?? '');
    awaitedCode.set(code);
    setSent(code);
  }

  if (link) return <OpenedLink link={link} onCancel={() => setLink(null)} />;
  if (!sent)
    return <EmailStep initialEmail={lastEmail} onSent={awaitCode} onSeeExample={onSeeExample} />;
  return <CodeStep sent={sent} onResent={awaitCode} onBack={() => awaitCode(null)} />;
}
