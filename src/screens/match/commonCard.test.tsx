import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp, server } from '../../../test/support';
import { INTERESTS } from '../../../test/support/factories';
import {
  buildActiveSession,
  buildChatTimes,
  buildSession,
  buildSessionIcebreaker,
  SESSION_ID as sessionId,
} from '../../../test/support/sessionFactories';
import { COMPOSER_LABEL, launchIntoSession } from '../../../test/support/sessionSteps';
import { pressButton } from '../../../test/support/steps';

it('acceptance 2: a match opens a card with exactly the shared interests and the aliases', async () => {
  server.respond('get', '/sessions/{id}', buildSession());
  await renderApp();

  await server.emit({ type: 'match.found', sessionId });

  expect(await screen.findByRole('heading', { name: 'Violet Fox' })).toBeOnTheScreen();
  const chips = within(screen.getByLabelText('Shared interests')).getAllByText(/\w/);
  expect(chips.map((chip) => chip.children[0])).toEqual(['Jazz', 'Ramen']);
  expect(screen.getByText('You have 2 things in common')).toBeOnTheScreen();
  expect(
    screen.getByText('They see you as Sky Heron, with these 2 interests and nothing else.'),
  ).toBeOnTheScreen();
});

it('uses the singular for one shared interest', async () => {
  await launchIntoSession(buildSession({ sharedInterests: [INTERESTS.jazz] }));
  expect(screen.getByText('You have 1 thing in common')).toBeOnTheScreen();
});

it('counts down to the automatic start', async () => {
  await launchIntoSession(buildSession());
  expect(screen.getByText(/^Starts by itself in \d+ s$/)).toBeOnTheScreen();

  await server.emit({ type: 'session.start', sessionId, ...buildChatTimes() });

  expect(await screen.findByLabelText(COMPOSER_LABEL)).toBeOnTheScreen();
});

it('says when the partner is ready', async () => {
  await launchIntoSession(buildSession());
  await server.emit({ type: 'session.ready', sessionId, participant: 'partner' });
  expect(await screen.findByText('Violet Fox is ready')).toBeOnTheScreen();
});

it('waits for the partner after Start chat', async () => {
  await launchIntoSession(buildSession());
  const ready = { me: true, partner: false };
  server.respond('post', '/sessions/{id}/start', buildSession({ ready }));

  await pressButton('Start chat');

  expect(await screen.findByText('Waiting for Violet Fox…')).toBeOnTheScreen();
});

it('shows "Session ended" when the partner goes', async () => {
  await launchIntoSession(buildSession());
  await server.emit({ type: 'session.ended', sessionId });
  expect(await screen.findByRole('heading', { name: 'Session ended' })).toBeOnTheScreen();
});

it('leaves only after a confirmation', async () => {
  await launchIntoSession(buildSession());
  server.respond('post', '/sessions/{id}/leave', buildSession({ state: 'ended' }));

  await pressButton('Close');
  expect(server.getRequests('post', '/sessions/{id}/leave')).toHaveLength(0);
  await pressButton('Leave chat');

  expect(await screen.findByRole('heading', { name: 'Session ended' })).toBeOnTheScreen();
});

it('grows by the ice-breakers answered alike, and by no others', async () => {
  const messages = [
    buildSessionIcebreaker(1, { question: 'Alike?', answers: { me: false, partner: false } }),
    buildSessionIcebreaker(2, { question: 'Different?', answers: { me: true, partner: false } }),
    buildSessionIcebreaker(3, { question: 'Unanswered?' }),
  ];
  await launchIntoSession(buildActiveSession({ messages }));

  await pressButton('Violet Fox, 3 in common');

  expect(await screen.findByText('You have 3 things in common')).toBeOnTheScreen();
  expect(screen.getByText('Alike?')).toBeOnTheScreen();
  expect(screen.queryByText('Different?')).toBeNull();
});

it('adds the opening line of a shared interest to the text in the composer', async () => {
  const openingLine = 'Which record got you into jazz?';
  const items = [{ ...INTERESTS.jazz, openingLine }];
  server.respond('get', '/interests', { items, nextCursor: null });
  await launchIntoSession(buildActiveSession());
  fireEvent.changeText(screen.getByLabelText(COMPOSER_LABEL), 'Hi!');

  await pressButton('Violet Fox, 2 in common');
  await pressButton('Jazz');
  await pressButton('Use this line');

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(`Hi! ${openingLine}`);
  expect(server.getFrames('message.send')).toHaveLength(0);
});
