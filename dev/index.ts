import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { DevApp } from './DevApp';

void preventAutoHideAsync();
if (Platform.OS === 'web') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would also run on a phone
  (require('./browserPreview') as { prepareBrowserPreview: () => void }).prepareBrowserPreview();
}
registerRootComponent(DevApp);
