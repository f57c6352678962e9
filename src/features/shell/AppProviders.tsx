import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContext } from '@/state/appContext';
import { createQueryClient } from '@/state/queries';
import type { Services } from '@/state/services';
import { startApp } from '@/state/startApp';
import { layout } from '@/ui/layout';
import { NoticeSnackbar } from '@/ui/NoticeSnackbar';
import { ThemeProvider } from '@/ui/ThemeProvider';
import { useAppFonts } from '@/ui/useAppFonts';

import { StartupErrorScreen } from './StartupErrorScreen';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Holds the splash screen until the database and fonts are ready, then renders `children`. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const startup = useQuery(
    {
      queryKey: ['startup'],
      queryFn: () => startApp(services),
      structuralSharing: false,
      staleTime: 'static',
    },
    queryClient,
  );
  const isReady = useAppFonts() && !startup.isPending;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <QueryClientProvider client={queryClient}>
            <AppContext value={startup.data ?? null}>
              <ThemeProvider>
                {isReady && startup.isSuccess && children}
                {isReady && startup.isError && (
                  <StartupErrorScreen error={startup.error} onRetry={startup.refetch} />
                )}
                <NoticeSnackbar />
              </ThemeProvider>
            </AppContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
