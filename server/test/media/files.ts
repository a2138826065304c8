import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { TestServer } from '../support/test-server.js';

/** The fixtures with metadata carry this camera name beside their location. */
export const CAMERA_NAME = 'FixtureCamera';

export function readFixture(fileName: string): Promise<Buffer> {
  return readFile(new URL(`fixtures/${fileName}`, import.meta.url));
}

/** Labels any bytes as JPEG: the server must ignore the label. */
export function toBlob(...parts: Buffer[]): Blob {
  return new Blob(
    parts.map((part) => new Uint8Array(part)),
    { type: 'image/jpeg' },
  );
}

export function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function downloadFile(server: TestServer, url: string | null): Promise<Buffer> {
  const response = await fetch(`${server.url}${url}`);
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}.`);
  return Buffer.from(await response.arrayBuffer());
}
