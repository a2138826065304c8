/** The library's own mock, with sheets rendered in a portal as they are on a phone. */
import { Portal, PortalProvider } from '@gorhom/portal';
import { type PropsWithChildren, type Ref, useImperativeHandle } from 'react';

function BottomSheetModal({ ref, children }: PropsWithChildren<{ ref: Ref<object> }>) {
  useImperativeHandle(ref, () => ({ present: jest.fn(), dismiss: jest.fn() }), []);
  return <Portal>{children}</Portal>;
}

export const bottomSheetMock = {
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
