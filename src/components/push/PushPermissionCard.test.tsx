import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakePushNotifications } from '../../../dev/fakes/pushNotifications';
import { renderWithProviders } from '../../../test/support';
import { usePushPromptStore } from '../../services/pushPromptStore';
import { PushPermissionCard } from './PushPermissionCard';

async function answerCard(buttonName: string) {
  usePushPromptStore.setState(usePushPromptStore.getInitialState());
  const pushNotifications = createFakePushNotifications();
  await renderWithProviders(<PushPermissionCard surface="inbox" />, {
    services: { pushNotifications },
  });
  await userEvent.press(await screen.findByRole('button', { name: buttonName }));
  await waitFor(() => expect(screen.queryByRole('button')).toBeNull());
  return pushNotifications.getPermission();
}

it('shows the system prompt and closes after Turn on notifications', async () => {
  expect(await answerCard('Turn on notifications')).toBe('granted');
});

it('closes without the system prompt after Not now', async () => {
  expect(await answerCard('Not now')).toBe('askable');
});
