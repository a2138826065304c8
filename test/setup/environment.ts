import '@testing-library/react-native/dont-cleanup-after-each';
import type * as Persister from '@tanstack/query-async-storage-persister';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { WebSocket } from 'ws';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
Object.assign(globalThis, { WebSocket });

// Unmounting comes after each file's own afterEach hooks, which may need the rendered app.
beforeEach(cleanupAsync);
afterAll(cleanupAsync);

// @react-navigation/stack triggers this deprecation notice on import, once in every test file.
const printWarning = console.warn;
console.warn = (...args: unknown[]) => {
  if (!String(args[0]).startsWith('InteractionManager has been deprecated')) printWarning(...args);
};

// The cache's write throttle would leave a timer running after the last test, and block Jest's exit.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const library = jest.requireActual<typeof Persister>('@tanstack/query-async-storage-persister');
  const createAsyncStoragePersister: typeof library.createAsyncStoragePersister = (options) =>
    library.createAsyncStoragePersister({ ...options, throttleTime: 0 });
  return { createAsyncStoragePersister };
});
