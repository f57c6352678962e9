import { registerRootComponent } from 'expo';

import { createApp } from './src/createApp';
import { createDeviceServices } from './src/createDeviceServices';

registerRootComponent(createApp(createDeviceServices(process.env.EXPO_PUBLIC_SERVER_URL ?? '')));
