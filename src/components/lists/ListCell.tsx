import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's `CellRendererComponent`. A layout event can arrive after the list has shrunk, and
 * FlashList throws on the stale row index (Shopify/flash-list#2291), so only the current handler runs.
 */
export function ListCell({ onLayout, style, children, ref }: ViewProps & { ref?: Ref<View> }) {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => handlerRef.current?.(event)}>
      {children}
    </View>
  );
}
