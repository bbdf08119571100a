import { useState } from 'react';
import { CodeStep, type SentCode } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen() {
  const [sent, setSent] = useState<SentCode | null>(null);
  const [changingEmail, setChangingEmail] = useState(false);

  function awaitCode(code: SentCode) {
    setSent(code);
    setChangingEmail(false);
  }

  if (!sent || changingEmail)
    return <EmailStep initialEmail={sent?.email ?? ''} onSent={awaitCode} />;
  return <CodeStep sent={sent} onResent={awaitCode} onBack={() => setChangingEmail(true)} />;
}
