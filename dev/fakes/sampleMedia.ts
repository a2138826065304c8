import { Asset } from 'expo-asset';
import climbing from '../../server/dev/media-samples/climbing.jpg';
import lighthouse from '../../server/dev/media-samples/lighthouse.jpg';
import ramen from '../../server/dev/media-samples/ramen.jpg';
import records from '../../server/dev/media-samples/records.jpg';
import sunrise from '../../server/dev/media-samples/sunrise.jpg';
import humming from '../../server/dev/media-samples/humming.m4a';
import samples from '../../server/dev/media-samples/samples.json';
import wavesPoster from '../../server/dev/media-samples/waves.jpg';
import waves from '../../server/dev/media-samples/waves.mp4';
import type { CapturedMedia } from '../../src/services/device/mediaPicker';

const PHOTO_ASSETS = { sunrise, ramen, climbing, records, lighthouse };

export type SamplePhotoName = keyof typeof PHOTO_ASSETS;

const getAssetUri = (assetId: number) => Asset.fromModule(assetId).uri;

export function getSamplePhoto(name: SamplePhotoName): CapturedMedia {
  const { width, height } = samples[name];
  return { type: 'photo', uri: getAssetUri(PHOTO_ASSETS[name]), width, height };
}

export function getSampleVideo(): CapturedMedia {
  const { width, height, durationSec } = samples.waves;
  const uris = { uri: getAssetUri(waves), posterUri: getAssetUri(wavesPoster) };
  return { type: 'video', ...uris, width, height, durationSec };
}

export function getSampleRecording() {
  return { uri: getAssetUri(humming), levels: samples.humming.waveform };
}
