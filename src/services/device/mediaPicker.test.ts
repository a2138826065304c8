import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { LIMITS } from '../api/limits.generated';
import { pickMedia } from './mediaPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual<object>('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function selectAssets(...assets: Partial<ImagePickerAsset>[]): void {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: assets.map((asset) => ({ uri: 'file:///picked', width: 0, height: 0, ...asset })),
  });
}

function setDecodedSize(width: number, height: number): void {
  let size = { width, height };
  const context = {
    resize(target: Partial<typeof size>) {
      const scale = target.width ? target.width / width : (target.height ?? height) / height;
      size = { width: width * scale, height: height * scale };
      return context;
    },
    renderAsync: () =>
      Promise.resolve({ ...size, release: jest.fn(), saveAsync: () => Promise.resolve(size) }),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
}

test.each([
  [4096, 3072, { width: 2048, height: 1536 }],
  [3072, 4096, { width: 1536, height: 2048 }],
  [800, 600, { width: 800, height: 600 }],
])('fits a %i by %i photo into 2,048 px', async (width, height, expectedSize) => {
  selectAssets({});
  setDecodedSize(width, height);

  expect(await pickMedia({ type: 'photo', maxCount: 1 }, 'library')).toMatchObject([expectedSize]);
});

test('keeps no more photos than requested', async () => {
  selectAssets({}, {}, {});
  setDecodedSize(800, 600);

  expect(await pickMedia({ type: 'photo', maxCount: 2 }, 'library')).toHaveLength(2);
});

test('returns nothing when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickMedia({ type: 'video' }, 'library')).toEqual([]);
});

test.each([
  ['video_too_long', { duration: 61_500 }],
  ['video_too_large', { duration: 60_400, fileSize: LIMITS.videoMaxBytes + 1 }],
])('rejects a video with %s before any upload', async (code, asset) => {
  selectAssets(asset);

  await expect(pickMedia({ type: 'video' }, 'library')).rejects.toMatchObject({ code });
});
