import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SheetContext = createContext<{
  windowTopInset: number;
  setOpenSheetCount: (update: (count: number) => number) => void;
} | null>(null);

/** Renders every `Sheet` above `children`. Mount it once, inside each context that sheets read. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const windowTopInset = useSafeAreaInsets().top;
  const context = useMemo(() => ({ windowTopInset, setOpenSheetCount }), [windowTopInset]);
  return (
    <SheetContext value={context}>
      <BottomSheetModalProvider>
        {/* TalkBack ignores a sheet's `aria-modal`, which confines only VoiceOver. */}
        <View
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetContext>
  );
}

/** Counts the calling sheet as open. The inset is the window's, because a screen's can be 0. */
export function useSheetRegistration(): { windowTopInset: number } {
  const context = use(SheetContext);
  if (!context) throw new Error('A Sheet was opened outside SheetProvider.');
  const { setOpenSheetCount } = context;

  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);

  return context;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
