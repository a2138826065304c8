import { mkdir, mkdtemp, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { addSeconds, SECONDS_PER_HOUR, type Clock } from '../../clock.js';
import type { MediaVariant } from './schemas.js';

const STAGING_LIFETIME_SECONDS = SECONDS_PER_HOUR;
/** Spreads keys over subdirectories, so that none holds millions of entries. */
const SHARD_PREFIX_LENGTH = 2;

export interface MediaStore {
  /** Runs `work` with an empty directory, which is deleted afterwards. */
  withStagingDirectory<Result>(work: (directory: string) => Promise<Result>): Promise<Result>;
  /** Atomically and durably publishes a staged directory that holds one file per variant. */
  saveFiles(key: string, stagedDirectory: string): Promise<void>;
  getFilePath(key: string, variant: MediaVariant): string;
  /** Deletes every variant of each key. Missing files are ignored. */
  deleteFiles(keys: readonly string[]): Promise<void>;
  /** Deletes the staging directories of uploads whose process was killed. */
  deleteStaleStagingDirectories(): Promise<void>;
}

function deleteDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true });
}

async function flushToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** A store in a directory that all server processes share. */
export function createDirectoryMediaStore(mediaDirectory: string, clock: Clock): MediaStore {
  const stagingRoot = resolve(mediaDirectory, 'staging');
  const getKeyDirectory = (key: string) =>
    resolve(mediaDirectory, key.slice(0, SHARD_PREFIX_LENGTH), key);

  return {
    async withStagingDirectory(work) {
      await mkdir(stagingRoot, { recursive: true });
      const directory = await mkdtemp(join(stagingRoot, `${clock.now().getTime()}-`));
      try {
        return await work(directory);
      } finally {
        await deleteDirectory(directory);
      }
    },
    async saveFiles(key, stagedDirectory) {
      const directory = getKeyDirectory(key);
      await mkdir(dirname(directory), { recursive: true });
      await rename(stagedDirectory, directory);
      // The row that names these files survives a power failure, so they must too.
      for (const name of await readdir(directory)) await flushToDisk(join(directory, name));
      await flushToDisk(directory);
      await flushToDisk(dirname(directory));
    },
    getFilePath: (key, variant) => join(getKeyDirectory(key), variant),
    async deleteFiles(keys) {
      // Sequential, so that a large erasure leaves the thread pool to requests.
      for (const key of keys) await deleteDirectory(getKeyDirectory(key));
    },
    async deleteStaleStagingDirectories() {
      await mkdir(stagingRoot, { recursive: true });
      const cutoffMs = addSeconds(clock.now(), -STAGING_LIFETIME_SECONDS).getTime();
      for (const name of await readdir(stagingRoot)) {
        if (Number.parseInt(name, 10) < cutoffMs) await deleteDirectory(join(stagingRoot, name));
      }
    },
  };
}
