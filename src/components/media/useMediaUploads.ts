import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { LocalMedia } from '../../services/media/localMedia';
import { createUploadGroup, type MediaUpload } from '../../services/media/uploadGroup';

/** Uploads each item as soon as it is in `media`, and cancels it when it leaves or on unmount. */
export function useMediaUploads(media: readonly LocalMedia[]) {
  const [group] = useState(createUploadGroup);
  const states = useStore(group.store);
  useEffect(() => group.setMedia(media), [group, media]);
  useEffect(() => () => group.setMedia([]), [group]);

  const uploads = media.map((item): MediaUpload => ({
    media: item,
    ...(states[item.id] ?? { status: 'uploading', progress: 0 }),
  }));
  return {
    uploads,
    isUploading: uploads.some((upload) => upload.status === 'uploading'),
    retry: group.retry,
    /** Retries the failed uploads, and resolves when all have finished, in the order of `media`. */
    uploadAll: () => Promise.all(media.map(group.ensureUploaded)),
  };
}
