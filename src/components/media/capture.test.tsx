import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { useState } from 'react';
import { fakeMediaServices } from '../../../dev/fakes/media';
import { PREVIEW_STORAGE_KEYS } from '../../../dev/storageKeys';
import { renderWithProviders } from '../../../test/support';
import { pressButton } from '../../../test/support/steps';
import { ApiError } from '../../services/api/ApiError';
import type { DeviceServices } from '../../services/device/deviceServices';
import type { LocalMedia } from '../../services/media/localMedia';
import { setActivePlayback } from '../../services/media/playback';
import { MediaSourceSheet } from './MediaSourceSheet';
import { VoiceRecorder } from './VoiceRecorder';

const onCaptured = jest.fn<void, [LocalMedia | LocalMedia[]]>();
const deleteFile = jest.fn();

const denyPermission = (permission: string) =>
  AsyncStorage.setItem(PREVIEW_STORAGE_KEYS.deniedPermissions, permission);
const listRecordingModes = () =>
  jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.allowsRecording);

function RecorderHost() {
  const [isOpen, setIsOpen] = useState(true);
  if (!isOpen) return null;
  return (
    <VoiceRecorder
      confirmLabel="Send"
      onClose={() => setIsOpen(false)}
      onConfirm={(media) => {
        setIsOpen(false);
        onCaptured(media);
      }}
    />
  );
}

async function renderRecorder(durationMillis: number) {
  const recorder = {
    uri: 'file:///recording.m4a',
    prepareToRecordAsync: () => Promise.resolve(),
    record: jest.fn(),
    stop: jest.fn(() => Promise.resolve()),
    getStatus: () => ({ durationMillis, metering: -10 }),
  };
  const mediaFiles = { ...fakeMediaServices.mediaFiles, deleteFile };
  await renderWithProviders(<RecorderHost />, {
    services: { mediaFiles, useVoiceRecorder: () => recorder },
  });
  return recorder;
}

function renderVideoSheet(services: Partial<DeviceServices>) {
  const sheet = (
    <MediaSourceSheet request={{ type: 'video' }} onClose={jest.fn()} onPicked={onCaptured} />
  );
  return renderWithProviders(sheet, { services });
}

beforeEach(() => {
  jest.mocked(setAudioModeAsync).mockClear();
  onCaptured.mockClear();
  deleteFile.mockClear();
});

describe('voice recorder', () => {
  test('hands over the recording with its duration and waveform', async () => {
    await renderRecorder(24_000);

    await pressButton('Send');

    await waitFor(() => expect(onCaptured).toHaveBeenCalledTimes(1));
    expect(onCaptured.mock.lastCall?.[0]).toMatchObject({
      type: 'voice',
      durationSec: 24,
      waveform: Array<number>(64).fill(80),
    });
    expect(deleteFile).not.toHaveBeenCalled();
  });

  test('stops by itself at 2:00 and offers a preview', async () => {
    const recorder = await renderRecorder(120_080);

    expect(await screen.findByRole('button', { name: 'Play voice note, 2:00' })).toBeOnTheScreen();
    expect(recorder.stop).toHaveBeenCalledTimes(1);
    expect(onCaptured).not.toHaveBeenCalled();
  });

  test('stops and keeps the recording when other audio starts', async () => {
    await renderRecorder(3000);
    await screen.findByRole('timer', { name: 'Recording, 0:03' });

    act(() => setActivePlayback('video'));

    expect(await screen.findByRole('button', { name: 'Play voice note, 0:03' })).toBeOnTheScreen();
  });

  test.each(['Stop recording', 'Discard voice note'])(
    'resets the audio mode after "%s"',
    async (buttonName) => {
      await renderRecorder(3000);
      await screen.findByRole('timer', { name: 'Recording, 0:03' });

      await pressButton(buttonName);

      await waitFor(() => expect(listRecordingModes()).toEqual([true, false]));
    },
  );

  test('deletes the file of a discarded preview', async () => {
    await renderRecorder(3000);
    await pressButton('Stop recording');
    await screen.findByRole('button', { name: 'Play voice note, 0:03' });

    await pressButton('Discard voice note');

    expect(deleteFile).toHaveBeenCalledWith('file:///recording.m4a');
  });

  test('closes and explains when the microphone is denied', async () => {
    await denyPermission('microphone');

    const recorder = await renderRecorder(0);

    expect(await screen.findByText('Allow access to the microphone')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByRole('timer')).toBeNull());
    expect(recorder.record).not.toHaveBeenCalled();
  });
});

describe('media source sheet', () => {
  test.each([
    ['photos', 'Choose from library', 'Allow access to your photos'],
    ['camera', 'Record a video', 'Allow access to the camera'],
    ['microphone', 'Record a video', 'Allow access to the microphone'],
  ])('explains denied %s access and links to settings', async (permission, option, title) => {
    const services = { pickMedia: jest.fn(), openSystemSettings: jest.fn(() => Promise.resolve()) };
    await denyPermission(permission);
    await renderVideoSheet(services);

    await pressButton(option);
    expect(await screen.findByText(title)).toBeOnTheScreen();
    await pressButton('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
    expect(services.pickMedia).not.toHaveBeenCalled();
  });

  test('says why a picked video cannot be used', async () => {
    await renderVideoSheet({ pickMedia: () => Promise.reject(new ApiError('video_too_long', '')) });

    await pressButton('Choose from library');

    expect(await screen.findByText('Videos can be up to 60 seconds long.')).toBeOnTheScreen();
    expect(onCaptured).not.toHaveBeenCalled();
  });
});
