import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined when there is none, which leaves Playwright to use a browser that it installed. */
export function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}
