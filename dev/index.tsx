// The first import, as Fast Refresh in the browser requires.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createBrowserApp } from './browser/createBrowserApp';
import { createPhoneApp } from './phone/createPhoneApp';

if (Platform.OS === 'web') void createBrowserApp().then(registerRootComponent);
else registerRootComponent(createPhoneApp());
