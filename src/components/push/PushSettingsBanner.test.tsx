import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakePushNotifications } from '../../../dev/fakes/pushNotifications';
import { renderWithProviders } from '../../../test/support';
import { PushSettingsBanner } from './PushSettingsBanner';

it('disappears once the system prompt is accepted', async () => {
  await renderWithProviders(<PushSettingsBanner />);

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
});

it('links to system settings when permission is denied', async () => {
  const openSystemSettings = jest.fn(() => Promise.resolve());
  const pushNotifications = {
    ...createFakePushNotifications(),
    getPermission: () => Promise.resolve('denied' as const),
  };
  await renderWithProviders(<PushSettingsBanner />, {
    services: { openSystemSettings, pushNotifications },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});
