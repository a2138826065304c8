import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { haptics, showToast } from '../../design-system';
import { LIMITS } from '../../services/api/limits.generated';
import { setAudioMode } from '../../services/media/audioMode';
import {
  createLocalMedia,
  deleteLocalMedia,
  type LocalMedia,
} from '../../services/media/localMedia';
import { setActivePlayback } from '../../services/media/playback';
import { convertDecibelsToLevel, resampleLevels } from '../../services/media/waveform';
import { usePermissionCheck } from './usePermissionCheck';
import { usePlaybackSlot } from './usePlaybackSlot';

const METER_INTERVAL_MS = 100;

type RecordingState =
  { phase: 'starting' | 'recording' | 'stopping' } | { phase: 'recorded'; media: LocalMedia };

interface Meter {
  seconds: number;
  levels: number[];
}

interface RecordingCallbacks {
  onConfirm: (media: LocalMedia) => void;
  onClose: () => void;
}

/**
 * Records from mount until the limit, other playback or a change of screen. Unmounting discards
 * whatever has not been confirmed.
 */
export function useVoiceRecording({ onConfirm, onClose }: RecordingCallbacks) {
  const { useVoiceRecorder } = useDeviceServices();
  const recorder = useVoiceRecorder();
  const checkPermissions = usePermissionCheck();
  const { playbackId, isActive } = usePlaybackSlot('recording');
  const [state, setState] = useState<RecordingState>({ phase: 'starting' });
  const [meter, setMeter] = useState<Meter>({ seconds: 0, levels: [] });
  const isMountedRef = useRef(false);
  const unconfirmedMediaRef = useRef<LocalMedia | null>(null);

  function handleFailure() {
    // A step that was in flight at unmount fails on the released recorder.
    if (!isMountedRef.current) return;
    showToast({ tone: 'error', message: 'We couldn’t record that. Please try again.' });
    onClose();
  }

  async function startRecording() {
    if (!(await checkPermissions('microphone'))) return onClose();
    if (!isMountedRef.current) return;
    setActivePlayback(playbackId);
    await setAudioMode('recording');
    await recorder.prepareToRecordAsync();
    recorder.record();
    setState({ phase: 'recording' });
  }

  async function stopRecording({ seconds, levels }: Meter): Promise<LocalMedia> {
    setState({ phase: 'stopping' });
    await recorder.stop();
    const { uri } = recorder;
    await setAudioMode('playback');
    if (!uri) throw new Error('recorder.uri is null after stop().');
    const media = await createLocalMedia({
      type: 'voice',
      uri,
      durationSec: Math.max(1, Math.round(seconds)),
      waveform: resampleLevels(levels, LIMITS.waveformMaxLength),
    });
    unconfirmedMediaRef.current = media;
    setState({ phase: 'recorded', media });
    return media;
  }

  async function confirmRecording() {
    const media = state.phase === 'recorded' ? state.media : await stopRecording(meter);
    if (!isMountedRef.current) return deleteLocalMedia([media]);
    unconfirmedMediaRef.current = null;
    haptics.light();
    onConfirm(media);
  }

  const handleMount = useEffectEvent(() => void startRecording().catch(handleFailure));
  useEffect(() => {
    isMountedRef.current = true;
    handleMount();
    return () => {
      isMountedRef.current = false;
      if (unconfirmedMediaRef.current) deleteLocalMedia([unconfirmedMediaRef.current]);
      void setAudioMode('playback');
    };
  }, []);

  const sampleMeter = useEffectEvent(() => {
    const { durationMillis, metering } = recorder.getStatus();
    // iOS reports a duration of 0 once it has stopped the recorder for other audio.
    const seconds = Math.min(
      Math.max(meter.seconds, durationMillis / 1000),
      LIMITS.voiceMaxSeconds,
    );
    const nextMeter = { seconds, levels: [...meter.levels, convertDecibelsToLevel(metering)] };
    setMeter(nextMeter);
    if (isActive && seconds < LIMITS.voiceMaxSeconds) return false;
    haptics.warning();
    stopRecording(nextMeter).catch(handleFailure);
    return true;
  });
  const isRecording = state.phase === 'recording';
  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => {
      const hasStopped = sampleMeter();
      if (hasStopped) clearInterval(timer);
    }, METER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRecording]);

  return {
    state,
    meter,
    stop: () => void stopRecording(meter).catch(handleFailure),
    confirm: () => void confirmRecording().catch(handleFailure),
  };
}
