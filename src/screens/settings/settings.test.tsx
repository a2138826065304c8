import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, server } from '../../../test/support';
import { createDeferred } from '../../../test/support/createDeferred';
import { buildAccount } from '../../../test/support/factories';
import { getProfileChanges, openScreen } from '../../../test/support/peopleSteps';
import { pressButton, pressControl } from '../../../test/support/steps';
import { navigationRef } from '../../navigation/navigationRef';
import { setAppearancePreference, useAppearanceStore } from '../../services/appearanceStore';
import { getAuthToken } from '../../services/auth/authStore';

function getSwitch(title: string) {
  return screen.getByRole('switch', { name: new RegExp(`^${title},`) });
}

describe('anonymity', () => {
  it('explains what earlier posts will show before it turns off', async () => {
    await openScreen('Settings', undefined);

    await pressControl(/^Stay anonymous/, 'switch');

    expect(await screen.findByText(/^Your earlier posts .* will show Ana/)).toBeOnTheScreen();
    expect(getProfileChanges()).toEqual([]);
  });

  it('turns off after the confirmation', async () => {
    await openScreen('Settings', undefined);

    await pressControl(/^Stay anonymous/, 'switch');
    await pressButton('Show my name');

    await waitFor(() => expect(getProfileChanges()).toEqual([{ isAnonymous: false }]));
    expect(getSwitch('Stay anonymous')).not.toBeChecked();
  });

  it('turns on without a confirmation', async () => {
    await openScreen('Settings', undefined, buildAccount({}, { isAnonymous: false }));

    await pressControl(/^Stay anonymous/, 'switch');

    await waitFor(() => expect(getProfileChanges()).toEqual([{ isAnonymous: true }]));
  });
});

describe('preferences', () => {
  it.each([
    ['Read receipts', 'Settings', 'sendsReadReceipts'],
    ['Hide offensive words', 'Settings', 'hidesOffensiveWords'],
    ['Messages', 'NotificationSettings', 'notifiesDirectMessages'],
    ['Matches', 'NotificationSettings', 'notifiesMatches'],
    ['Reveals', 'NotificationSettings', 'notifiesReveals'],
  ] as const)('saves the %s switch', async (title, screenName, field) => {
    await openScreen(screenName, undefined);

    await pressControl(new RegExp(`^${title},`), 'switch');

    await waitFor(() => expect(getProfileChanges()).toEqual([{ [field]: false }]));
    expect(getSwitch(title)).not.toBeChecked();
  });

  it('reverts a switch whose save fails, and says so', async () => {
    await openScreen('Settings', undefined);
    const response = createDeferred();
    server.reject('patch', '/me/profile', 429, { code: 'rate_limited' }, response.promise);

    await pressControl(/^Read receipts/, 'switch');
    await waitFor(() => expect(getSwitch('Read receipts')).not.toBeChecked());
    response.resolve();

    expect(await screen.findByText(/^That change wasn’t saved/)).toBeOnTheScreen();
    await waitFor(() => expect(getSwitch('Read receipts')).toBeChecked());
  });

  it('sends a second change only after the first has settled', async () => {
    await openScreen('Settings', undefined);
    const response = createDeferred();
    server.respond('patch', '/me/profile', () => response.promise.then(() => buildAccount()));

    await pressControl(/^Read receipts/, 'switch');
    await pressControl(/^Read receipts/, 'switch');
    await waitFor(() => expect(getProfileChanges()).toHaveLength(1));
    response.resolve();

    await waitFor(() =>
      expect(getProfileChanges()).toEqual([
        { sendsReadReceipts: false },
        { sendsReadReceipts: true },
      ]),
    );
  });

  it('saves the message policy and shows it in its row', async () => {
    await openScreen('Settings', undefined);

    await pressButton(/^Who can message me/);
    await pressControl('Nobody new', 'radio');

    await waitFor(() => expect(getProfileChanges()).toEqual([{ dmPolicy: 'none' }]));
    expect(
      screen.getByRole('button', { name: 'Who can message me, Nobody new' }),
    ).toBeOnTheScreen();
  });

  it('stores the appearance on the phone', async () => {
    await openScreen('Settings', undefined);

    await pressButton(/^Appearance/);
    await pressControl('Dark', 'radio');

    expect(useAppearanceStore.getState().preference).toBe('dark');
    setAppearancePreference('system');
  });
});

describe('moderation entry', () => {
  it('is absent for a member', async () => {
    await openScreen('Settings', undefined);
    await screen.findByText('Stay anonymous');

    expect(screen.queryByText('Moderation queue')).not.toBeOnTheScreen();
  });

  it('opens the queue for a moderator', async () => {
    await openScreen('Settings', undefined, buildAccount({ role: 'moderator' }));

    await pressButton('Moderation queue');

    expect(navigationRef.getCurrentRoute()?.name).toBe('ModerationQueue');
  });
});

describe('account', () => {
  it('signs out only after a confirmation', async () => {
    await openScreen('Settings', undefined);

    await pressButton('Sign out, ana@example.com');
    expect(getAuthToken()).not.toBeNull();
    await pressButton('Yes, sign out');

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Welcome'));
    expect(getAuthToken()).toBeNull();
  });

  it('acceptance 11: signs out after the account is deleted', async () => {
    await openScreen('Settings', undefined);
    server.respond('delete', '/me', undefined);

    await pressButton('Delete account');
    fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
    await pressButton('Delete my account');

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Welcome'));
    expect(server.getRequests('delete', '/me')).toHaveLength(1);
    expect(getAuthToken()).toBeNull();
  });
});

it('shows the privacy policy to a visitor', async () => {
  await renderApp({ account: null });

  await pressControl('Privacy', 'link');

  expect(await screen.findByRole('heading', { name: 'What moderators see' })).toBeOnTheScreen();
});
