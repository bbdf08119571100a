import { crashEvent } from '@pfs/core/api/monitoring';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ComponentType } from 'react';
import { keepSessionFresh } from '../data/session/keep-fresh';
import { createSession } from '../data/session/session';
import { PlatformContext } from '../hooks/use-platform';
import { SessionContext } from '../hooks/use-session';
import type { Platform } from '../ports/platform';
import { AppFrame } from './app-frame';
import { CrashBoundary } from './crash-boundary';
import { createQueryClient } from './query-client';
import { SessionGate } from './session-gate';

export function createApp(platform: Platform): ComponentType {
  const session = createSession(platform);
  const queryClient = createQueryClient();
  const reportCrash = (error: unknown) => session.report(crashEvent(error));

  return function App() {
    useEffect(() => keepSessionFresh(session, platform), []);
    useEffect(() => platform.lifecycle.onUncaughtError(reportCrash), []);
    return (
      <PlatformContext value={platform}>
        <SessionContext value={session}>
          <QueryClientProvider client={queryClient}>
            <AppFrame>
              <CrashBoundary onCrash={reportCrash}>
                <SessionGate />
              </CrashBoundary>
            </AppFrame>
          </QueryClientProvider>
        </SessionContext>
      </PlatformContext>
    );
  };
}
