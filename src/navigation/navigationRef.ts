import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './types';

/** Navigation for code outside a screen, such as socket and notification listeners. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
