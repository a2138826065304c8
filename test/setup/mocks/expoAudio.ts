function createPlayer() {
  return {
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    seekTo: jest.fn(() => Promise.resolve()),
    setPlaybackRate: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
}

export const createAudioPlayer = jest.fn(createPlayer);
export const setAudioModeAsync = jest.fn(() => Promise.resolve());
export const RecordingPresets = { HIGH_QUALITY: {} };
