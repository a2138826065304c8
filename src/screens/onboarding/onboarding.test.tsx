import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, server, setOffline } from '../../../test/support';
import { buildAccount, INTERESTS } from '../../../test/support/factories';
import { pressButton, pressControl } from '../../../test/support/steps';

const CURRENT_YEAR = new Date().getUTCFullYear();
const BIRTHDAY_LABEL = 'I’ve already had my 18th birthday';

const getButton = (name: string) => screen.getByRole('button', { name });

async function toggleCheckboxes(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl(name, 'checkbox');
}

async function submitName(displayName: string): Promise<void> {
  await renderApp({ account: { ...buildAccount(), profile: null } });
  fireEvent.changeText(screen.getByLabelText('Your name'), displayName);
  await pressButton('Continue');
}

async function enterBirthYear(birthYear: number): Promise<void> {
  await submitName('Ana');
  fireEvent.changeText(screen.getByLabelText('Birth year'), String(birthYear));
  await toggleCheckboxes(/I agree/);
}

async function openInterestsStep(): Promise<void> {
  await enterBirthYear(1995);
  await pressButton('Continue');
}

it('acceptance 1: Save stays disabled until 3 interests are chosen', async () => {
  await openInterestsStep();

  await toggleCheckboxes('Jazz', 'Bouldering');
  expect(getButton('Save')).toBeDisabled();
  expect(screen.getByText('2 picked · 1 more to go')).toBeOnTheScreen();

  await toggleCheckboxes('Ramen');
  expect(getButton('Save')).toBeEnabled();
});

it('saves the answers of all steps and opens the tabs', async () => {
  server.respond('put', '/me/profile', buildAccount());
  await openInterestsStep();
  await toggleCheckboxes('Jazz', 'Bouldering', 'Ramen');
  server.respond('get', '/me', buildAccount());

  await pressButton('Save');

  expect(await screen.findByRole('tab', { name: 'Match' })).toBeOnTheScreen();
  expect(server.getRequests('put', '/me/profile')[0]?.body).toMatchObject({
    displayName: 'Ana',
    birthYear: 1995,
    acceptedTerms: true,
    interestIds: [INTERESTS.jazz.id, INTERESTS.bouldering.id, INTERESTS.ramen.id],
  });
});

it.each([
  [' A ', 'Use at least 2 characters.'],
  ['a'.repeat(31), 'Keep it to 30 characters.'],
])('rejects the name "%s" beside the field', async (displayName, message) => {
  await submitName(displayName);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it.each(['李明', 'O’Neil', '👩‍👩‍👧'.repeat(30)])('accepts the name %s', async (displayName) => {
  await submitName(displayName);
  expect(screen.getByLabelText('Birth year')).toBeOnTheScreen();
});

it('stops someone who turns 17 this year', async () => {
  await enterBirthYear(CURRENT_YEAR - 17);
  expect(screen.getByText(/for adults 18 and over/)).toBeOnTheScreen();
  expect(getButton('Continue')).toBeDisabled();
});

it('asks someone who turns 18 this year to confirm the birthday', async () => {
  await enterBirthYear(CURRENT_YEAR - 18);
  expect(getButton('Continue')).toBeDisabled();

  await toggleCheckboxes(BIRTHDAY_LABEL);
  expect(getButton('Continue')).toBeEnabled();
});

it('requires the terms to be accepted', async () => {
  await submitName('Ana');
  fireEvent.changeText(screen.getByLabelText('Birth year'), '1995');
  expect(getButton('Continue')).toBeDisabled();
});

it('returns to the age step when the server asks for the birthday confirmation', async () => {
  server.reject('put', '/me/profile', 422, { code: 'age_confirmation_required' });
  await openInterestsStep();
  await toggleCheckboxes('Jazz', 'Bouldering', 'Ramen');

  await pressButton('Save');

  expect(await screen.findByRole('checkbox', { name: BIRTHDAY_LABEL })).toBeOnTheScreen();
});

it('keeps the chosen interests while offline, and enables Save afterwards', async () => {
  await openInterestsStep();
  await toggleCheckboxes('Jazz', 'Bouldering', 'Ramen');

  setOffline(true);
  expect(getButton('Save')).toBeDisabled();
  setOffline(false);

  await waitFor(() => expect(getButton('Save')).toBeEnabled());
  expect(screen.getByText('3 picked')).toBeOnTheScreen();
});
