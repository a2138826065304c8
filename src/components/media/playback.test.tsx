import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer, type AudioStatus } from 'expo-audio';
import { useVideoPlayer } from 'expo-video';
import { renderWithProviders, server } from '../../../test/support';
import { buildMediaRef } from '../../../test/support/mediaFactories';
import { pressButton } from '../../../test/support/steps';
import { MediaAttachment } from './MediaAttachment';

interface MockPlayer extends Record<'play' | 'pause' | 'release' | 'seekTo', jest.Mock> {
  setPlaybackRate: jest.Mock;
  addListener: jest.Mock<unknown, [string, (status: Partial<AudioStatus>) => void]>;
}

const FIRST_NOTE = buildMediaRef({ key: 'first', type: 'voice', durationSec: 24 });
const SECOND_NOTE = buildMediaRef({ key: 'second', type: 'voice', durationSec: 9 });
const VIDEO = buildMediaRef({ key: 'video', type: 'video', durationSec: 6 });
const PHOTOS = ['a', 'b', 'c'].map((key) => buildMediaRef({ key }));

const getAudioPlayer = (index: number) =>
  jest.mocked(createAudioPlayer).mock.results[index]?.value as MockPlayer;
const reportStatus = (status: Partial<AudioStatus>) =>
  act(() => getAudioPlayer(0).addListener.mock.lastCall?.[1]({ isLoaded: true, ...status }));
const getImageSource = (): unknown => screen.getByTestId('media-image').props.source;

function renderPlayers() {
  return renderWithProviders(
    <>
      <MediaAttachment media={[FIRST_NOTE]} />
      <MediaAttachment media={[SECOND_NOTE]} />
      <MediaAttachment media={[VIDEO]} />
    </>,
  );
}

beforeEach(() => {
  jest.mocked(createAudioPlayer).mockClear();
  jest.mocked(useVideoPlayer).mockClear();
});

test('creates no native player for idle rows', async () => {
  await renderPlayers();

  expect(createAudioPlayer).not.toHaveBeenCalled();
  expect(useVideoPlayer).not.toHaveBeenCalled();
});

test('stops the playing voice note when another starts', async () => {
  await renderPlayers();
  await pressButton('Play voice note, 0:24');

  await pressButton('Play voice note, 0:09');

  expect(await screen.findByRole('button', { name: 'Pause voice note, 0:09' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play voice note, 0:24' })).toBeOnTheScreen();
  expect(getAudioPlayer(0).release).toHaveBeenCalled();
});

test('stops the playing voice note when a video starts', async () => {
  await renderPlayers();
  await pressButton('Play voice note, 0:24');

  await pressButton('Play video, 0:06');

  expect(getAudioPlayer(0).release).toHaveBeenCalled();
});

test('stops a voice note whose row goes away', async () => {
  await renderPlayers();
  await pressButton('Play voice note, 0:24');

  screen.rerender(<></>);

  expect(getAudioPlayer(0).release).toHaveBeenCalled();
});

test('offers Play again when a voice note ends', async () => {
  await renderPlayers();
  await pressButton('Play voice note, 0:24');

  reportStatus({ didJustFinish: true });

  expect(screen.getByRole('button', { name: 'Play voice note, 0:24' })).toBeOnTheScreen();
});

test('says so when a voice note cannot be played', async () => {
  await renderPlayers();
  await pressButton('Play voice note, 0:24');

  reportStatus({ error: 'Source error' });

  expect(screen.getByText('That wouldn’t play. Please try again.')).toBeOnTheScreen();
});

test('seeks with the screen reader’s adjust action', async () => {
  await renderWithProviders(<MediaAttachment media={[FIRST_NOTE]} />);
  await pressButton('Play voice note, 0:24');
  reportStatus({ playing: true, currentTime: 3 });

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(getAudioPlayer(0).seekTo).toHaveBeenCalledWith(8);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:08 of 0:24' });
});

test('cycles through the playback speeds', async () => {
  await renderPlayers();
  await pressButton('Play voice note, 0:24');

  for (const rate of [1, 1.5, 2]) await pressButton(`Playback speed ${rate}×`);

  const rates = getAudioPlayer(0).setPlaybackRate.mock.calls.map(([rate]: number[]) => rate);
  expect(rates).toEqual([1, 1.5, 2, 1]);
});

test('pauses a video that leaves the screen', async () => {
  await renderWithProviders(<MediaAttachment media={[VIDEO]} isOnScreen />);
  await pressButton('Play video, 0:06');
  const player = jest.mocked(useVideoPlayer).mock.results[0]?.value as MockPlayer;
  expect(player.pause).not.toHaveBeenCalled();

  screen.rerender(<MediaAttachment media={[VIDEO]} isOnScreen={false} />);

  expect(player.pause).toHaveBeenCalledTimes(1);
});

test('opens the viewer at the tapped photo, and closes it', async () => {
  await renderWithProviders(<MediaAttachment media={PHOTOS} />);

  await pressButton('Photo 2 of 3');
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  await pressButton('Close photo');

  expect(screen.queryByText('2 of 3')).toBeNull();
});

test('loads a blurred photo only after a tap', async () => {
  await renderWithProviders(<MediaAttachment media={PHOTOS.slice(0, 1)} isBlurred />);
  expect(getImageSource()).toEqual([]);

  await pressButton('Show hidden photo');

  expect(getImageSource()).toMatchObject([{ cacheKey: 'a/original' }]);
});

test('refetches a photo whose cached URL has expired', async () => {
  const renewedPhoto = buildMediaRef();
  function CachedPhoto() {
    const { data } = useQuery({
      queryKey: ['cachedPhoto'],
      queryFn: () => renewedPhoto,
      initialData: buildMediaRef({ url: '/media/media-1/original?expires=1&signature=old' }),
      staleTime: Infinity,
      meta: { resync: false },
    });
    return <MediaAttachment media={[data]} />;
  }
  await renderWithProviders(<CachedPhoto />);
  expect(JSON.stringify(getImageSource())).toContain('signature=old');

  fireEvent(screen.getByTestId('media-image'), 'error', { nativeEvent: { error: 'HTTP 404' } });

  const uri = `${server.url}${renewedPhoto.url}`;
  await waitFor(() => expect(getImageSource()).toMatchObject([{ uri }]));
  expect(screen.queryByText('Couldn’t load')).toBeNull();
});
