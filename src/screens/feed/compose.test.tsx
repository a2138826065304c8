import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, server } from '../../../test/support';
import { createDeferred } from '../../../test/support/createDeferred';
import { buildAccount, INTERESTS } from '../../../test/support/factories';
import { buildLocalMedia, buildMediaRef } from '../../../test/support/mediaFactories';
import { buildPost, buildPostPage } from '../../../test/support/postFactories';
import { pressButton } from '../../../test/support/steps';
import { navigationRef } from '../../navigation/navigationRef';
import { clearAuthSession } from '../../services/auth/authSession';
import { addDraftMedia, usePostDraftStore } from '../../services/posts/postDraftStore';

const BODY = 'Side B again';

const pressTag = (name: string) => fireEvent.press(screen.getByRole('checkbox', { name }));
const typeBody = (body: string) => fireEvent.changeText(screen.getByLabelText('Your post'), body);
const listSubmissions = () => server.getRequests('post', '/posts').map(({ body }) => body);

async function openCompose(account = buildAccount()): Promise<void> {
  server.respond('get', '/feed', buildPostPage([]));
  await renderApp({ account });
  act(() => navigationRef.navigate('ComposePost'));
  await screen.findByLabelText('Your post');
}

async function fillDraft(): Promise<void> {
  await openCompose();
  typeBody(BODY);
  pressTag('Jazz');
}

async function submitAndFail(): Promise<void> {
  server.reject('post', '/posts', 500, { code: 'internal_error' });
  await pressButton('Post');
  await screen.findByText(/Your draft is saved\./);
}

it.each([
  [true, 'Amber Heron', 'Posting anonymously'],
  [false, 'Ana', 'Posting with your name'],
])('shows the identity for isAnonymous %s', async (isAnonymous, name, caption) => {
  await openCompose(buildAccount({}, { isAnonymous }));

  expect(screen.getByText(name)).toBeOnTheScreen();
  expect(screen.getByText(caption)).toBeOnTheScreen();
});

it('publishes the draft, clears it and closes', async () => {
  await fillDraft();
  server.respond('post', '/posts', buildPost({ body: BODY }));

  await pressButton('Post');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).not.toBe('ComposePost'));
  expect(listSubmissions()).toMatchObject([{ body: BODY, interestIds: [INTERESTS.jazz.id] }]);
  expect(usePostDraftStore.getState()).toMatchObject({ body: '', clientPostId: null });
});

it('names the missing content and the missing tag', async () => {
  await openCompose();

  await pressButton('Post');

  expect(screen.getByText(/^Write something/)).toBeOnTheScreen();
  expect(screen.getByText(/^Tag an interest/)).toBeOnTheScreen();
  expect(listSubmissions()).toEqual([]);
});

it('states by how many characters the text exceeds the limit', async () => {
  await fillDraft();

  typeBody(`${'a'.repeat(1000)}👩‍👩‍👧`);

  expect(screen.getByText(/up to 1,000 characters\. Remove 1 /)).toBeOnTheScreen();
});

it('refuses a fourth tag', async () => {
  await openCompose(buildAccount({}, { interests: Object.values(INTERESTS) }));

  Object.values(INTERESTS).forEach(({ name }) => pressTag(name));

  expect(await screen.findByText(/up to 3 interests/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Poetry' })).not.toBeChecked();
});

it.each([
  ['Add photos', /up to 4 photos/],
  ['Add a video', /only one kind/],
])('explains why "%s" cannot add to four photos', async (buttonName, expectedMessage) => {
  server.respond('post', '/media', buildMediaRef());
  await openCompose();
  act(() => addDraftMedia(['a', 'b', 'c', 'd'].map((id) => buildLocalMedia({ id }))));

  await pressButton(buttonName);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('acceptance 10: shows an error for a 3-minute voice note, and creates no post', async () => {
  await fillDraft();
  server.reject('post', '/media', 422, { code: 'voice_too_long' });
  act(() => addDraftMedia([buildLocalMedia({ type: 'voice', durationSec: 180 })]));

  await pressButton('Post');

  expect(await screen.findByText(/up to 2 minutes long\. Your draft is saved/)).toBeOnTheScreen();
  expect(listSubmissions()).toEqual([]);
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue(BODY);
});

it('retries with the same clientPostId and without a second upload', async () => {
  await fillDraft();
  const media = buildMediaRef();
  server.respond('post', '/media', media);
  act(() => addDraftMedia([buildLocalMedia()]));
  await submitAndFail();
  server.respond('post', '/posts', buildPost({ body: BODY, media: [media] }));

  await pressButton('Post');

  await screen.findByText('Posted.');
  const [firstSubmission, secondSubmission] = listSubmissions();
  expect(firstSubmission).toHaveProperty('clientPostId');
  expect(secondSubmission).toEqual(firstSubmission);
  expect(server.getRequests('post', '/media')).toHaveLength(1);
});

it('keeps edits that were made after an attempt that did arrive', async () => {
  await fillDraft();
  await submitAndFail();
  typeBody('Edited');
  server.respond('post', '/posts', buildPost({ body: BODY }));

  await pressButton('Post');

  await screen.findByText(/earlier version was already posted/);
  expect(usePostDraftStore.getState()).toMatchObject({ body: 'Edited', clientPostId: null });
});

it.each([
  ['Save draft', BODY],
  ['Discard draft', ''],
])('closes with "%s"', async (actionName, expectedBody) => {
  await fillDraft();

  await pressButton('Close');
  await pressButton(actionName);

  expect(navigationRef.getCurrentRoute()?.name).not.toBe('ComposePost');
  expect(usePostDraftStore.getState().body).toBe(expectedBody);
});

it('reports a failure that arrives after the screen has closed', async () => {
  const response = createDeferred();
  server.reject('post', '/posts', 500, { code: 'internal_error' }, response.promise);
  await fillDraft();
  await pressButton('Post');
  await pressButton('Close');
  await pressButton('Save draft');

  response.resolve();

  expect(await screen.findByText(/^Your post wasn’t published/)).toBeOnTheScreen();
});

it('erases the draft at sign-out', async () => {
  await fillDraft();

  act(clearAuthSession);

  expect(usePostDraftStore.getState().body).toBe('');
});
