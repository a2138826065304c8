import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { startCrashReporter } from './src/services/device/crashReporter';
import { nativeDeviceServices } from './src/services/device/deviceServices';

startCrashReporter(Constants.expoConfig);
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services: nativeDeviceServices }));
