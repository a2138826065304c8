import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { fakeMediaServices } from '../../../dev/fakes/media';
import { renderWithProviders, server } from '../../../test/support';
import { buildLocalMedia, buildMediaRef } from '../../../test/support/mediaFactories';
import { pressButton } from '../../../test/support/steps';
import { Button } from '../../design-system';
import { uploadMedia } from '../../services/api/media';
import { signOut } from '../../services/auth/authSession';
import type { LocalMedia } from '../../services/media/localMedia';
import { AttachmentTiles } from './AttachmentTiles';
import { ProfilePhotoControl } from './ProfilePhotoControl';
import { useMediaUploads } from './useMediaUploads';

const PHOTOS = [buildLocalMedia({ id: 'first' }), buildLocalMedia({ id: 'second' })];

const getUploadBodies = () => server.getRequests('post', '/media').map(({ body }) => body);
const leaveUploadsPending = () => server.respond('post', '/media', () => new Promise(() => {}));

function AttachmentForm(props: { media: LocalMedia[]; onSubmit?: (keys: string[]) => void }) {
  const [media, setMedia] = useState(props.media);
  const { uploads, retry, uploadAll } = useMediaUploads(media);
  const submitForm = async () => props.onSubmit?.((await uploadAll()).map(({ key }) => key));
  return (
    <>
      <AttachmentTiles
        uploads={uploads}
        onRetry={retry}
        onRemove={(removed) => setMedia(media.filter((item) => item !== removed))}
      />
      <Button label="Submit" onPress={() => void submitForm()} />
    </>
  );
}

test('sends a voice note as multipart, with its waveform', async () => {
  await renderWithProviders(<AttachmentForm media={[]} />);
  server.respond('post', '/media', buildMediaRef({ type: 'voice' }));

  await uploadMedia(buildLocalMedia({ type: 'voice', waveform: [5, 90] }));

  expect(getUploadBodies()).toEqual([
    expect.stringMatching(/name="waveform"\s+5,90.*name="file"/s),
  ]);
});

test('uploads each attachment once, and returns the keys in order', async () => {
  const onSubmit = jest.fn();
  server.respond('post', '/media', ({ body }) =>
    buildMediaRef({ key: String(body).includes('first') ? 'key-1' : 'key-2' }),
  );
  await renderWithProviders(<AttachmentForm media={PHOTOS} onSubmit={onSubmit} />);

  await pressButton('Submit');

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith(['key-1', 'key-2']));
  expect(getUploadBodies()).toHaveLength(2);
});

test('retries a failed upload on request', async () => {
  server.reject('post', '/media', 503, { code: 'storage_unavailable' });
  await renderWithProviders(<AttachmentForm media={PHOTOS.slice(0, 1)} />);
  await screen.findByRole('button', { name: 'Retry photo' });
  server.respond('post', '/media', buildMediaRef());

  await pressButton('Retry photo');

  await waitFor(() => expect(getUploadBodies()).toHaveLength(2));
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  expect(screen.queryByRole('button', { name: 'Retry photo' })).toBeNull();
});

test('cancels the upload of a removed attachment, and no other', async () => {
  const abortSpy = jest.spyOn(AbortController.prototype, 'abort');
  leaveUploadsPending();
  await renderWithProviders(<AttachmentForm media={PHOTOS} />);
  await waitFor(() => expect(getUploadBodies()).toHaveLength(2));
  abortSpy.mockClear();

  await pressButton('Remove photo 1');

  expect(abortSpy).toHaveBeenCalledTimes(1);
  expect(screen.getAllByRole('progressbar')).toHaveLength(1);
  abortSpy.mockRestore();
});

test('rejects a cancelled upload with the code cancelled', async () => {
  await renderWithProviders(<AttachmentForm media={[]} />);
  leaveUploadsPending();
  const controller = new AbortController();
  const upload = uploadMedia(buildLocalMedia(), { signal: controller.signal });
  await waitFor(() => expect(getUploadBodies()).toHaveLength(1));

  controller.abort();

  await expect(upload).rejects.toMatchObject({ code: 'cancelled' });
});

test('reports a picked profile photo once it is uploaded', async () => {
  const onChange = jest.fn();
  server.respond('post', '/media', buildMediaRef());
  await renderWithProviders(<ProfilePhotoControl name="Ana" photo={null} onChange={onChange} />);

  await pressButton('Add a photo');
  await pressButton('Choose from library');

  await waitFor(() => expect(onChange.mock.calls).toEqual([[buildMediaRef()]]));
});

test('deletes the file of a profile photo whose upload is cancelled', async () => {
  const onChange = jest.fn();
  const mediaFiles = { ...fakeMediaServices.mediaFiles, deleteFile: jest.fn() };
  leaveUploadsPending();
  await renderWithProviders(<ProfilePhotoControl name="Ana" photo={null} onChange={onChange} />, {
    services: { mediaFiles },
  });
  await pressButton('Add a photo');
  await pressButton('Take a photo');

  await pressButton('Cancel upload');

  expect(mediaFiles.deleteFile).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});

test('deletes all local media at sign-out', async () => {
  const mediaFiles = { ...fakeMediaServices.mediaFiles, deleteAll: jest.fn(async () => {}) };
  await renderWithProviders(<AttachmentForm media={[]} />, { services: { mediaFiles } });

  await signOut();

  expect(mediaFiles.deleteAll).toHaveBeenCalledTimes(1);
});
