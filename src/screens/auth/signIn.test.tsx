import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp, server, setOffline } from '../../../test/support';
import { buildAccount } from '../../../test/support/factories';

const getButton = (name: string) => screen.getByRole('button', { name });
const getRequestedCodes = () => server.getRequests('post', '/auth/email/request');

async function submitEmail(email: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Your e-mail'), email);
  await userEvent.press(getButton('Send me a code'));
}

async function openCodeScreen() {
  await submitEmail('ana@example.com');
  return screen.findByLabelText('Sign-in code');
}

beforeEach(async () => {
  server.respond('post', '/auth/email/request', undefined);
  await renderApp({ account: null });
});

afterEach(() => jest.restoreAllMocks());

it('sends the code to the trimmed, lower-case address', async () => {
  await submitEmail(' Ana@Example.COM ');

  expect(await screen.findByText('ana@example.com')).toBeOnTheScreen();
  expect(getRequestedCodes()[0]?.body).toEqual({ email: 'ana@example.com' });
});

it('explains a malformed address without a request', async () => {
  await submitEmail('ana@example');

  expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(getRequestedCodes()).toEqual([]);
});

it('keeps the address when the e-mail cannot be sent', async () => {
  server.reject('post', '/auth/email/request', 503, { code: 'mail_unavailable' });

  await submitEmail('ana@example.com');

  await screen.findByText(/couldn’t send the e-mail/);
  expect(screen.getByLabelText('Your e-mail')).toHaveDisplayValue('ana@example.com');
});

it('opens code entry when a code was sent moments ago', async () => {
  server.reject('post', '/auth/email/request', 429, { code: 'resend_too_soon' });
  expect(await openCodeScreen()).toBeOnTheScreen();
});

it('disables the button behind a banner while offline, and keeps the address', async () => {
  fireEvent.changeText(screen.getByLabelText('Your e-mail'), 'ana@example.com');

  setOffline(true);
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(getButton('Send me a code')).toBeDisabled();
  setOffline(false);

  await waitFor(() => expect(getButton('Send me a code')).toBeEnabled());
  expect(screen.getByLabelText('Your e-mail')).toHaveDisplayValue('ana@example.com');
});

it.each(['123 456', 'Code: 123-456', '١٢٣٤٥٦'])(
  'signs in with the pasted code "%s"',
  async (text) => {
    server.respond('post', '/auth/email/verify', { token: 'token', account: buildAccount() });
    server.respond('get', '/me', buildAccount());

    fireEvent.changeText(await openCodeScreen(), text);

    await screen.findByRole('tab', { name: 'Match' });
    expect(server.getRequests('post', '/auth/email/verify').map(({ body }) => body)).toEqual([
      { email: 'ana@example.com', code: '123456' },
    ]);
  },
);

it('shows a wrong code inline, and starts a new attempt with the next digit', async () => {
  server.reject('post', '/auth/email/verify', 401, { code: 'invalid_code' });
  const input = await openCodeScreen();

  fireEvent.changeText(input, '111111');
  await screen.findByText(/That code isn’t right/);
  expect(input).toHaveDisplayValue('111111');

  fireEvent.changeText(input, '1111112');
  await waitFor(() => expect(screen.queryByText(/That code isn’t right/)).toBeNull());
  expect(input).toHaveDisplayValue('2');
});

it('offers a new code only after 30 s', async () => {
  await openCodeScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  const getRealNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + 30_000);
  await userEvent.press(await screen.findByRole('button', { name: 'Send a new code' }));

  await screen.findByText('A new code is on its way.');
  expect(getRequestedCodes()).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});
