import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import { AppProviders } from './features/shell/AppProviders';
import type { Services } from './state/services';
import { startApp } from './state/startApp';

/** Returns the root component. The journal starts opening now, before any screen's code loads. */
export function createApp(services: Services): ComponentType {
  const startup = startApp(services);
  void preventAutoHideAsync();
  const routeContext = require.context('../app');

  return function App(): ReactNode {
    return (
      <AppProviders startup={startup}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  };
}
