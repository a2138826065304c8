import { createPersistedStore } from '../createPersistedStore';

/** Whether the signed-in account has accepted the explanation that precedes its first search. */
export const useIntroductionStore = createPersistedStore('introduction', { isAccepted: false });

export function setIntroductionAccepted(isAccepted: boolean): void {
  useIntroductionStore.setState({ isAccepted });
}
