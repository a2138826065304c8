import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottieRenderer from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { Asset } from 'expo-asset';

/** Makes the browser look like a phone, and keeps Lottie from loading its renderer from a CDN. */
export function prepareBrowserPreview(): void {
  const style = document.createElement('style');
  style.textContent = `
    * { scrollbar-width: none; }
    input, textarea { outline: none; } textarea { field-sizing: content; }
    /* A screen that slides in would otherwise enlarge a mobile browser's viewport. */
    #root { overflow: clip; }
  `;
  document.head.append(style);
  setWasmUrl(Asset.fromModule(lottieRenderer).uri);
}
