import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { DeviceServices } from '../../src/services/device/deviceServices';
import type { MediaFiles } from '../../src/services/device/mediaFiles';
import type { MediaPermission } from '../../src/services/device/mediaPermissions';
import type { MediaSource, PickRequest } from '../../src/services/device/mediaPicker';
import type { VoiceRecorder } from '../../src/services/device/voiceRecorder';
import { PREVIEW_STORAGE_KEYS } from '../storageKeys';
import { getSamplePhoto, getSampleRecording, getSampleVideo } from './sampleMedia';

const LIBRARY_PHOTOS = ['sunrise', 'ramen', 'climbing', 'records'] as const;
const LEVEL_DURATION_MS = 100;
const QUIETEST_DECIBELS = -50;

/** A file's name is the URI of a bundled sample, so it stays valid across a reload. */
const fakeMediaFiles: MediaFiles = {
  keepFile: (uri) => Promise.resolve(uri),
  getUri: (fileName) => fileName,
  async appendToForm(form, fieldName, fileName) {
    // Under Jest a bundled asset has no bytes.
    if (Platform.OS !== 'web') return form.append(fieldName, fileName);
    form.append(fieldName, await (await fetch(fileName)).blob());
  },
  deleteFile: () => undefined,
  deleteAll: () => Promise.resolve(),
};

/** The library returns as many photos as the request allows, and the camera one. */
function pickSampleMedia(request: PickRequest, source: MediaSource) {
  if (request.type === 'video') return Promise.resolve([getSampleVideo()]);
  if (source === 'camera') return Promise.resolve([getSamplePhoto('lighthouse')]);
  return Promise.resolve(LIBRARY_PHOTOS.slice(0, request.maxCount).map(getSamplePhoto));
}

async function requestPermission(permission: MediaPermission) {
  const deniedPermissions = await AsyncStorage.getItem(PREVIEW_STORAGE_KEYS.deniedPermissions);
  return { granted: !deniedPermissions?.split(',').includes(permission) };
}

function createSampleRecorder(): VoiceRecorder {
  const { uri, levels } = getSampleRecording();
  let startTimeMs = 0;
  return {
    uri,
    prepareToRecordAsync: () => Promise.resolve(),
    record: () => void (startTimeMs = Date.now()),
    stop: () => Promise.resolve(),
    getStatus() {
      const durationMillis = Date.now() - startTimeMs;
      const level = levels[Math.floor(durationMillis / LEVEL_DURATION_MS) % levels.length] ?? 0;
      return { durationMillis, metering: QUIETEST_DECIBELS * (1 - level / 100) };
    },
  };
}

function useSampleRecorder(): VoiceRecorder {
  return useState(createSampleRecorder)[0];
}

export const fakeMediaServices = {
  CameraPreview: () => null,
  mediaFiles: fakeMediaFiles,
  openSystemSettings: () => Promise.resolve(),
  pickMedia: pickSampleMedia,
  usePermissionRequests: () => ({
    photos: () => requestPermission('photos'),
    camera: () => requestPermission('camera'),
    microphone: () => requestPermission('microphone'),
  }),
  useVoiceRecorder: useSampleRecorder,
} satisfies Partial<DeviceServices>;
