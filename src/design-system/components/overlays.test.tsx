import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { ActionSheet, ConfirmSheet, ErrorBoundary, Sheet, showToast, Text, ToastHost } from '..';

afterEach(() => {
  jest.useRealTimers();
});

function BlockFlow() {
  const [openSheet, setOpenSheet] = useState<'menu' | 'confirmation' | null>('menu');
  const closeSheet = () => setOpenSheet(null);
  return (
    <BottomSheetModalProvider>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[{ label: 'Block', icon: 'slash', onPress: () => setOpenSheet('confirmation') }]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'confirmation'}
        onClose={closeSheet}
        title="Block Theo?"
        message="Theo won’t be told."
        confirmLabel="Yes, block"
        onConfirm={closeSheet}
      />
    </BottomSheetModalProvider>
  );
}

it('opens one sheet while another closes', async () => {
  render(<BlockFlow />);

  fireEvent.press(await screen.findByRole('button', { name: 'Block' }));

  expect(await screen.findByRole('button', { name: 'Yes, block' })).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByText('Block', { includeHiddenElements: true })).toBeNull(),
  );
});

it.each([
  { isDismissible: true, expectedCallCount: 1 },
  { isDismissible: false, expectedCallCount: 0 },
])(
  'calls onClose $expectedCallCount times on back when isDismissible is $isDismissible',
  ({ isDismissible, expectedCallCount }) => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    render(<Sheet isOpen isDismissible={isDismissible} onClose={onClose} />, {
      wrapper: BottomSheetModalProvider,
    });

    const isHandled = addEventListener.mock.lastCall?.[1]({
      type: 'hardwareBackPress',
      timeStamp: 0,
    });

    expect(isHandled).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it('announces a toast', () => {
  render(<ToastHost />);

  act(() => showToast({ message: 'Saved' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});

it('removes a toast after its timeout', () => {
  jest.useFakeTimers();
  render(<ToastHost />);
  act(() => showToast({ message: 'Saved' }));
  expect(screen.getByRole('alert')).toHaveTextContent('Saved');

  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByRole('alert')).toBeNull();
});

it('reports a render error and recovers on retry', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Render failed');
  const renderContent = jest.fn((): string => {
    throw error;
  });
  const Content = () => <Text>{renderContent()}</Text>;
  const onError = jest.fn();
  render(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
  renderContent.mockImplementation(() => 'Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(onError).toHaveBeenCalledWith(error, expect.anything());
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
