import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';

import { LaunchFailureScreen } from './LaunchFailureScreen';
import { RestartNoticeContext } from './RestartNoticeOutlet';
import type { DatabaseContext } from '../../database/transaction';
import { useServices } from '../../services/ServicesContext';
import { openStorage } from '../../storage/openStorage';
import { StandaloneScreen } from '../../ui/screen/StandaloneScreen';
import { RestartContext, type RestartNotice, StorageContext } from '../shared/StorageContext';

type StorageState =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; context: DatabaseContext; queryClient: QueryClient };

function createQueryClient(): QueryClient {
  // Only this process writes the database, so a result stays valid until a mutation.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}

/** Opens the database before its children mount. A restart unmounts them, dropping all state. */
export function StorageProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [state, setState] = useState<StorageState>({ status: 'opening' });
  const [launchCount, setLaunchCount] = useState(0);
  const [notice, setNotice] = useState<RestartNotice | null>(null);
  const previousCloseRef = useRef<Promise<unknown>>(Promise.resolve());

  useEffect(() => {
    const opening = previousCloseRef.current.then(() => openStorage(services));
    opening.then(
      (context) => setState({ status: 'open', context, queryClient: createQueryClient() }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => {
      previousCloseRef.current = Promise.allSettled([
        opening.then(({ database }) => database.destroy()),
      ]);
    };
  }, [services, launchCount]);

  const restartApp = useCallback((nextNotice: RestartNotice | null) => {
    setNotice(nextNotice);
    setState({ status: 'opening' });
    setLaunchCount((count) => count + 1);
  }, []);

  if (state.status === 'opening') {
    return <StandaloneScreen />;
  }
  if (state.status === 'failed') {
    return <LaunchFailureScreen error={state.error} onRetry={() => restartApp(notice)} />;
  }
  return (
    <RestartContext value={restartApp}>
      <StorageContext value={state.context}>
        <QueryClientProvider client={state.queryClient}>
          <RestartNoticeContext value={notice}>{children}</RestartNoticeContext>
        </QueryClientProvider>
      </StorageContext>
    </RestartContext>
  );
}
