// JavaScript, so that Node loads this worker the same way from the sources and from the build.
import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';

const image = await decodeHeic({ buffer: await readFile(String(workerData)) });
parentPort?.postMessage(image, [/** @type {ArrayBuffer} */ (image.data.buffer)]);
