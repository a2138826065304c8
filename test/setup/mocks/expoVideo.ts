import { useState } from 'react';

function createPlayer() {
  return {
    play: jest.fn(),
    pause: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
}

export const useVideoPlayer = jest.fn(function useVideoPlayer() {
  return useState(createPlayer)[0];
});
export { View as VideoView } from 'react-native';
