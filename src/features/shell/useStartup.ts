import { useEffect, useState } from 'react';

import type { AppContextValue } from '@/state/appContext';
import { dismissNotice } from '@/state/notice';
import { startApp, type Startup } from '@/state/startApp';

type StartupStatus =
  | { phase: 'loadingEntitlement' | 'openingJournal' | 'ready' }
  | { phase: 'failed'; error: unknown };

interface StartupState {
  context: AppContextValue;
  status: StartupStatus;
  retry: () => void;
}

export function useStartup(initialStartup: Startup): StartupState {
  const [startup, setStartup] = useState(initialStartup);
  const [status, setStatus] = useState<StartupStatus>({ phase: 'loadingEntitlement' });

  useEffect(() => {
    dismissNotice();
    const entitlementPhase = startup.entitlementLoading.then(() =>
      setStatus((current) => (current.phase === 'failed' ? current : { phase: 'openingJournal' })),
    );
    Promise.all([entitlementPhase, startup.journalOpening]).then(
      () => setStatus({ phase: 'ready' }),
      (error: unknown) => setStatus({ phase: 'failed', error }),
    );
  }, [startup]);

  function retry(): void {
    setStatus({ phase: 'loadingEntitlement' });
    setStartup(startApp(startup.context.services));
  }

  return { context: startup.context, status, retry };
}
