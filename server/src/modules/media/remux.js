// JavaScript, so that a worker loads this module the same way from the sources and from the build.
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';

/** @param {string} path */
export function openRecording(path) {
  return new Input({ source: new FilePathSource(path), formats: [MP4, QTFF] });
}

/** @param {Input} input */
export async function listPrimaryTracks(input) {
  const tracks = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  return tracks.filter((track) => track !== null);
}

/**
 * Copies the packets into a new MP4 without tags. Its index comes first, for streaming.
 * @param {string} inputPath
 * @param {string} outputPath
 */
export async function remuxFile(inputPath, outputPath) {
  const input = openRecording(inputPath);
  try {
    const tracks = await listPrimaryTracks(input);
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
      throw new Error('A primary track of inputPath cannot be copied into an MP4.');
    }
    // Track titles are copied whatever `tags` says.
    for (const track of conversion.output.tracks) delete track.metadata.name;
    await conversion.execute();
  } finally {
    input.dispose();
  }
}
