// Installs `crypto.getRandomValues`, which uuid and viem look up when they are loaded.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import appManifest from './app.json';
import { App } from './src/app/App.tsx';
import { PRODUCTION_CONFIG } from './src/connection/AppConfig.ts';
import { createNativePlatformServices } from './src/platform/native/createNativePlatformServices.ts';

const platformServices = createNativePlatformServices();

function PhoneApp() {
  return createElement(App, { platformServices, config: PRODUCTION_CONFIG });
}

AppRegistry.registerComponent(appManifest.name, () => PhoneApp);
