import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContext } from '@/state/appContext';
import { createQueryClient } from '@/state/queries';
import type { Startup } from '@/state/startApp';
import { layout } from '@/ui/layout';
import { NoticeSnackbar } from '@/ui/NoticeSnackbar';
import { ThemeProvider } from '@/ui/ThemeProvider';
import { useAppFonts } from '@/ui/useAppFonts';

import { StartupErrorScreen } from './StartupErrorScreen';
import { useStartup } from './useStartup';

interface AppProvidersProps {
  startup: Startup;
  children: ReactNode;
}

/** Renders `children` behind the splash screen, which stays until the journal is open. */
export function AppProviders({ startup, children }: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const { context, status, retry } = useStartup(startup);
  const areFontsReady = useAppFonts();
  const canRenderScreens = status.phase === 'openingJournal' || status.phase === 'ready';
  const hasStartupEnded = status.phase === 'ready' || status.phase === 'failed';

  useEffect(() => {
    if (areFontsReady && hasStartupEnded) hideSplashScreen();
  }, [areFontsReady, hasStartupEnded]);

  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <QueryClientProvider client={queryClient}>
            <AppContext value={context}>
              <ThemeProvider>
                {areFontsReady && canRenderScreens && children}
                {areFontsReady && status.phase === 'failed' && (
                  <StartupErrorScreen error={status.error} onRetry={retry} />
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
