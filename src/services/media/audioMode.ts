import { setAudioModeAsync } from 'expo-audio';

/** Leave `recording` as soon as possible: in it, iOS plays quietly through the earpiece. */
export function setAudioMode(mode: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
