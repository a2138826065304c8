import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { WebSocket } from 'ws';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
Object.assign(globalThis, { WebSocket });
