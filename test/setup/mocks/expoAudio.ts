import { useState } from 'react';

function createPlayer() {
  return {
    play: jest.fn(),
    pause: jest.fn(),
    replace: jest.fn(),
    seekTo: jest.fn(() => Promise.resolve()),
    setPlaybackRate: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
}

export const useAudioPlayer = jest.fn(function useAudioPlayer() {
  return useState(createPlayer)[0];
});
export const useAudioPlayerStatus = jest.fn(() => ({
  isLoaded: true,
  playing: false,
  didJustFinish: false,
  currentTime: 0,
  duration: 0,
}));
export const setAudioModeAsync = jest.fn(() => Promise.resolve());
export const RecordingPresets = { HIGH_QUALITY: {} };
