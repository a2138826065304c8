import { useBottomSheetInternal } from '@gorhom/bottom-sheet';

/**
 * Registers the focused input with the enclosing sheet, if there is one. A sheet moves above the
 * keyboard only while it has a registered target.
 */
export function useSheetKeyboardTarget() {
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function registerTarget(target: number) {
    keyboardState?.set((state) => ({ ...state, target }));
  }

  function unregisterTarget(target: number) {
    keyboardState?.set((state) =>
      state.target === target ? { ...state, target: undefined } : state,
    );
  }

  return { registerTarget, unregisterTarget };
}
