import { useState } from 'react';
import {
  setIntroductionAccepted,
  useIntroductionStore,
} from '../../../services/match/introductionStore';

/** Puts the explanation of the 15 minutes before an account's first search on this phone. */
export function useIntroduction(startSearch: () => void) {
  const isAccepted = useIntroductionStore((state) => state.isAccepted);
  const [isOpen, setIsOpen] = useState(false);

  function requestSearch(): void {
    if (isAccepted) startSearch();
    else setIsOpen(true);
  }

  function acceptIntroduction(): void {
    setIsOpen(false);
    setIntroductionAccepted(true);
    startSearch();
  }

  return { isOpen, requestSearch, accept: acceptIntroduction, close: () => setIsOpen(false) };
}
