import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { useMember } from '../../../contexts/AccountContext';

const STORAGE_KEY = 'quindi.introducedUserId';

/** Puts the explanation of the 15 minutes before an account's first search on this phone. */
export function useIntroduction(startSearch: () => void) {
  const { id: userId } = useMember();
  const [isOpen, setIsOpen] = useState(false);

  async function requestSearch(): Promise<void> {
    if ((await AsyncStorage.getItem(STORAGE_KEY)) === userId) startSearch();
    else setIsOpen(true);
  }

  async function accept(): Promise<void> {
    setIsOpen(false);
    startSearch();
    await AsyncStorage.setItem(STORAGE_KEY, userId);
  }

  return {
    isOpen,
    requestSearch: () => void requestSearch(),
    accept: () => void accept(),
    close: () => setIsOpen(false),
  };
}
