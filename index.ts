import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { nativeDeviceServices } from './src/services/device/deviceServices';

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services: nativeDeviceServices }));
