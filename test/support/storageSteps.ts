import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { useOutboxStore } from '../../src/services/outbox/outboxStore';
import { queryClient } from '../../src/services/query/queryClient';
import { clearDrafts } from '../../src/services/threads/draftStore';
import { renderApp } from '.';

export async function readStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Ends the app, loses everything that it held in memory, and starts it again. */
export async function relaunchApp(launch: () => Promise<unknown> = renderApp): Promise<void> {
  const savedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await act(() => Promise.resolve());
  useOutboxStore.setState({ entries: [] });
  clearDrafts();
  queryClient.clear();
  await AsyncStorage.multiSet(savedItems.map(([key, value]) => [key, value ?? '']));
  await launch();
}
