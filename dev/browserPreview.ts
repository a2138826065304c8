import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottieRenderer from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { Asset } from 'expo-asset';

/** Makes the browser look like a phone, and keeps Lottie from loading its renderer from a CDN. */
export function prepareBrowserPreview(): void {
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; } * { scrollbar-width: none; }';
  document.head.append(style);
  setWasmUrl(Asset.fromModule(lottieRenderer).uri);
}
