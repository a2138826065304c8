import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { server } from '../../../test/support';
import { buildAccount } from '../../../test/support/factories';
import { buildMediaRef } from '../../../test/support/mediaFactories';
import { getProfileChanges, openScreen } from '../../../test/support/peopleSteps';
import { pressButton } from '../../../test/support/steps';
import { navigationRef } from '../../navigation/navigationRef';
import { getErrorCodeText } from '../../services/api/errorMessages';
import { LIMITS } from '../../services/api/limits.generated';

async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

it('saves only the edited field, trimmed, and goes back', async () => {
  await openScreen('EditProfile', undefined);

  await fillField('Bio', ' Night walker. ');
  await pressButton('Save');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Match'));
  expect(getProfileChanges()).toEqual([{ bio: 'Night walker.' }]);
});

it('removes the photo', async () => {
  const account = buildAccount({}, { photo: buildMediaRef({ type: 'photo' }) });
  await openScreen('EditProfile', undefined, account);

  await pressButton('Remove photo');
  await pressButton('Save');

  await waitFor(() => expect(getProfileChanges()).toEqual([{ photoKey: null }]));
});

it.each([
  { isAnonymous: false, expectedName: 'Zoë' },
  { isAnonymous: true, expectedName: 'Amber Heron' },
])('previews $expectedName when isAnonymous is $isAnonymous', async (testCase) => {
  const { isAnonymous, expectedName } = testCase;
  await openScreen('EditProfile', undefined, buildAccount({}, { isAnonymous }));

  await fillField('Your name', 'Zoë');

  expect(screen.getByText(`Strangers see you as ${expectedName}`)).toBeOnTheScreen();
});

it.each([
  { label: 'Your name', text: ' A ', error: 'Use at least 2 characters.' },
  { label: 'Bio', text: 'a'.repeat(LIMITS.bioMaxLength + 1), error: 'Keep it to 200 characters.' },
])('explains an invalid value of $label and disables Save', async ({ label, text, error }) => {
  await openScreen('EditProfile', undefined);

  await fillField(label, text);

  expect(screen.getByText(error)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('asks before discarding typed text', async () => {
  await openScreen('EditProfile', undefined);
  await fillField('Bio', 'Night walker.');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Night walker.');
});

it('keeps typed text across a visit to the interests', async () => {
  await openScreen('EditProfile', undefined);
  await fillField('Bio', 'Night walker.');

  await pressButton(/^Your interests/);
  await pressButton('Back');

  expect(await screen.findByLabelText('Bio')).toHaveDisplayValue('Night walker.');
});

it('keeps typed text when the save fails', async () => {
  await openScreen('EditProfile', undefined);
  await fillField('Bio', 'Night walker.');
  server.reject('patch', '/me/profile', 429, { code: 'rate_limited' });

  await pressButton('Save');

  expect(await screen.findByText(getErrorCodeText('rate_limited'))).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Night walker.');
});
