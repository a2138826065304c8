import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { server } from '../../../test/support';
import { createDeferred } from '../../../test/support/createDeferred';
import { buildAccount } from '../../../test/support/factories';
import { buildMediaRef } from '../../../test/support/mediaFactories';
import { openScreen } from '../../../test/support/peopleSteps';
import { buildPost, buildPostPage } from '../../../test/support/postFactories';
import { buildSession, SESSION_ID } from '../../../test/support/sessionFactories';
import { scriptLiveSession } from '../../../test/support/sessionSteps';
import { pressButton, pressControl } from '../../../test/support/steps';
import { navigationRef } from '../../navigation/navigationRef';

const listRouteNames = () => navigationRef.getRootState()?.routes.map(({ name }) => name);

async function openFeed(post = buildPost()): Promise<void> {
  server.respond('get', '/feed', buildPostPage([post]));
  await openScreen('Tabs', { screen: 'Feed' });
}

async function receiveMatch(): Promise<void> {
  scriptLiveSession(buildSession());
  await server.emit({ type: 'match.found', sessionId: SESSION_ID });
  await screen.findByText('You matched with', { includeHiddenElements: true });
}

describe('a match that is found while a report is being written', () => {
  const NOTE_LABEL = 'Add a note (optional)';

  beforeEach(async () => {
    await openFeed();
    await pressButton(/^Options for the post/);
    await pressButton(/^Report post/);
    await pressButton('Spam or a scam');
    fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'Half a note');
    await receiveMatch();
  });

  it('shows the Common Card without the sheet above it', () => {
    expect(screen.queryByLabelText(NOTE_LABEL)).toBeNull();
    expect(screen.getByRole('button', { name: 'Start chat' })).toBeOnTheScreen();
  });

  it('keeps the note for the return to the screen', async () => {
    act(() => navigationRef.goBack());

    expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue('Half a note');
  });
});

it('shows the Common Card without an open photo viewer above it', async () => {
  await openFeed(buildPost({ media: [buildMediaRef()] }));
  await pressButton('Photo');
  await screen.findByRole('button', { name: 'Close photo' });

  await receiveMatch();

  expect(screen.queryByLabelText('Close photo', { includeHiddenElements: true })).toBeNull();
});

describe('a request that ends below the Common Card', () => {
  it('closes Edit profile, and not the card', async () => {
    const response = createDeferred();
    await openScreen('EditProfile', undefined);
    server.respond('patch', '/me/profile', () => response.promise.then(() => buildAccount()));
    fireEvent.changeText(await screen.findByLabelText('Bio'), 'Night walker.');
    await pressButton('Save');
    await receiveMatch();

    response.resolve();

    await waitFor(() => expect(listRouteNames()).toEqual(['Tabs', 'Session']));
  });

  it('closes the composer of the published post, and not the card', async () => {
    const response = createDeferred();
    server.respond('post', '/posts', () => response.promise.then(() => buildPost({ body: 'Hi' })));
    await openScreen('ComposePost', undefined);
    fireEvent.changeText(await screen.findByLabelText('Your post'), 'Hi');
    await pressControl('Jazz', 'checkbox');
    await pressButton('Post');
    await receiveMatch();

    response.resolve();

    await waitFor(() => expect(listRouteNames()).toEqual(['Tabs', 'Session']));
  });
});
