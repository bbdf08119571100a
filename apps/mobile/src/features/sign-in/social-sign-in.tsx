import { getSignInOptions, type SocialOutcome } from '@pfs/core/api/auth';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { SentCode } from '../../data/session/awaited-code';
import { useOnline, usePlatform } from '../../hooks/use-platform';
import { useRequest } from '../../hooks/use-request';
import { useSession } from '../../hooks/use-session';
import type { ApiResult } from '../../ports/api';
import { FailureNotice } from '../../ui/failure-notice';
import { ProviderButton } from './provider-button';

/** Offers the providers that the server is set up for. */
export function SocialSignIn({ onCodeSent }: { onCodeSent: (sent: SentCode) => void }) {
  const { authBrowser } = usePlatform();
  const { publicApi, start } = useSession();
  const { track, failure } = useRequest();
  const { data: options } = useQuery({
    queryKey: ['sign-in-options'],
    queryFn: () => publicApi.call(getSignInOptions, {}),
    enabled: useOnline(),
  });

  async function finish(signingIn: Promise<ApiResult<SocialOutcome>>) {
    const result = await track(signingIn);
    if (result?.outcome === 'signed-in') start(result);
    if (result?.outcome === 'code-sent') onCodeSent(result);
  }

  const resume = useEffectEvent(async () => {
    const returned = await authBrowser.resume(publicApi);
    if (returned) await finish(Promise.resolve(returned));
  });
  useEffect(() => void resume(), []);

  return (
    <>
      {options?.ok &&
        options.value.providers.map((provider) => (
          <ProviderButton
            key={provider}
            provider={provider}
            onPress={() => finish(authBrowser.signIn(publicApi, provider))}
          />
        ))}
      <FailureNotice failure={failure} />
    </>
  );
}
