import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/createDeviceServices';

const services = createDeviceServices(process.env.EXPO_PUBLIC_SERVER_URL ?? '');

function ProductionApp(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
