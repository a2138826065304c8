import { createStore } from 'zustand';
import { uploadMedia } from '../api/media';
import type { Schemas } from '../api/types';
import type { LocalMedia } from './localMedia';

type UploadState =
  | { status: 'uploading'; progress: number }
  | { status: 'uploaded'; ref: Schemas['MediaRef'] }
  | { status: 'failed'; error: unknown };

export type MediaUpload = UploadState & { media: LocalMedia };

interface UploadTask {
  media: LocalMedia;
  controller: AbortController;
  result: Promise<Schemas['MediaRef']>;
}

/** The uploads of one form. `store` holds the state of each, by the id of its LocalMedia. */
export function createUploadGroup() {
  const store = createStore<Record<string, UploadState>>(() => ({}));
  const tasks = new Map<string, UploadTask>();

  function startUpload(media: LocalMedia): UploadTask {
    const controller = new AbortController();
    const { signal } = controller;
    const setState = (state: UploadState) => {
      if (!signal.aborted) store.setState({ [media.id]: state });
    };
    const onProgress = (progress: number) => {
      // Progress events are throttled, so the last one can arrive after the response.
      if (store.getState()[media.id]?.status === 'uploading') {
        setState({ status: 'uploading', progress });
      }
    };

    setState({ status: 'uploading', progress: 0 });
    const task = { media, controller, result: uploadMedia(media, { signal, onProgress }) };
    task.result.then(
      (ref) => setState({ status: 'uploaded', ref }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    tasks.set(media.id, task);
    return task;
  }

  function ensureUploaded(media: LocalMedia): Promise<Schemas['MediaRef']> {
    const task = tasks.get(media.id);
    const hasFailed = store.getState()[media.id]?.status === 'failed';
    return (task && !hasFailed ? task : startUpload(media)).result;
  }

  function retry(id: string): void {
    const task = tasks.get(id);
    if (task) void ensureUploaded(task.media);
  }

  /** Starts the new items and cancels the removed ones. A failed upload waits for `retry`. */
  function setMedia(media: readonly LocalMedia[]): void {
    for (const [id, { controller }] of tasks) {
      if (media.some((item) => item.id === id)) continue;
      controller.abort();
      tasks.delete(id);
    }
    media.filter((item) => !tasks.has(item.id)).forEach(startUpload);
  }

  return { store, setMedia, ensureUploaded, retry };
}
