import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';
import {
  ActionSheet,
  ConfirmSheet,
  ErrorBoundary,
  Sheet,
  SheetProvider,
  showToast,
  Text,
  ToastHost,
} from '..';

afterEach(() => {
  jest.useRealTimers();
});

function BlockFlow() {
  const [openSheet, setOpenSheet] = useState<'menu' | 'confirmation' | null>('menu');
  const closeSheet = () => setOpenSheet(null);
  return (
    <SheetProvider>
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
    </SheetProvider>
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
      wrapper: SheetProvider,
    });

    const isHandled = addEventListener.mock.lastCall?.[1]({
      type: 'hardwareBackPress',
      timeStamp: 0,
    });

    expect(isHandled).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);

function SheetOverText({ isOpen }: { isOpen: boolean }) {
  return (
    <SheetProvider>
      <Text>Behind</Text>
      <Sheet isOpen={isOpen} title="Options" onClose={jest.fn()} />
    </SheetProvider>
  );
}

it('hides the screen from screen readers only while a sheet is open', () => {
  render(<SheetOverText isOpen />);
  expect(screen.getByRole('heading', { name: 'Options' })).toBeOnTheScreen();
  expect(screen.queryByText('Behind')).toBeNull();

  screen.rerender(<SheetOverText isOpen={false} />);

  expect(screen.getByText('Behind')).toBeOnTheScreen();
});

it('announces the title of a sheet that opens', () => {
  render(<SheetOverText isOpen />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Options');
});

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
