import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  type InputTrack,
} from 'mediabunny';
import pLimit from 'p-limit';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { createUnsupportedMediaError, rethrowDecodingError } from './upload-errors.js';

/** A recorder that stops at the limit still flushes its last frames. */
const DURATION_TOLERANCE_SECONDS = 1;

const RECORDING_TYPES = {
  video: { contentType: 'video/mp4', maxSeconds: LIMITS.videoMaxSeconds },
  voice: { contentType: 'audio/mp4', maxSeconds: LIMITS.voiceMaxSeconds },
} as const;

/**
 * Remuxing runs on the event loop between reads, so one at a time keeps chat responsive. Each type
 * has its own queue, so that a voice note never waits for videos.
 */
const remuxQueues = { video: pLimit(1), voice: pLimit(1) };

/** Copies the packets into a new MP4 without tags. Its index comes first, for streaming. */
async function remuxTracks(input: Input, tracks: InputTrack[], outputPath: string): Promise<void> {
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: new FilePathTarget(outputPath, { chunked: false }),
    }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: { creationTime: null },
    showWarnings: false,
  });
  if (!tracks.every((track) => conversion.utilizedTracks.includes(track))) {
    await conversion.cancel();
    throw createUnsupportedMediaError();
  }
  // Track titles are copied whatever `tags` says.
  for (const track of conversion.output.tracks) delete track.metadata.name;
  await conversion.execute();
}

async function convertInput(input: Input, outputPath: string) {
  const videoTrack = await input.getPrimaryVideoTrack();
  const tracks = [videoTrack, await input.getPrimaryAudioTrack()].filter((track) => track !== null);
  // Measured from the packets: the duration in the header may be wrong.
  const seconds = await input.computeDuration(tracks);
  if (seconds <= 0) throw createUnsupportedMediaError();

  const type = videoTrack ? 'video' : 'voice';
  const { contentType, maxSeconds } = RECORDING_TYPES[type];
  if (seconds > maxSeconds + DURATION_TOLERANCE_SECONDS) {
    throw new ApiError(
      `${type}_too_long`,
      `file lasts ${Math.round(seconds)} s; the ${type} limit is ${maxSeconds} s.`,
    );
  }
  await remuxQueues[type](remuxTracks, input, tracks, outputPath);
  return {
    type,
    contentType,
    durationMs: Math.round(Math.min(seconds, maxSeconds) * 1000),
    width: (await videoTrack?.getDisplayWidth()) ?? null,
    height: (await videoTrack?.getDisplayHeight()) ?? null,
  } as const;
}

/** Writes a video or voice note to `outputPath` without its metadata, and describes it. */
export async function convertRecording(inputPath: string, outputPath: string) {
  const input = new Input({ source: new FilePathSource(inputPath), formats: [MP4, QTFF] });
  try {
    return await convertInput(input, outputPath).catch(rethrowDecodingError);
  } finally {
    input.dispose();
  }
}
