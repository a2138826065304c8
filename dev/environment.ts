import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { type DeviceServices, nativeDeviceServices } from '../src/services/device/deviceServices';
import { createFakeDeviceServices } from './fakes/deviceServices';
import { PREVIEW_STORAGE_KEYS } from './storageKeys';

interface DevEnvironment {
  services: DeviceServices;
  isPanelVisible: boolean;
}

/** The API runs on the machine that serves the JavaScript. */
function getDevApiBaseUrl(hostname: string): string {
  return `http://${hostname}:${Number(Constants.expoConfig?.extra?.apiPort)}`;
}

function createPhoneEnvironment(): DevEnvironment {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return {
    services: { ...nativeDeviceServices, getApiBaseUrl: () => getDevApiBaseUrl(hostname) },
    isPanelVisible: true,
  };
}

function createBrowserEnvironment(): DevEnvironment {
  const apiBaseUrl =
    localStorage.getItem(PREVIEW_STORAGE_KEYS.apiBaseUrl) ?? getDevApiBaseUrl(location.hostname);
  return {
    services: createFakeDeviceServices(apiBaseUrl),
    isPanelVisible: localStorage.getItem(PREVIEW_STORAGE_KEYS.isPanelHidden) === null,
  };
}

export const devEnvironment =
  Platform.OS === 'web' ? createBrowserEnvironment() : createPhoneEnvironment();
