import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { listPrimaryTracks, openRecording, remuxFile } from './remux.js';
import { createUnsupportedMediaError, rethrowDecodingError } from './upload-errors.js';

/** A recorder that stops at the limit still flushes its last frames. */
const DURATION_TOLERANCE_SECONDS = 1;

/** Copying a large video on the event loop would delay chat, mostly by garbage collection. */
async function remuxInWorker(inputPath: string, outputPath: string): Promise<void> {
  const argv = [inputPath, outputPath];
  await once(new Worker(new URL('./remux-worker.js', import.meta.url), { argv }), 'exit');
}

const RECORDING_TYPES = {
  video: { contentType: 'video/mp4', maxSeconds: LIMITS.videoMaxSeconds, remux: remuxInWorker },
  voice: { contentType: 'audio/mp4', maxSeconds: LIMITS.voiceMaxSeconds, remux: remuxFile },
} as const;

/** One at a time bounds memory. With a queue for each type, a voice note never waits for videos. */
const remuxQueues = { video: pLimit(1), voice: pLimit(1) };

async function measureRecording(inputPath: string) {
  const input = openRecording(inputPath);
  try {
    const videoTrack = await input.getPrimaryVideoTrack();
    return {
      type: videoTrack ? 'video' : 'voice',
      // Measured from the packets: the duration in the header may be wrong.
      seconds: await input.computeDuration(await listPrimaryTracks(input)),
      width: (await videoTrack?.getDisplayWidth()) ?? null,
      height: (await videoTrack?.getDisplayHeight()) ?? null,
    } as const;
  } finally {
    input.dispose();
  }
}

/** Writes a video or voice note to `outputPath` without its metadata, and describes it. */
export async function convertRecording(inputPath: string, outputPath: string) {
  const { type, seconds, width, height } =
    await measureRecording(inputPath).catch(rethrowDecodingError);
  if (seconds <= 0) throw createUnsupportedMediaError();

  const { contentType, maxSeconds, remux } = RECORDING_TYPES[type];
  if (seconds > maxSeconds + DURATION_TOLERANCE_SECONDS) {
    throw new ApiError(
      `${type}_too_long`,
      `file lasts ${Math.round(seconds)} s; the ${type} limit is ${maxSeconds} s.`,
    );
  }
  await remuxQueues[type](remux, inputPath, outputPath).catch(rethrowDecodingError);
  const durationMs = Math.round(Math.min(seconds, maxSeconds) * 1000);
  return { type, contentType, durationMs, width, height };
}
