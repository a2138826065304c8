import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { create } from 'zustand';
import { setAudioMode } from './audioMode';

const STATUS_INTERVAL_MS = 100;
const PLAYBACK_RATES = [1, 1.5, 2] as const;

interface PlaybackState {
  /** The one voice note, video or recorder that may use the device's audio. */
  activeId: string | null;
  isPlaying: boolean;
  positionSec: number;
  /** Carries over to the next voice note. */
  rate: number;
}

const IDLE_STATE = { activeId: null, isPlaying: false, positionSec: 0 };

export const usePlaybackStore = create<PlaybackState>(() => ({ ...IDLE_STATE, rate: 1 }));

/** Exists only while a voice note is active. */
let voice: { player: AudioPlayer; subscription: { remove: () => void } } | null = null;

/** Stops whatever is active, and makes `activeId` the active one. */
export function setActivePlayback(activeId: string | null): void {
  voice?.subscription.remove();
  // No pause(): on iOS it deactivates the audio session 100 ms later, silencing what starts next.
  voice?.player.remove();
  voice?.player.release();
  voice = null;
  usePlaybackStore.setState({ ...IDLE_STATE, activeId });
}

export function stopPlayback(id: string): void {
  if (usePlaybackStore.getState().activeId === id) setActivePlayback(null);
}

interface VoiceNoteOptions {
  id: string;
  uri: string;
  startSec: number;
  onError: () => void;
}

export async function startVoiceNote({ id, uri, startSec, onError }: VoiceNoteOptions) {
  await setAudioMode('playback');
  setActivePlayback(id);
  const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
  let isSeekPending = startSec > 0;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) onError();
    if (status.error || status.didJustFinish) return stopPlayback(id);
    if (!status.isLoaded) return;
    if (isSeekPending) {
      isSeekPending = false;
      return seekVoiceNote(startSec);
    }
    // The system also pauses playback, for a call or when the app leaves the foreground.
    const isPlaying = status.playing || status.isBuffering;
    usePlaybackStore.setState({ isPlaying, positionSec: status.currentTime });
  });
  voice = { player, subscription };
  usePlaybackStore.setState({ positionSec: startSec });
  player.setPlaybackRate(usePlaybackStore.getState().rate, 'high');
  toggleVoiceNote();
}

export function toggleVoiceNote(): void {
  const isPlaying = !usePlaybackStore.getState().isPlaying;
  if (isPlaying) voice?.player.play();
  else voice?.player.pause();
  usePlaybackStore.setState({ isPlaying });
}

export function seekVoiceNote(positionSec: number): void {
  void voice?.player.seekTo(positionSec);
  usePlaybackStore.setState({ positionSec });
}

export function cyclePlaybackRate(): void {
  const currentRate = usePlaybackStore.getState().rate;
  const rate = PLAYBACK_RATES.find((option) => option > currentRate) ?? PLAYBACK_RATES[0];
  voice?.player.setPlaybackRate(rate, 'high');
  usePlaybackStore.setState({ rate });
}
