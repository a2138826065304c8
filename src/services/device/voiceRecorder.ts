import {
  RecordingPresets,
  useAudioRecorder,
  type AudioRecorder,
  type RecorderState,
} from 'expo-audio';

export type VoiceRecorder = Pick<
  AudioRecorder,
  'prepareToRecordAsync' | 'record' | 'stop' | 'uri'
> & { getStatus: () => Pick<RecorderState, 'durationMillis' | 'metering'> };

/** Mono AAC in an M4A file, which both platforms play. */
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** The recorder is released, and so stopped, when its component unmounts. */
export function useVoiceRecorder(): VoiceRecorder {
  return useAudioRecorder(RECORDING_OPTIONS);
}
